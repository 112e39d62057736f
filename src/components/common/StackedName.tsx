import type { ReactElement } from 'react';
import { confined, type ColorName } from '@/theme';
import { Text } from './Text';

interface Props {
  name: string;
  color?: ColorName;
  centred?: boolean;
}

/** The first name over the rest. Left to wrap in a narrow tile, a long one would break and hide the surname. */
export function StackedName({ name, ...look }: Props): ReactElement[] {
  return name.split(/ (.+)/, 2).map((line, nth) => (
    <Text key={nth} {...confined} {...look} variant="label" numberOfLines={1}>
      {line}
    </Text>
  ));
}
