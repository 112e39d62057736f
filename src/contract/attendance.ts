import { keyToday, personKey, playersOf, usualPlayers } from './players';
import type { Answer, Group, PlayerRef, Round } from './records';
import { iso } from './stamps';

export interface Attendee {
  /** Their `personKey`. */
  playerKey: string;
  name: string;
  /** Undefined until they answer. */
  playing: boolean | undefined;
  answeredAt: string | undefined;
  /** Their place in the draw. */
  ref: PlayerRef | undefined;
  /** Who has their place. */
  substitute: PlayerRef | undefined;
}

/** The answer of someone in the draw is their mark, so that a scorer's "Mark out" and their own "Out" are one thing. */
function isPlaying(ref: PlayerRef | undefined, answer: Answer | undefined): boolean | undefined {
  if (!ref) return answer?.playing;
  return ref.out ? false : !!(ref.markedAt || ref.substitute || answer?.playing) || undefined;
}

/** The group's usual players and anyone else in the draw, with what each has said of this round. */
export function attendance(round: Round, group: Group): Attendee[] {
  const players = playersOf(round);
  const refs = new Map(players.map((ref) => [personKey(ref), ref]));
  const answers = new Map(
    Object.entries(round.answers ?? {}).map(([key, answer]) => [keyToday(group)(key), answer]),
  );
  const substitutes = new Map(
    players.flatMap((ref) => (ref.substitute ? [[keyToday(group)(ref.substitute.forKey), ref]] : [])),
  );
  const names = new Map(players.map((ref) => [personKey(ref), ref.name]));
  for (const { playerKey, name } of usualPlayers(group)) names.set(playerKey, name);
  return [...names].map(([playerKey, name]) => {
    const [ref, answer] = [refs.get(playerKey), answers.get(playerKey)];
    const answeredAt = ref?.markedAt ?? answer?.at;
    return {
      playerKey,
      name,
      playing: isPlaying(ref, answer),
      answeredAt,
      ref,
      substitute: substitutes.get(playerKey),
    };
  });
}

export const attendeeIn = (round: Round, group: Group, key: string): Attendee | undefined =>
  attendance(round, group).find(({ playerKey }) => playerKey === keyToday(group)(key));

/** The foursomes by person, with each regular in the place of their substitute. */
export function regularsDraw(round: Round, group: Group | undefined): string[][] {
  const present = new Set(playersOf(round).map(personKey));
  return round.foursomes.map(({ playerRefs }) =>
    playerRefs.map((ref) => {
      const regular = ref.substitute && keyToday(group)(ref.substitute.forKey);
      return regular && !present.has(regular) ? regular : personKey(ref);
    }),
  );
}

/** `round` after a change of its draw. Whoever left it for being out stays Out, and is remembered for the next round. */
export function withAbsences(before: Round, round: Round, group: Group | undefined): Round {
  const staying = new Set(playersOf(round).map(personKey));
  const gone = playersOf(before).filter((ref) => !staying.has(personKey(ref)));
  const isAbsence = gone.some((ref) => ref.out || ref.substitute);
  if (!group || gone.length === 0) return round;
  const [answers, strokesOfAbsent] = [{ ...round.answers }, { ...round.strokesOfAbsent }];
  for (const ref of gone) {
    const key = personKey(ref);
    if (ref.out) answers[key] = { playing: false, at: ref.markedAt ?? iso(0) };
    else delete answers[key];
    if (typeof ref.courseHandicap === 'number') strokesOfAbsent[key] = ref.courseHandicap;
  }
  const firstDraw = round.firstDraw ?? regularsDraw(before, group);
  return { ...round, answers, strokesOfAbsent, ...(isAbsence && { firstDraw }) };
}
