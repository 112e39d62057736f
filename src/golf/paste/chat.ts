import { MONTH, quoted } from '../words';
import { type PastedName, leadingName, readTail, type Reading, undecorated } from './entry';
import { readList } from './list';
import { heeding } from './sections';
import { hasWord, isPlainYes, soundsDoubtful, wordsOf } from './vocabulary';

type Message = Record<'stamp' | 'sender' | 'text', string>;

const DATE = '\\d{1,4}[/.-]\\d\\d?(?:[/.-]\\d{2,4})?';
const TIME = '\\d\\d?[:.]\\d\\d(?:[:.]\\d\\d)?(?: ?[ap]\\.? ?m\\.?)?';
/** How a message starts in WhatsApp, and in Teams or an export from Messages. Each captures the sender. */
const STAMPED = [
  `^(?:\\[?(?:${DATE},? ${TIME}|${TIME},? ${DATE})(?:\\]| -)|\\[${TIME}\\]) (?:([^:\\n]+):)?`,
  `^(?:${MONTH} \\d+, \\d{4} ${TIME}.*\\n|\\[${TIME}\\] )(.+)`,
];
/** The same for Slack and Telegram, for Messages on a Mac, and for text lifted from a screenshot. */
const BARE = [
  `^(.+?),? (?:— )?\\[?(?:(?:${DATE}|\\w+day at),? )?${TIME}\\]?$`,
  '^([^:\\n]+):(?!\\d)',
  '^(.+)$',
];
const NOT_SAID =
  /omitted|<attached|message was deleted|end-to-end|^(liked|loved|laughed at|emphasi[sz]ed) [“"]/i;
const MEANS_IN = /\b(put me down|add me|sign me up|be there|make it|up for it)\b|^me( please)?\W*$/gi;
/** An exported chat holds earlier weeks' answers too. */
const STALE_DAYS = 6;

const saysYes = (text: string): boolean =>
  !soundsDoubtful(text) &&
  text
    .replace(MEANS_IN, 'in')
    .split(/[,.!\n(+\d–-]| off /)
    .some(isPlainYes);

function messagesIn(chat: string): Message[] | undefined {
  for (const shape of [...STAMPED, ...BARE]) {
    const isStamped = STAMPED.includes(shape);
    const found = [...chat.matchAll(new RegExp(shape, 'gim'))];
    const starts = found.filter(([, name]) => isStamped || leadingName(name) === name);
    const said = starts.flatMap(({ 0: stamp, 1: sender, index }, nth) => {
      const text = chat.slice(index + stamp.length, starts[nth + 1]?.index).replace(/<this.*edited>/i, '');
      return sender && text.trim() ? { stamp, sender: undecorated(sender) || sender, text: text.trim() } : [];
    });
    const isTalk = said.length >= Math.max(2, starts.length * 0.6) && said.some(({ text }) => saysYes(text));
    if (isStamped ? said.length > 0 : isTalk) return said.filter(({ text }) => !NOT_SAID.test(text));
  }
}

/** Whether dates put the day or the month first is unknown, so this is the fewest days that they can be apart. */
function daysBetween(...stamps: string[]): number {
  const [from, to] = stamps.map((stamp) => /(?:\d{4}\D)?(\d+)[/.-](\d+)/.exec(stamp)?.map(Number) ?? []);
  const day = (date: number[], month: number) =>
    date[month] > 12 ? NaN : Date.UTC(2001, date[month] - 1, date[3 - month]);
  const gaps = [1, 2].map((month) => ((day(to, month) - day(from, month)) / 864e5 + 365) % 365);
  return gaps.filter((gap) => gap >= 0).sort((a, b) => a - b)[0] ?? 0;
}

function answerIn({ sender: name, text, stamp }: Message, last: Message): PastedName {
  const wrote = `Wrote ${quoted(text)}`;
  if (!saysYes(text)) return { name, index: null, doubt: wrote };
  const words = undecorated(text.replace(MEANS_IN, 'in').replace(/ (please|too)\b/gi, '')).split(/(?=[ ,(])/);
  const { hasRemark, ...tail } = readTail(
    words.slice(words.findLastIndex((word) => hasWord(word, 'yes')) + 1).join(''),
  );
  const age = daysBetween(stamp, last.stamp);
  const doubt = age >= STALE_DAYS ? `${wrote} ${age} days before the chat ends` : tail.doubt;
  return { ...tail, name, doubt, note: hasRemark ? wrote : undefined };
}

/** chat = {[stamp] sender message}. Gives the last list passed round, if any, and each sender's last answer. */
export function readChat(chat: string): Reading | undefined {
  const messages = messagesIn(chat);
  if (!messages) return undefined;
  const isList = ({ text }: Message): boolean =>
    (messages.length === 1 || /^\W*2\W|(\n.+){3}|(,[^,]+){3}/m.test(text)) &&
    readList(text).entries.filter(({ doubt }) => !doubt).length > 1;
  const listAt = messages.findLastIndex(isList);
  const { entries, skipped } = readList(messages[listAt]?.text ?? '');
  const isListed = (sender: string) => entries.some(({ name }) => wordsOf(name)[0] === wordsOf(sender)[0]);
  const answers = new Map<string, PastedName>();
  for (const message of messages) {
    const { sender, text } = message;
    const [before, answer] = [answers.get(sender), answerIn(message, messages.at(-1)!)];
    // There are too many ways to pull out to know them all, so all but a pleasantry or a question may be one.
    const isPleasantry = wordsOf(text).length === 1 && !leadingName(undecorated(text));
    const weight = text.endsWith('?') ? 'note' : 'doubt';
    if (!before || saysYes(text) || soundsDoubtful(text)) answers.set(sender, answer);
    else if (!isPleasantry && !before.doubt) before[weight] = `Said yes, then ${quoted(text)}`;
  }
  const others = [...answers.values()].filter(({ name }) => !isListed(name));
  const said = messages.map(({ sender, text }) => (isListed(sender) ? `${sender}: ${text}` : text));
  return { entries: heeding(said.slice(listAt + 1), [...entries, ...others]), skipped };
}
