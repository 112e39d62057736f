import { wordsOf } from './vocabulary';

/** `short` is "Ana" or "Ana L" for Ana Lee. `alike` is any other likeness, which only the organiser can settle. */
type Match<Known> = { kind: 'same' | 'short' | 'alike'; players: Known[] };

const isInitial = (word: string): boolean => /^\D\D?$/.test(word);
const isWithin = (part: string[], whole: string[]): boolean =>
  part.every((word) => whole.some((full) => (isInitial(word) ? full.startsWith(word) : full === word)));

/** Dave Smith and Dave; Scott James and James Scott; Dave Smith and David Smith. */
const isAlike = (a: string[], b: string[]): boolean =>
  isWithin(a, b) || isWithin(b, a) || (a.at(-1) === b.at(-1) && a[0].slice(0, 2) === b[0].slice(0, 2));

/** The known players whom each name could mean. One who is named in full is not also meant by another name. */
export function matchPlayers<Known extends { name: string }>(
  names: string[],
  known: Known[],
): Match<Known>[] {
  const pasted = names.map(wordsOf);
  const inFull = new Map(pasted.map((words): [string, Known[]] => [words.join(), []]));
  const others = known.flatMap((player) => {
    const words = wordsOf(player.name);
    return inFull.get(words.join())?.push(player) ? [] : { player, words };
  });
  return pasted.map((words) => {
    const same = inFull.get(words.join())!;
    if (same.length > 0) return { kind: 'same', players: same };
    const alike = others.filter(
      (other) => words.some((word) => other.words.includes(word)) && isAlike(words, other.words),
    );
    const isShort = alike.every((other) => other.words[0] === words[0] && isWithin(words, other.words));
    const players = alike.map(({ player }) => player);
    return { kind: isShort && words.slice(1).every(isInitial) ? 'short' : 'alike', players };
  });
}
