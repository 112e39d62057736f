// The browser's own elements cost a fraction of react-native-svg's, and a screen holds dozens of icons.
export const Svg = 'svg';
export const Path = 'path';

/** index.html has it. */
export const iconStyle = undefined;
