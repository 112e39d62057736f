// The browser's own elements cost a fraction of react-native-svg's, and a screen holds dozens of icons.
export const Svg = 'svg';
export const Circle = 'circle';
export const G = 'g';
export const Line = 'line';
export const Path = 'path';
export const Polyline = 'polyline';
export const Rect = 'rect';
export const SvgText = 'text';

/** index.html has it. */
export const iconStyle = undefined;
