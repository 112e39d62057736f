import { Platform, type ViewStyle } from 'react-native';

// A phone's gesture system sees to both of these itself.

/** Keeps a touch on the grip from scrolling the list. */
export const gripStyle = Platform.select<object>({
  web: { touchAction: 'none', cursor: 'grab' },
}) as ViewStyle;

/** Stops touches from scrolling `node` while `isDragging`. Returns the way to undo it. */
export function holdStill(node: unknown, isDragging: () => boolean): (() => void) | undefined {
  if (Platform.OS !== 'web') return undefined;
  const list = node as HTMLElement;
  const block = (event: Event) => isDragging() && event.cancelable && event.preventDefault();
  // A browser heeds this only if the listener was there when the touch began.
  list.addEventListener('touchmove', block, { passive: false });
  list.addEventListener('contextmenu', block);
  return () => {
    list.removeEventListener('touchmove', block);
    list.removeEventListener('contextmenu', block);
  };
}
