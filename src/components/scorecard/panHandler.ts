export { PanGestureHandler } from 'react-native-gesture-handler';
