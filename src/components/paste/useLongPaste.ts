import { type RefObject, useDeferredValue, useEffect, useRef } from 'react';
import { Platform, type TextInput } from 'react-native';
import { useSteadyCallback } from '@/hooks/useSteadyCallback';

/** More characters than the field has room to show. */
const IN_SIGHT = 300;

/**
 * Props for a field that whole sheets are pasted into. A browser lays out every pasted line before it tells the app,
 * so a long paste into the empty field is taken from it, and the first paint has only the lines in sight.
 */
export function useLongPaste(
  text: string,
  onPaste: (text: string) => void,
): { ref: RefObject<TextInput | null>; value: string } {
  const ref = useRef<TextInput>(null);
  const takesPaste = Platform.OS === 'web' && text === '';
  const take = useSteadyCallback((event: ClipboardEvent) => {
    const pasted = event.clipboardData?.getData('text') ?? '';
    if (pasted.length <= IN_SIGHT) return;
    event.preventDefault();
    onPaste(pasted.replace(/\r\n?/g, '\n'));
  });
  useEffect(() => {
    if (!takesPaste) return undefined;
    const field = ref.current as unknown as HTMLElement;
    field.addEventListener('paste', take);
    return () => field.removeEventListener('paste', take);
  }, [takesPaste, take]);
  return { ref, value: useDeferredValue(takesPaste) ? text.slice(0, IN_SIGHT) : text };
}
