import { foldText } from '../names';
import { listed } from '../words';
import { lineProblem, type PastedPlayer, type PlayerList } from './players';

export interface MatchedPlayer<Known> extends PastedPlayer {
  /** Null for someone new. */
  known: Known | null;
  /** Cannot be added as they are, and a problem says why: pasted twice, could be several people, or too long. */
  unclear: boolean;
}

export interface MatchedList<Known> extends PlayerList {
  players: MatchedPlayer<Known>[];
}

const wordsOf = (name: string): string[] => foldText(name).split(' ');

/** Word order is ignored, since sheets often put the surname first. */
const wholeName = (words: string[]): string => [...words].sort().join(' ');

/** "Ana" and "Ana L" are both short for "Ana Lee". */
const isShortFor = ([first, ...rest]: string[], [fullFirst, ...fullRest]: string[]): boolean =>
  first === fullFirst &&
  rest.every((word) => fullRest.some((full) => full === word || (word.length <= 2 && full.startsWith(word))));

/** Finds the known player, if any, that each pasted name means. No known player is matched twice. */
export function matchPlayers<Known extends { name: string }>(
  list: PlayerList,
  knownPlayers: readonly Known[],
  longestNewName: number,
): MatchedList<Known> {
  const known = knownPlayers.map((player) => {
    const words = wordsOf(player.name);
    return { player, words, whole: wholeName(words) };
  });
  const pasted = list.players.map((player) => {
    const words = wordsOf(player.name);
    const whole = wholeName(words);
    return { player, words, folded: words.join(' '), exact: known.filter((other) => other.whole === whole) };
  });
  const namedInFull = new Set(pasted.flatMap(({ exact }) => exact));
  const candidates = pasted.map(({ words, exact }) => {
    if (exact.length > 0) return exact;
    const alike = known.filter((other) => isShortFor(words, other.words) || isShortFor(other.words, words));
    return alike.every((other) => namedInFull.has(other)) ? [] : alike;
  });

  const problems = [...list.problems];
  const players = pasted.map(({ player, folded }, nth): MatchedPlayer<Known> => {
    const unclear = { ...player, known: null, unclear: true };
    // Reading the list has already asked about a name that is there twice.
    if (pasted.some((other, i) => i !== nth && other.folded === folded)) return unclear;

    const mine = candidates[nth];
    if (mine.length === 0 && [...player.name].length > longestNewName) {
      problems.push(lineProblem(player.line, `Shorten “${player.name}” to ${longestNewName} characters.`));
      return unclear;
    }
    const rival = pasted.find(
      (_, i) => i !== nth && candidates[i].length === 1 && candidates[i][0] === mine[0],
    );
    if (mine.length === 0 || (mine.length === 1 && !rival)) {
      return { ...player, known: mine[0]?.player ?? null, unclear: false };
    }
    const names = mine.map((other) => other.player.name);
    const problem =
      mine.length > 1
        ? `${player.name} could be ${listed(names, 'or')}. Write the full name, or choose them from your players.`
        : `${player.name} and ${rival?.player.name} could both be ${names[0]}. Write that name for the right one.`;
    problems.push(lineProblem(player.line, problem));
    return unclear;
  });
  return { players, problems: problems.sort((a, b) => a.line - b.line), skipped: list.skipped };
}
