import type { HTMLAttributes, ReactElement } from 'react';
import { StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { classesFor } from './classesFor';

const TAG_BY_LEVEL = ['span', 'h1', 'h2', 'h3'] as const;

/** One element, where the library's Text is five components that each listen for touches and layout. */
export function bareText(props: TextProps, style: TextProps['style']): ReactElement {
  // A browser scales text by itself, and lets all of it be selected.
  const {
    allowFontScaling,
    maxFontSizeMultiplier,
    adjustsFontSizeToFit,
    selectable,
    numberOfLines,
    ...rest
  } = props;
  const clamp =
    numberOfLines === 1
      ? styles.oneLine
      : !!numberOfLines && [styles.lines, { WebkitLineClamp: numberOfLines } as TextStyle];
  const attributes = rest as HTMLAttributes<HTMLElement>;
  const Tag = TAG_BY_LEVEL[attributes['aria-level'] ?? 0];
  return <Tag {...attributes} className={classesFor([clamp, style])} />;
}

const styles = StyleSheet.create({
  oneLine: { maxWidth: '100%', overflow: 'clip', textOverflow: 'ellipsis', whiteSpace: 'nowrap' },
  lines: { maxWidth: '100%', overflow: 'clip', display: '-webkit-box', WebkitBoxOrient: 'vertical' },
} as Record<string, object>);
