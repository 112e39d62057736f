export { PanGestureHandler, State } from 'react-native-gesture-handler';
