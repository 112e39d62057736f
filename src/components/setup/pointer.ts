import type { ViewStyle } from 'react-native';

/** Keeps a touch on the grip from scrolling the list. A phone's gesture system sees to that itself. */
export const gripStyle: ViewStyle = {};

/** Stops touches from scrolling `list` while `isDragging`. Returns the way to undo it. */
export const holdStill: (list: unknown, isDragging: () => boolean) => (() => void) | undefined = () =>
  undefined;
