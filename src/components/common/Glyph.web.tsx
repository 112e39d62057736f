import type { ReactElement } from 'react';
import type { GlyphProps } from './Glyph';

/** The browser's own elements cost a fraction of react-native-svg's, and a screen holds dozens of icons. */
export function Glyph({ path, size, fill }: GlyphProps): ReactElement {
  return (
    <svg aria-hidden width={size} height={size} viewBox="0 0 24 24" className="glyph">
      <path d={path} fill={fill} />
    </svg>
  );
}
