import { derivedId } from '@/golf/derivedId';
import { appended } from '../cells';
import { LIMITS } from '../limits';
import { foursomeOf, refNamed, withRefs } from '../players';
import type { Entry, Foursome, HeldMark, Mark, OutMark, Round, StartMark } from '../records';
import { Refusal } from '../refusal';
import { iso } from '../stamps';
import { guessedAmong, hasBegun, startOfPlay, withStartsFollowed } from '../startOfPlay';
import { isInTime, isLate } from './lateEntries';
import { bearsOnResult } from './result';
import type { RoundContext } from './who';

/** The latest mark stands. Between two of one moment their values decide, so that the order of arrival does not. */
const stands = (mark: [string, ...unknown[]], rival: [string, ...unknown[]]): boolean =>
  mark.join(' ') >= rival.join(' ');

function withOutMark(round: Round, entries: Entry[], { playerKey, out, satOut, updatedAt }: OutMark): Round {
  const ref = refNamed(round, playerKey);
  if (!ref || !stands([updatedAt, out, satOut], [ref.markedAt ?? '', ref.out, ref.satOut])) return round;
  // Someone who turns up after all must not stop the whole field from scoring.
  const confirmed = ref.confirmed || (!!ref.out && !out && round.state !== 'upcoming' && !ref.awaitsAdmin);
  const marked = withRefs(round, (each) =>
    each === ref ? { ...ref, out, satOut, markedAt: updatedAt, confirmed } : each,
  );
  return withStartsFollowed(marked, entries, [foursomeOf(marked, ref.playerKey)!]);
}

function withStartMark(round: Round, entries: Entry[], mark: StartMark): Round {
  const foursome = round.foursomes.find(({ id }) => id === mark.foursomeId);
  if (!foursome) return round;
  const { startHole, updatedAt, guessed } = mark;
  const { startSetAt = '', plannedStart = foursome.startHole, drawnStart = plannedStart } = foursome;
  if (!guessed && !stands([updatedAt, startHole], [startSetAt, plannedStart])) return round;
  const withFoursome = (changed: Foursome): Round => ({
    ...round,
    foursomes: round.foursomes.map((each) => (each === foursome ? changed : each)),
  });
  const noted = { ...foursome, drawnStart };
  // A guess is sent just ahead of the first entry.
  if (guessed && !hasBegun(round, foursome, entries))
    return withFoursome({ ...noted, plannedStart, startHole });
  const marked: Foursome = guessed
    ? { ...noted, plannedStart }
    : { ...noted, startHole, startSetAt: updatedAt, plannedStart: foursome.plannedStart && startHole };
  return withStartsFollowed(withFoursome(marked), entries, [marked]);
}

export const withMark = (round: Round, entries: Entry[], mark: Mark): Round =>
  'playerKey' in mark ? withOutMark(round, entries, mark) : withStartMark(round, entries, mark);

const isGuess = (mark: Mark): mark is StartMark => 'foursomeId' in mark && !!mark.guessed;

export const waitingMarks = ({ heldMarks = [], heldIds }: Round): HeldMark[] =>
  heldMarks.filter(({ id }) => heldIds.includes(id));

function holding({ round, actor }: RoundContext, mark: Mark): Round {
  const { heldMarks = [], heldIds } = round;
  if (
    isGuess(mark) &&
    waitingMarks(round).some((each) => isGuess(each) && each.foursomeId === mark.foursomeId)
  )
    return round;
  if (heldMarks.length >= LIMITS.playersPerRound)
    throw new Refusal('too_large', 'This round is over, and has held as many changes as it can.');
  const id = derivedId(round.id, heldMarks.length + 1);
  return {
    ...round,
    heldMarks: [...heldMarks, { ...mark, id, enteredBy: actor.id }],
    heldIds: [...heldIds, id],
  };
}

/** Like a score, a player's mark counts after the end if it was made before it and comes in time. Otherwise it is held. */
export function withMarkJudged(context: RoundContext, mark: Mark): Round {
  const { round, entries, now } = context;
  const marked = withMark(round, entries, mark);
  const isHeld = isLate(context) && !isInTime(round, mark.updatedAt, now) && bearsOnResult(round, marked);
  return isHeld ? holding(context, mark) : marked;
}

/** A guess has no time of its own: it is as early as the entries that it is read from. */
export const guessOf = (foursomeId: string, startHole: number): StartMark => ({
  foursomeId,
  startHole,
  guessed: true,
  updatedAt: iso(0),
});

/** Reads again the guessed starts that these new entries bear on. */
export function withGuessesRevised(context: RoundContext, added: Entry[]): Round {
  const foursomes = guessedAmong(context.round, added);
  if (foursomes.length === 0) return context.round;
  const entries = appended(context.entries, added);
  return foursomes.reduce((round, foursome) => {
    const startHole = startOfPlay(round, foursome, entries);
    if (startHole === foursome.startHole) return round;
    return withMarkJudged({ ...context, round, entries }, guessOf(foursome.id, startHole));
  }, context.round);
}
