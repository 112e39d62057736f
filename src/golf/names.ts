/** Letters that Unicode does not take apart into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ß: 'ss',
  ł: 'l',
  æ: 'ae',
  œ: 'oe',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};

/** Text as it is compared: lower-case words of any script, without accents or punctuation. */
export function foldText(text: string): string {
  // Most names are plain, and a pasted field of them is folded several times over.
  if (/^[a-z\d]+( [a-z\d]+)*$/i.test(text)) return text.toLowerCase();
  return text
    .replace(/['’‘`´ʼʻ]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\ufe00-\ufe0f]/g, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** A name as it is compared. One with no letter or digit, such as an emoji, stays itself. */
export const foldName = (name: string): string => foldText(name) || name;

/** Whether each word of the query is somewhere in the fields. Spacing is ignored, so "standrews" finds "St Andrews". */
export function matchesSearch(query: string, ...fields: string[]): boolean {
  const texts = fields.map((field) => foldText(field).replace(/ /g, ''));
  return foldText(query)
    .split(' ')
    .every((word) => texts.some((text) => text.includes(word)));
}

/** From A to Z, with "Guest 2" before "Guest 10". Loading a collator instead would delay a screen. */
export function inNameOrder<Named extends { name: string }>(items: readonly Named[]): Named[] {
  return items
    .map((item) => ({ item, key: foldText(item.name).replace(/\d+/g, (digits) => digits.padStart(6, '0')) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}

/** Longer than this, a first name leaves a narrow line no room for the surname. */
const SHORT_FIRST_NAME = 6;

/** "C. Anderson" where a long first name is shared, so that a line cut short still tells the two apart. */
export function distinctName(name: string, others: readonly string[]): string {
  const [first, rest] = name.split(/ (.+)/, 2);
  if (!rest || first.length <= SHORT_FIRST_NAME) return name;
  const isShared = others.some((other) => foldText(other.split(' ')[0]) === foldText(first));
  return isShared ? `${[...first][0]}. ${rest}` : name;
}
