import { useLayoutEffect, useState } from 'react';
import type { TextInputProps } from 'react-native';

type Typing = Pick<TextInputProps, 'value' | 'onChangeText'>;

/**
 * A sheet's Portal hands a new value on one render late. Shown the old text meanwhile, a phone's input would undo the
 * key and lose the caret, so it is shown what was typed.
 */
export function useEcho({ value, onChangeText }: Typing): Typing {
  const [typed, setTyped] = useState<string>();
  useLayoutEffect(() => setTyped(undefined), [typed]);
  if (value === undefined) return { onChangeText };
  return {
    value: typed ?? value,
    onChangeText(text) {
      setTyped(text);
      onChangeText?.(text);
    },
  };
}
