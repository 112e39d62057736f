import { StyleSheet, type TextStyle } from 'react-native';

const known: Record<string, TextStyle> = {};

/**
 * For a style that is worked out while drawing, but takes few values. On the web a registered style becomes a class
 * once; any other is converted again for every element. `Box`, `Text` and `Tap` see to this themselves.
 */
export function sharedStyle<Style extends TextStyle>(style: Style): Style {
  return (known[JSON.stringify(style)] ??= StyleSheet.create({ style }).style) as Style;
}
