import { coursePar } from '../card';
import { type Contest, playedCardOf } from '../contest';
import { courseHandicapOf, hasHandicap, withAllowance } from '../handicap';
import { mean, sum } from '../numbers';
import { places } from '../ranking';
import { placePoints } from '../stats/seasonRace';
import { wholeCardOf } from './wholeCard';

export const ALLOWANCES_TRIED = [80, 90, 100];
export const ROUNDS_TO_TELL = 5;
export const CARDS_TO_TELL = 10;
const BANDS = ['Low', 'Middle', 'High'] as const;

interface Played {
  toPar: number;
  courseHandicap: number;
  /** The course handicap for eighteen holes. */
  level: number;
}

/** Each is a fraction of 1. A tie is shared. */
interface Fortune {
  beaten: number;
  won: number;
}

export interface Band {
  name: (typeof BANDS)[number];
  /** Course handicaps for eighteen holes. */
  from: number;
  to: number;
  cards: number;
  /** At each allowance tried: the mean share of the field beaten, and the rounds won. */
  fortunes: Fortune[];
}

export interface Fairness {
  rounds: number;
  bands: Band[];
  /** The allowance at which the bands fare most alike; the higher of two equals. Null with too few rounds to tell. */
  evenest: number | null;
}

function cardsIn(round: Contest): Played[] {
  return round.foursomes
    .flatMap(({ playerRefs }) => playerRefs)
    .flatMap((player) => {
      const strokes = hasHandicap(player) && wholeCardOf(round, player);
      if (!strokes) return [];
      const card = playedCardOf(round, player);
      const courseHandicap = courseHandicapOf(player, card);
      return {
        toPar: sum(strokes) - coursePar(card),
        courseHandicap,
        level: Math.round((courseHandicap * 18) / card.holes),
      };
    });
}

function fortunesAt(allowancePct: number, field: Played[]): Fortune[] {
  const placed = places(
    field.map(({ toPar, courseHandicap }) => toPar - withAllowance([courseHandicap], allowancePct)),
  );
  const winners = placed.filter(({ rank }) => rank === 1).length;
  const pointsFor = placePoints(placed);
  return placed.map(({ rank }) => ({
    beaten: (pointsFor[rank!] - 1) / (field.length - 1),
    won: rank === 1 ? 1 / winners : 0,
  }));
}

/** Replays whole cards as net stroke play at each allowance, with the handicaps split into thirds. */
export function fairnessOf(rounds: readonly Contest[]): Fairness {
  const fields = rounds.map(cardsIn).filter((field) => field.length > 1);
  const cards = fields
    .flatMap((field) => {
      const tried = ALLOWANCES_TRIED.map((allowancePct) => fortunesAt(allowancePct, field));
      return field.map(({ level }, nth) => ({ level, fortunes: tried.map((each) => each[nth]) }));
    })
    .sort((a, b) => a.level - b.level);
  const levels = cards.map(({ level }) => level);
  // Equal handicaps stay together, in the third that holds the middle one of them.
  const thirdOf = (level: number): number =>
    Math.floor(
      (BANDS.length * (levels.indexOf(level) + levels.lastIndexOf(level) + 1)) / (2 * levels.length),
    );
  const thirds = new Map([...new Set(levels)].map((level) => [level, thirdOf(level)]));

  const bands = BANDS.flatMap((name, third): Band[] => {
    const own = cards.filter(({ level }) => thirds.get(level) === third);
    if (own.length === 0) return [];
    const fortunes = ALLOWANCES_TRIED.map((_, nth) => ({
      beaten: mean(own.map((card) => card.fortunes[nth].beaten)),
      won: sum(own.map((card) => card.fortunes[nth].won)),
    }));
    return [{ name, from: own[0].level, to: own.at(-1)!.level, cards: own.length, fortunes }];
  });
  const gaps = ALLOWANCES_TRIED.map((_, nth) => {
    const shares = bands.map(({ fortunes }) => Math.round(fortunes[nth].beaten * 100));
    return Math.max(...shares) - Math.min(...shares);
  });
  const canTell =
    fields.length >= ROUNDS_TO_TELL && bands.length > 1 && bands.every((band) => band.cards >= CARDS_TO_TELL);
  return {
    rounds: fields.length,
    bands,
    evenest: canTell ? ALLOWANCES_TRIED[gaps.lastIndexOf(Math.min(...gaps))] : null,
  };
}
