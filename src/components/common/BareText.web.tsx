import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { unstable_createElement } from 'react-native-web';

/** One element, where the library's Text is five components that each listen for touches and layout. */
export function BareText(props: TextProps): ReactElement {
  // A browser scales text by itself, and lets all of it be selected.
  const { allowFontScaling, maxFontSizeMultiplier, adjustsFontSizeToFit, selectable, ...forBrowser } = props;
  const { numberOfLines = 0, style, ...rest } = forBrowser;
  const clamp = numberOfLines > 1 ? [styles.lines, { WebkitLineClamp: numberOfLines }] : null;
  return unstable_createElement('span', {
    ...rest,
    style: [numberOfLines === 1 ? styles.oneLine : clamp, style],
  });
}

const styles = StyleSheet.create({
  oneLine: { maxWidth: '100%', overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' },
  lines: { maxWidth: '100%', overflow: 'clip', display: '-webkit-box', WebkitBoxOrient: 'vertical' },
} as Record<string, object>);
