import { selectionAsync } from 'expo-haptics';
import { useCallback, useMemo, useState } from 'react';
import { scoresOf } from '@/contract/cells';
import type { Entry, PlayerRef } from '@/contract/records';
import { hasScore } from '@/golf/balls';
import type { Leaderboard } from '@/golf/leaderboard';
import type { Scores } from '@/golf/types';
import type { RoundData } from '@/presenters/roundData';
import { type CellState, cellStates } from '@/presenters/scorecard/cellStates';
import { type CardLine, linesOf } from '@/presenters/scorecard/lines';
import {
  CARD_CHOICE_KEY,
  type CardChoice,
  type ScorersCard,
  scorersCard,
} from '@/presenters/scorecard/scorersCard';
import { followStart, markOut, setStartHole } from '@/services/store/onCourse';
import { type CellValue, enter, fillPars, scorersScores, stepScore } from '@/services/store/scoring';
import { isScoringBlocked, scorersEntries } from '@/services/store/view';
import { useLocal, useDeviceValue, useSession, useView } from './session';
import { tryChange } from './useSubmit';

/** Each returns whether it was recorded, and keeps its identity from one score to the next. */
interface Acts {
  /** Values on one hole. */
  record: (...values: CellValue[]) => boolean;
  /** Values from a paper card, whose order says nothing of where play began. */
  copyIn: (values: CellValue[]) => boolean;
  clear: (playerKey: string, hole: number) => boolean;
  step: (playerKey: string, hole: number, step: 1 | -1) => boolean;
  fillPars: (hole: number) => boolean;
  markOut: (player: PlayerRef, out: boolean) => boolean;
  setStartHole: (hole: number) => boolean;
}

export interface Scoring {
  data: RoundData;
  card: ScorersCard;
  choose: (choice: Omit<CardChoice, 'roundId'>) => void;
  /** The main game, as far as this foursome needs it. */
  board: Leaderboard;
  lines: CardLine[];
  /** These two include what is kept on the phone while scoring is blocked. */
  entries: Entry[];
  scores: Scores;
  states: ReadonlyMap<string, CellState>;
  blocked: boolean;
  /** Despite the block, scores are taken and kept on the phone. */
  keeping: boolean;
  /** An attempt to score has met the block. */
  turnedAway: boolean;
  acts: Acts;
}

/** All that the Hole and Card tabs know of a round, and do to it. */
export function useScoring(data: RoundData): Scoring {
  const { store } = useSession();
  const { round, group, profileId, me } = data;
  const roundId = round.id;
  const [noted, setNoted] = useDeviceValue<CardChoice>(CARD_CHOICE_KEY);
  const choice = noted?.roundId === roundId ? noted : undefined;
  const entries = useView((view) => scorersEntries(view, roundId));
  const queue = useLocal((state) => state.queue);
  const unsavedIds = useLocal((state) => state.unsavedIds);
  const [turnedAway, setTurnedAway] = useState(false);
  const keeping = !!choice?.keeping || entries.length > data.entries.length;
  const blocked = isScoringBlocked(round);
  const card = useMemo(
    () => scorersCard({ round, group, profileId, me }, choice),
    [round, group, profileId, me, choice],
  );

  const acts = useMemo((): Acts => {
    const follow = (entering?: number): void => followStart(store, roundId, card.foursome.id, entering);
    const attempt = (...steps: (() => void)[]): boolean => {
      if (blocked && !keeping) {
        setTurnedAway(true);
        return false;
      }
      void selectionAsync();
      return tryChange(() => steps.forEach((step) => step()));
    };
    // The start goes first, since whose turn it is as Wolf depends on it.
    const attemptOn = (hole: number, change: () => void): boolean => attempt(() => follow(hole), change);
    const expectedKeys = card.expected.map(({ playerKey }) => playerKey);
    return {
      record: (...values) => attemptOn(values[0].hole, () => enter(store, roundId, ...values)),
      copyIn: (values) => attempt(() => enter(store, roundId, ...values)),
      clear: (playerKey, hole) =>
        attempt(() => enter(store, roundId, { playerKey, hole, strokes: null }), follow),
      step(playerKey, hole, step) {
        const change = (): void => stepScore(store, roundId, { playerKey, hole }, step);
        // A correction says nothing new of where play began.
        return hasScore(scorersScores(store, roundId), playerKey, hole)
          ? attempt(change)
          : attemptOn(hole, change);
      },
      fillPars: (hole) => attemptOn(hole, () => fillPars(store, roundId, expectedKeys, hole)),
      markOut: (player, out) => tryChange(() => markOut(store, roundId, player, out)),
      setStartHole: (hole) => tryChange(() => setStartHole(store, roundId, card.foursome, hole)),
    };
  }, [store, roundId, card, blocked, keeping]);

  return {
    data,
    card,
    choose: useCallback((next) => setNoted({ ...choice, ...next, roundId }), [setNoted, choice, roundId]),
    ...useMemo(() => linesOf(data, card), [data, card]),
    entries,
    scores: scoresOf(round, entries),
    states: useMemo(() => cellStates(queue, unsavedIds, round), [queue, unsavedIds, round]),
    blocked,
    keeping,
    turnedAway,
    acts,
  };
}
