import { differenceInDays } from 'date-fns/differenceInDays';
import { regularsDraw } from '@/contract/attendance';
import { keyToday, personKey, playersOf } from '@/contract/players';
import type { Group, Round } from '@/contract/records';
import { holesOf } from '@/golf/contest';
import { type DrawPlayer, type EarlierDraw, rotateFoursomes } from '@/golf/draw';
import { rotationIn } from '@/golf/draw/rotation';
import { fieldProblem } from '@/golf/gameFit';
import { lapsesAt } from '../agenda/agenda';
import { type Draft, type DraftFoursome, draftToRepeat } from './draft';
import { keysIn, redrawn, refitted } from './foursomes';

/** After a break this long, a league's fixtures start afresh. */
const CLOSE_SEASON_DAYS = 100;

export interface Past {
  group: Group | undefined;
  /** The group's other rounds, latest first. */
  history: readonly Round[];
}

const asDrawPlayers = (keys: string[], group: Group | undefined): DrawPlayer[] =>
  keys.map((playerKey) => ({
    playerKey,
    indexUsed: null,
    hasAccount: !!group?.memberIds.includes(playerKey),
  }));

/** Company is who really played together. A fixture is used up even by a walkover or a substitute. */
function earlierDraws({ group, history }: Past, isCompany: boolean, now: Date): EarlierDraw[] {
  const rounds = history.filter(
    (round) => !round.void && (round.state !== 'upcoming' || lapsesAt(round) > now.getTime()),
  );
  if (isCompany) {
    return rounds.map((round) => ({
      ...round,
      foursomes: round.foursomes.map(({ playerRefs }) => playerRefs.filter((ref) => !ref.out).map(personKey)),
    }));
  }
  const opener = rounds.findIndex(
    (round, nth) =>
      nth + 1 === rounds.length ||
      differenceInDays(round.teeTime, rounds[nth + 1].teeTime) > CLOSE_SEASON_DAYS,
  );
  return rounds.slice(0, opener + 1).map((round) => ({ ...round, foursomes: regularsDraw(round, group) }));
}

/** The draft's foursomes, drawn afresh by its rotation if it has one. */
export function rotated(draft: Draft, past: Past, now: Date): DraftFoursome[] {
  const { rotation, foursomes } = draft;
  if (!rotation) return foursomes;
  const draw = foursomes.map(({ playerKeys }) => asDrawPlayers(playerKeys, past.group));
  const earlier = earlierDraws(past, rotationIn(draft, rotation) === 'company', now);
  return redrawn(foursomes, rotateFoursomes(draft, rotation, draw, earlier));
}

/** Whoever was out is back in their place. Those who filled in stay too, if the game has room for them. */
function withRegularsBack(draft: Draft, source: Round, group: Group | undefined): DraftFoursome[] {
  const today = keyToday(group);
  const asFoursomes = (draw: string[][]): DraftFoursome[] =>
    draw.map((keys, nth) => ({ ...draft.foursomes[nth], playerKeys: keys.map(today) }));
  const [last, first] = [asFoursomes(regularsDraw(source, group)), asFoursomes(source.firstDraw ?? [])];
  const expected = new Set([...keysIn(last), ...Object.keys(source.answers ?? {}).map(today)]);
  const regulars = [...new Set(keysIn(first))].filter((key) => expected.has(key));
  const everyone = [...new Set([...regulars, ...keysIn(last)])];
  if (everyone.length === keysIn(last).length) return last;
  return refitted(
    first,
    draft,
    asDrawPlayers(fieldProblem(draft, everyone.length) ? regulars : everyone, group),
  );
}

/** Strokes that were typed stand from round to round, through an absence too. */
function strokesCarried(keys: string[], latestFirst: Round[]): Draft['players'] {
  const waiting = new Set(keys);
  const carried: Draft['players'] = {};
  for (const round of latestFirst) {
    if (waiting.size === 0) break;
    const present = playersOf(round).map((ref) => [personKey(ref), ref.courseHandicap ?? null] as const);
    for (const [key, courseHandicap] of [...present, ...Object.entries(round.strokesOfAbsent ?? {})]) {
      if (waiting.delete(key) && courseHandicap !== null)
        carried[key] = { courseHandicap, holeCount: holesOf(round).length };
    }
  }
  return carried;
}

/** `source` again, as its group would next play it. Its own `indexes` take the place of strokes. */
export function nextDraftOf(source: Round, past: Past, indexes: Map<string, number>, now: Date): Draft {
  const same = draftToRepeat(source);
  const foursomes = rotated({ ...same, foursomes: withRegularsBack(same, source, past.group) }, past, now);
  const unindexed = keysIn(foursomes).filter((key) => !indexes.has(key));
  return { ...same, foursomes, players: strokesCarried(unindexed, [source, ...past.history]) };
}
