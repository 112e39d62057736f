import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import type { PlayerRef, Round } from '@/contract/records';
import type { Result, ResultRow } from '@/golf/result';
import type { Scores } from '@/golf/types';

// Past rounds name the same people week after week, and a phone may be short of room. So each person is written
// once, a card is one hex digit a hole, and the whole is deflated.

type Person = Omit<PlayerRef, 'indexUsed'>;
type PackedRef = [person: number, indexUsed: number | null, card: string];
type Row = [person: number, gross: number | null, net: number | null, points: number, rank: number | null];
/** Each pick is a hole and the partner, who is null for a lone Wolf. */
type Picks = [hole: number, person: number | null][];

interface PackedRound extends Omit<Round, 'foursomes' | 'result'> {
  foursomes: [
    id: string,
    startHole: number,
    refs: PackedRef[],
    picks: Picks,
    startSetAt?: string | null,
    plannedStart?: number | null,
    drawnStart?: number | null,
  ][];
  rows: Row[];
  winners: string[];
  restOfResult: Omit<Result, 'rows' | 'winners' | 'scores'>;
  /** Its strokes are those of teams. */
  restOfScores: Omit<Scores, 'picks'>;
}

export type CompletedRound = Round & { result: Result };

export function packHistory(rounds: CompletedRound[]): string {
  const people = new Map<string, number>();
  const packed = rounds.map(({ foursomes, result, ...rest }): PackedRound => {
    const { rows, winners, scores, ...restOfResult } = result;
    const { picks, ...restOfScores } = { ...scores, strokes: { ...scores.strokes } };
    const personByKey = new Map<string, number>();
    const packRef = ({ indexUsed, ...person }: PlayerRef): PackedRef => {
      const text = JSON.stringify(person);
      const number = people.get(text) ?? people.size;
      people.set(text, number);
      personByKey.set(person.playerKey, number);
      const card = scores.strokes[person.playerKey] ?? [];
      delete restOfScores.strokes[person.playerKey];
      return [number, indexUsed, card.map((strokes) => strokes.toString(16)).join('')];
    };
    // All are numbered first, since a Wolf's partner may have been moved to a later foursome.
    const refs = foursomes.map(({ playerRefs }) => playerRefs.map(packRef));
    const picksOf = (foursomeId: string): Picks =>
      Object.entries(picks[foursomeId] ?? {}).flatMap(([hole, partnerKey]): Picks => {
        const partner = partnerKey === null ? null : personByKey.get(partnerKey);
        return partner === undefined ? [] : [[Number(hole), partner]];
      });
    return {
      ...rest,
      foursomes: foursomes.map(({ id, startHole, startSetAt, plannedStart, drawnStart }, nth) => [
        id,
        startHole,
        refs[nth],
        picksOf(id),
        startSetAt,
        plannedStart,
        drawnStart,
      ]),
      rows: rows.map((row) => [personByKey.get(row.playerKey)!, row.gross, row.net, row.points, row.rank]),
      winners,
      restOfResult,
      restOfScores,
    };
  });
  const json = `[[${[...people.keys()].join()}],${JSON.stringify(packed)}]`;
  return btoa(strFromU8(deflateSync(strToU8(json)), true));
}

export function unpackHistory(stored: string): CompletedRound[] {
  const json = strFromU8(inflateSync(strToU8(atob(stored), true)));
  const [people, packed] = JSON.parse(json) as [Person[], PackedRound[]];
  return packed.map(({ foursomes, rows, winners, restOfResult, restOfScores, ...rest }) => {
    const scores: Scores = { ...restOfScores, strokes: { ...restOfScores?.strokes }, picks: {} };
    const refOf = ([person, indexUsed, card]: PackedRef): PlayerRef => {
      if (card) scores.strokes[people[person].playerKey] = card.split('').map((digit) => parseInt(digit, 16));
      return { ...people[person], indexUsed };
    };
    const rowOf = ([person, gross, net, points, rank]: Row): ResultRow => {
      return { playerKey: people[person].playerKey, gross, net, points, rank };
    };
    return {
      ...rest,
      foursomes: foursomes.map(([id, startHole, refs, picks, startSetAt, plannedStart, drawnStart]) => {
        for (const [hole, partner] of picks) {
          (scores.picks[id] ??= {})[hole] = partner === null ? null : people[partner].playerKey;
        }
        return {
          id,
          startHole,
          ...(startSetAt && { startSetAt }),
          ...(plannedStart && { plannedStart }),
          ...(drawnStart && { drawnStart }),
          playerRefs: refs.map(refOf),
        };
      }),
      result: { ...restOfResult, rows: rows.map(rowOf), winners, scores },
    };
  });
}
