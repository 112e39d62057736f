import { format as formatDate } from 'date-fns/format';
import type { CommandBody } from '@/contract/commands';
import { guestName } from '@/contract/schemas/group';
import { fieldProblems } from '@/contract/schemas/parse';
import { FORMAT_IDS, rulesOf } from '@/golf/formats';
import { matchesOf, sidesOf } from '@/golf/formats/sides';
import { foldText } from '@/golf/names';
import { parseIndex } from '@/golf/notation';
import type { Records } from '@/services/store/records';
import { blankDraft, type Draft, PLAIN_GAME, withPlayer } from './draft';
import { keysIn } from './foursomes';
import type { FormatChoice } from './games';
import { detailsOf, type Plan } from './plan';
import { lastVenue } from './suggestion';

export const soloDraft = (records: Pick<Records, 'rounds' | 'profile'>, now: Date): Draft => ({
  ...blankDraft({
    name: 'Round',
    teeTime: now.toISOString(),
    ...lastVenue(records, (round) => !round.groupId),
  }),
  foursomes: [{ playerKeys: [records.profile.id] }],
});

/** The games that the user and these guests can play, each with someone or par to beat. */
export function soloGames(guests: readonly string[]): FormatChoice[] {
  const names = ['You', ...guests];
  return FORMAT_IDS.flatMap((id) => {
    const rules = rulesOf({ format: id });
    const needsOpponents = rules.acrossField || (rules.teams !== 'none' && !rules.teamWeights);
    if (!rules.sizes.includes(names.length) || (needsOpponents && sidesOf(rules, names).length < 2))
      return [];
    const matches = matchesOf(rules, names).map((sides) =>
      sides.map((side) => side.join(' and ')).join(' against '),
    );
    return { id, summary: rules.isMatch ? `${matches.join(', and ')}.` : undefined };
  });
}

/** The chosen game stands while it fits the players. */
export const withFittingGame = (draft: Draft): Draft =>
  soloGames(Object.values(draft.newGuests)).some(({ id }) => id === draft.format)
    ? draft
    : { ...draft, ...PLAIN_GAME };

export interface TypedGuest {
  name: string;
  index: string;
}

/** The draft with this guest in it, or what is wrong with what was typed. */
export function withGuest(
  draft: Draft,
  typed: TypedGuest,
  key: string,
): Draft | { problems: Partial<TypedGuest> } {
  const twin = Object.values(draft.newGuests).find((guest) => foldText(guest) === foldText(typed.name));
  const name =
    fieldProblems(guestName, typed.name)[''] ?? (twin && `${twin} is already playing. Add an initial.`);
  const read = parseIndex(typed.index);
  if (name || 'problem' in read)
    return { problems: { name, index: 'problem' in read ? read.problem : undefined } };
  return {
    ...draft,
    foursomes: [{ playerKeys: [...keysIn(draft.foursomes), key] }],
    newGuests: { ...draft.newGuests, [key]: typed.name.trim() },
    players: withPlayer(draft.players, key, { indexUsed: read.index }),
  };
}

export const withoutGuest = ({ foursomes, newGuests }: Draft, key: string): Partial<Draft> => ({
  foursomes: [{ playerKeys: keysIn(foursomes).filter((other) => other !== key) }],
  newGuests: Object.fromEntries(Object.entries(newGuests).filter(([other]) => other !== key)),
});

export const soloRound = (id: string, plan: Plan, newId: () => string): CommandBody<'createRound'> => ({
  ...detailsOf(plan, newId),
  id,
  groupId: null,
  name: `${formatDate(plan.draft.teeTime, 'EEEE')} round`,
});
