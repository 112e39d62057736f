export { Path, Svg } from 'react-native-svg';

export const iconStyle = { flexShrink: 0, pointerEvents: 'none' } as const;
