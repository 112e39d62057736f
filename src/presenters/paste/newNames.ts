import { LIMITS } from '@/contract/limits';
import { foldText } from '@/golf/names';
import { type PastedName, leadingName } from '@/golf/paste';

const PARTICLES = / (d[aeiou]|de[lnr]|d[ao]s|della|l[ae]|v[ao]n|te[nr]?|[ae]l|bin|ap|y|e)(?= )/g;
const STAND_IN = /^(player|guest|golfer) \d+$/i;

const hasSmallWord = (name: string): boolean => /(^| )\p{Ll}+( |$)/u.test(name.replace(PARTICLES, ''));
const cutTo = (text: string, length: number): string => [...text].slice(0, length).join('').trim();

/** A name that fits a guest's: without its middle names, and then with its end cut off. */
export function fittedName(name: string): string {
  if (name.length <= LIMITS.guestName) return name;
  const words = name.split(' ');
  const outer = words.length > 2 ? `${words[0]} ${words.at(-1)}` : name;
  const fitting = [name, outer].find((each) => [...each].length <= LIMITS.guestName);
  return fitting ?? `${cutTo(outer, LIMITS.guestName - 1)}.`;
}

/** "Ben 2" where there is a Ben. `taken` holds folded names, and gains this one. */
export function claimName(name: string, taken: Set<string>): string {
  let free = name;
  for (let nth = 2; taken.has(foldText(free)); nth++) free = `${cutTo(name, LIMITS.guestName - 4)} ${nth}`;
  taken.add(foldText(free));
  return free;
}

/** For each entry, why its name would be an odd one for a new player. */
export function oddities(entries: readonly PastedName[]): (string | undefined)[] {
  // A phone capitalises the first name by itself, so the others show how the list was typed.
  const typed = entries.slice(1).filter(({ cells, doubt }) => !cells && !doubt);
  const isCasual = typed.filter(({ name }) => hasSmallWord(name)).length * 2 >= typed.length;
  return entries.map(({ name, index, cells }) => {
    if (name.includes('\ufffd')) return 'A letter is lost. Correct it, or save the file as “CSV UTF-8”';
    if (STAND_IN.test(name)) return undefined;
    if (/[^\p{L}\p{M}\s'’‘"“”.,–-]|['’]s\b|^(Mrs?|Ms|Dr)\.?$/u.test(name) || leadingName(name) === '')
      return 'May not be a name';
    if (cells || index !== null) return undefined;
    if (name.replace(PARTICLES, '').replace(/\S+\./g, '').trim().split(/ +/).length > 3)
      return 'May be several names';
    return hasSmallWord(name) && !isCasual ? 'May not be a name' : undefined;
  });
}
