export { Circle, G, Line, Path, Polyline, Rect, Svg, Text as SvgText } from 'react-native-svg';

export const iconStyle = { flexShrink: 0, pointerEvents: 'none' } as const;
