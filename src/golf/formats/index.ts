import { cached } from '../maps';
import { alternateShot } from './alternateShot';
import { bestBall } from './bestBall';
import { bestNetBall } from './bestNetBall';
import type { GameOptions, Rules } from './format';
import { house } from './house';
import { niners } from './niners';
import { scramble } from './scramble';
import { singles } from './singles';
import { sixes } from './sixes';
import { skins } from './skins';
import { stableford } from './stableford';
import { stroke } from './stroke';
import { wolf } from './wolf';

/** A new format is a module beside this one, listed here. */
export const formats = {
  stroke,
  wolf,
  bestNetBall,
  bestBall,
  niners,
  sixes,
  skins,
  house,
  stableford,
  singles,
  scramble,
  alternateShot,
};

export type FormatId = keyof typeof formats;
export const FORMAT_IDS = Object.keys(formats) as FormatId[];

export interface GameChoice {
  format: FormatId;
  /** Only those chosen: the rest are the format's standard ones. */
  options?: GameOptions;
}

const NO_OPTIONS: GameOptions = {};
const rulesByOptions = new WeakMap<GameOptions, Partial<Record<FormatId, Rules>>>();

/** Given a round, the rules of its main game. */
export function rulesOf({ format, options = NO_OPTIONS }: GameChoice): Rules {
  return (cached(rulesByOptions, options, () => ({}))[format] ??= formats[format].rules(options));
}
