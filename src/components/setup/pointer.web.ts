export const gripStyle = { touchAction: 'none', cursor: 'grab' };

export function holdStill(list: HTMLElement, isDragging: () => boolean): () => void {
  const block = (event: Event) => isDragging() && event.cancelable && event.preventDefault();
  // A browser heeds this only if the listener was there when the touch began.
  list.addEventListener('touchmove', block, { passive: false });
  list.addEventListener('contextmenu', block);
  return () => {
    list.removeEventListener('touchmove', block);
    list.removeEventListener('contextmenu', block);
  };
}
