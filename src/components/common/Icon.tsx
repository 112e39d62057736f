import { memo } from 'react';
import { useAppTheme, type ColorName } from '@/theme';
import { Glyph } from './Glyph';

interface Props {
  /** Any name imported from `@mdi/js`. */
  path: string;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control around it carries the name. */
export const Icon = memo(function Icon({ path, size = 24, color = 'onSurface' }: Props) {
  return <Glyph path={path} size={size} fill={useAppTheme().colors[color]} />;
});
