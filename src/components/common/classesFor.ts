import type { StyleProp, TextStyle } from 'react-native';
import { unstable_createElement } from 'react-native-web';
import { sharedStyle } from '@/theme';

type Style = StyleProp<TextStyle>;

const idsByText = new Map<string, string>();
const ids = new WeakMap<object, string>();
const classes = new Map<string, string | undefined>();

/** Short, and equal for styles that say the same. */
function keyOf(style: Style): string {
  if (!style) return '';
  let key = ids.get(style) ?? '';
  if (key) return key;
  if (Array.isArray(style)) {
    for (const part of style) key += keyOf(part as Style);
    return key;
  }
  const text = JSON.stringify(style);
  key = idsByText.get(text) ?? `${idsByText.size} `;
  idsByText.set(text, key);
  ids.set(style, key);
  return key;
}

const converted = (style: Style) =>
  unstable_createElement('div', { style }).props as { className?: string; style?: TextStyle };

/**
 * A style as the classes of a browser's element. A screen repeats a few styles many times, so each is converted once,
 * and what the library would set inline on every element is registered too.
 */
export function classesFor(style: Style): string | undefined {
  const key = keyOf(style);
  if (!classes.has(key)) {
    const { className, style: inline } = converted(style);
    classes.set(key, inline ? `${className ?? ''} ${converted(sharedStyle(inline)).className}` : className);
  }
  return classes.get(key);
}
