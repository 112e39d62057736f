import type { Game } from './contest';
import { formats } from './formats';

/** "Skins", or "Gross Skins" where nobody gets strokes. */
export const gameName = ({ format, allowancePct }: Pick<Game, 'format' | 'allowancePct'>): string =>
  `${allowancePct === 0 ? 'Gross ' : ''}${formats[format].name}`;
