import { memo } from 'react';
import { useAppTheme, type ColorName } from '@/theme';
import { iconStyle, Path, Svg } from './shapes';

interface Props {
  /** Any name imported from `@mdi/js`. */
  path: string;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control around it carries the name. */
export const Icon = memo(function Icon({ path, size = 24, color = 'onSurface' }: Props) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={iconStyle}>
      <Path d={path} fill={useAppTheme().colors[color]} />
    </Svg>
  );
});
