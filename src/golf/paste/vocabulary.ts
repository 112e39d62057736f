import { foldText } from '../names';

export const HANDICAP = '(?:handicaps?|h\\W?cap|h\\W?cp|h\\W?c|hdcp)';
export const WOMEN = /\b(lady|ladies|wom[ae]ns?|female|l|w|f)\b/;

const DOUBTFUL = `out no nope nah not cant cannot wont dont isnt unable sorry apologies sadly unfortunately afraid
  pass miss maybe maybes might possibly probably hopefully unsure tentative tbc if only instead away holiday vacation
  injured sick reserve reserves sub subs standby waitlist waitlisted waiting withdrawn withdrew withdraw wd dns dq
  cancel cancelled canceled declined drop dropped dropping pull pulled absent unavailable unconfirmed pending invited
  alternate alternates bail skip replaces swap regrets deposit deposits payments`;
const YES =
  'yes yep yeah yup aye sure in playing play confirmed available attending coming going definitely accepted';
const AROUND_YES = `i im am ill count me too also as well for this week please pls thanks still all is are
  monday tuesday wednesday thursday friday saturday sunday`;
const TITLES = `golf outing league tournament society cup open classic scramble medal stableford trophy championship
  invitational club gc course links players golfers names list roster entries lineup signup draw tee tees group
  foursome fourball flight team match report export exported generated dinner weather cost fee prizes results winners`;
const OTHERS = `the and or but of at on off with from by you your we us our my it its there here that these they has
  have had was be who whos what when where how anyone everyone guys lads folks gents men ladies hi hello hey dear morning
  see just now next last today tomorrow ok okay lol plus thank cheers regards sent name player guest guests members tba
  tbd spare total par hole round note notes paid unpaid owes handicap hcp hcap hdcp hc index idx scr scratch nh omitted
  vacant empty free space spaces add venue format holes date time start meet great sounds same haha lovely delivered room
  poll option booking reserved attendees participants entrants afternoon evening brilliant nice cool perfect
  bring remember reminder wear arrive breakfast lunch`;

const setOf = (...lists: string[]): ReadonlySet<string> => new Set(lists.join(' ').split(/\s+/));
const WORDS = {
  doubtful: setOf(DOUBTFUL),
  yes: setOf(YES),
  ofYes: setOf(YES, AROUND_YES, 'will can mate back x xx'),
  title: setOf(TITLES),
  /** A name stops at the first of these, so words that are often names (Will, May, Do) are not here. */
  everyday: setOf(DOUBTFUL.replace('miss', ''), YES, AROUND_YES, TITLES, OTHERS),
};

export const wordsOf = (text: string): string[] => foldText(text).split(' ');

export const hasWord = (text: string, kind: keyof typeof WORDS): boolean =>
  wordsOf(text).some((word) => WORDS[kind].has(word));

/** Whoever this is said of may not be coming. */
export const soundsDoubtful = (text: string): boolean =>
  /[❌❎✗✘✖🚫⛔👎❓🤔🤕🤒🤷]|~.+~/u.test(text) ||
  hasWord(text.replace(/can['’]?t wait|no (problem|worries|handicap|hcp|index)|^miss /gi, ''), 'doubtful');

/** "I'm in" and "Yes please", but not "In Spain". */
export const isPlainYes = (text: string): boolean =>
  hasWord(text, 'yes') && !text.includes('?') && wordsOf(text).every((word) => WORDS.ofYes.has(word));
