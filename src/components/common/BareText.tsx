export { Text as BareText } from 'react-native';
