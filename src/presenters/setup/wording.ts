import { foursomeTeeTime } from '@/golf/draw';
import { type GameChoice, rulesOf } from '@/golf/formats';
import { distinctName } from '@/golf/names';
import { ordinal } from '@/golf/notation';
import { FOURSOME_SIZE } from '@/golf/types';
import { counted } from '@/golf/words';
import { clockText } from '../agenda/times';
import type { Draft } from './draft';
import { handicapText } from './handicaps';
import type { Plan } from './plan';
import type { Candidate } from './roster';

export interface TileWording {
  name: string;
  /** Their handicap and tees. */
  detail: string;
  /** Their pair or place in the tee order, where the format has one. */
  mark?: { short: string; spoken: string };
}

export interface CardWording {
  tiles: TileWording[];
  teeTime: string;
  startHole: number;
}

export const titleOf = ({ name }: Draft): string => name.trim() || 'No name yet';

export function spacingText({ draft, startHoles }: Plan): string {
  if (draft.teeIntervalMinutes > 0) return `${counted(draft.teeIntervalMinutes, 'minute')} between foursomes`;
  return draft.shotgun || new Set(startHoles).size > 1 ? 'Shotgun start' : 'One time for all foursomes';
}

/** "Index 12.4", and "· Red" for a player with their own tees. */
export const playerDetail = ({ tees }: Plan, player: Candidate): string =>
  [handicapText(player), ...(player.teeId ? [tees[player.teeId].teeName] : [])].join(' · ');

function markOf(game: GameChoice, position: number, size: number): TileWording['mark'] {
  const { teams, isMatch, usesPicks } = rulesOf(game);
  const lettered = (kind: string, isFirst: boolean) => ({
    short: isFirst ? 'A' : 'B',
    spoken: `${kind} ${isFirst ? 'A' : 'B'}`,
  });
  if (teams === 'pairs') return lettered('pair', position < 2);
  if (isMatch) return lettered('match', size < FOURSOME_SIZE || position % 2 === 0);
  return usesPicks ? { short: String(position + 1), spoken: `tees off ${ordinal(position + 1)}` } : undefined;
}

/** The game that the order of players matters to: the main one, or else the first such side game. */
const orderedGame = (draft: Draft): GameChoice =>
  [draft, ...draft.sideGames].find((game) => markOf(game, 0, FOURSOME_SIZE)) ?? draft;

/** What the marks on the tiles mean, or else how to move a player. */
export function drawHint(draft: Draft): string {
  const { teams, isMatch, usesPicks } = rulesOf(orderedGame(draft));
  if (teams === 'pairs') return 'Each row is a pair.';
  if (isMatch) return 'A plays A, and B plays B.';
  return usesPicks ? 'The Wolf goes in this order.' : 'Drag, or tap two to swap.';
}

export function cardOf(plan: Plan, nth: number, profileId: string): CardWording {
  const { draft, draw, startHoles, problems } = plan;
  const game = orderedGame(draft);
  const interval = problems.teeIntervalMinutes ? 0 : draft.teeIntervalMinutes;
  const players = draw[nth];
  return {
    teeTime: clockText(foursomeTeeTime(draft.teeTime, nth, interval)),
    startHole: startHoles[nth],
    tiles: players.map((player, position) => ({
      name:
        player.profileId === profileId
          ? 'You'
          : distinctName(
              player.name,
              players.filter((other) => other !== player).map(({ name }) => name),
            ),
      detail: playerDetail(plan, player),
      mark: markOf(game, position, players.length),
    })),
  };
}
