import { foldName } from '@/golf/names';
import { administeredRound } from '../access';
import { keyToday, personKey, playersOf, usualPlayers } from '../players';
import type { Group, Profile, Round } from '../records';
import { Refusal } from '../refusal';
import { newGroupSchema } from '../schemas/group';
import { command } from './command';
import { withGuests, withMember } from './groups';
import { reidentified, withKeyMerged } from './identity';
import { checkRound } from './roundChecks';
import type { Effects } from './types';
import { anyone } from './who';

/** By their key in a solo round: the group's key for each player whom it has already, under that key or that name. */
export function playersKnownTo(group: Group, round: Round): Map<string, string> {
  const today = keyToday(group);
  const names = [...group.players, ...group.claims.map(({ guest }) => guest)];
  const free = new Set(usualPlayers(group).map(({ playerKey }) => playerKey));
  const known = new Map<string, string>();
  const match = (playerKey: string, key: string): unknown => free.delete(key) && known.set(playerKey, key);

  for (const { playerKey } of playersOf(round)) match(playerKey, today(playerKey));
  for (const { playerKey, name } of playersOf(round)) {
    const isStranger =
      today(playerKey) === playerKey && !names.some((each) => today(each.playerKey) === playerKey);
    const namesakes = new Set(
      names.filter((each) => foldName(each.name) === foldName(name)).map((each) => today(each.playerKey)),
    );
    if (isStranger && namesakes.size === 1) match(playerKey, [...namesakes][0]);
  }
  return known;
}

function withSoloRound(before: Group, solo: Round): Effects {
  if (!solo.result) throw new Refusal('wrong_state', 'Finish the round first.');
  const known = playersKnownTo(before, solo);
  const guests = playersOf(solo)
    .filter(({ playerKey }) => !known.has(playerKey))
    .map(({ playerKey, name, indexUsed }) => ({ playerKey, name, handicapIndex: indexUsed }));
  const group = [...known]
    .filter(([playerKey, key]) => keyToday(before)(playerKey) !== key)
    .reduce(
      (merged, [playerKey, key]) => withKeyMerged(merged, playerKey, key),
      withGuests(before, { guests }),
    );
  const round = reidentified({ ...solo, groupId: group.id }, group, playersOf(solo).map(personKey));
  checkRound(round);
  return { group, round };
}

function founded(id: string, name: string, admin: Profile, now: number): Group {
  const seasonYear = new Date(now).getUTCFullYear();
  return withMember(
    { id, name, adminIds: [admin.id], memberIds: [], seasonYear, players: [], claims: [] },
    admin,
  );
}

/** With a `roundId`, that solo round and its guests move into the group, which may be one that exists. */
export const createGroup = command({
  label: 'Create the group',
  target: 'group',
  path: '/groups',
  schema: newGroupSchema,
  who: anyone,
  names: ({ roundId }) => ({ roundId }),
  apply({ actor, group: existing, round, now }, { id, name, guests, roundId }) {
    if (roundId && administeredRound(round, existing, actor.id).groupId) return {};
    if (existing && !existing.adminIds.includes(actor.id))
      throw new Refusal('taken', 'Another group already has that id.');
    const group = existing ?? withGuests(founded(id, name, actor, now), { guests });
    if (round) return withSoloRound(group, round);
    return existing ? {} : { group };
  },
});
