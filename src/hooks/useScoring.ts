import { selectionAsync } from 'expo-haptics';
import { useCallback, useMemo, useState } from 'react';
import { scoresOf } from '@/contract/cells';
import type { Entry } from '@/contract/records';
import type { Scores } from '@/golf/types';
import { type CellState, cellStates } from '@/presenters/scorecard/cellStates';
import { mayScore, type Seat, SEAT_KEY, type SeatChoice, seatIn } from '@/presenters/scorecard/seat';
import { stepScore } from '@/presenters/scorecard/strokes';
import { roundData, type RoundData } from '@/services/store/roundData';
import { type CellValue, enter, fillPars } from '@/services/store/scoring';
import { isScoringBlocked, scorersEntries } from '@/services/store/view';
import { useLocal, useDeviceValue, useSession, useView } from './session';
import { tryChange } from './useSubmit';

/** Each returns whether it was recorded, and keeps its identity from one score to the next. */
interface Acts {
  record: (value: CellValue) => boolean;
  step: (playerKey: string, hole: number, step: 1 | -1) => boolean;
  fillPars: (playerKeys: string[], hole: number) => boolean;
}

export interface Scoring {
  data: RoundData;
  seat: Seat;
  choose: (choice: Omit<SeatChoice, 'roundId'>) => void;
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
  const { round } = data;
  const roundId = round.id;
  const [noted, setNoted] = useDeviceValue<SeatChoice>(SEAT_KEY);
  const choice = noted?.roundId === roundId ? noted : undefined;
  const entries = useView((view) => scorersEntries(view, roundId));
  const queue = useLocal((state) => state.queue);
  const unsavedIds = useLocal((state) => state.unsavedIds);
  const [turnedAway, setTurnedAway] = useState(false);
  const keeping = !!choice?.keeping || entries.length > data.entries.length;

  const acts = useMemo((): Acts => {
    const attempt = (change: () => void): boolean => {
      const current = roundData(store.view, roundId);
      if (!current || !mayScore(current)) return false;
      if (isScoringBlocked(current.round) && !keeping) {
        setTurnedAway(true);
        return false;
      }
      void selectionAsync();
      return tryChange(change);
    };
    return {
      record: (value) => attempt(() => enter(store, roundId, value)),
      step: (playerKey, hole, step) => attempt(() => stepScore(store, roundId, { playerKey, hole }, step)),
      fillPars: (playerKeys, hole) => attempt(() => fillPars(store, roundId, playerKeys, hole)),
    };
  }, [store, roundId, keeping]);

  return {
    data,
    seat: seatIn(data, choice),
    choose: useCallback((next) => setNoted({ ...choice, ...next, roundId }), [setNoted, choice, roundId]),
    entries,
    scores: scoresOf(round, entries),
    states: useMemo(() => cellStates(queue, unsavedIds, round), [queue, unsavedIds, round]),
    blocked: isScoringBlocked(round),
    keeping,
    turnedAway,
    acts,
  };
}
