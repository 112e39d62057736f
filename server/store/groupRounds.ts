import { groupCards } from '@/contract/groupHandicaps';
import type { Group, Round } from '@/contract/records';
import { cardsNeeded } from '@/golf/league/groupIndex';
import type { Db } from '../db/tables';
import { type Place, roundTexts } from './roundLists';

/** A group's rounds from `before` backwards, until those read so far are enough. */
export async function latestRounds(
  db: Db,
  groupId: string,
  areEnough: (rounds: Round[], next: Place) => boolean,
  before = '9999',
): Promise<Round[]> {
  const places = await db
    .selectFrom('rounds')
    .select(['id', 'tee_time as teeTime'])
    .where('scope_id', '=', groupId)
    .where('tee_time', '<', before)
    .orderBy('tee_time', 'desc')
    .$castTo<Place>()
    .execute();
  const rounds: Round[] = [];
  for await (const texts of roundTexts(db, places)) {
    for (const text of texts) rounds.push(JSON.parse(text));
    const next = places.at(rounds.length);
    if (next && next.teeTime < rounds.at(-1)!.teeTime && areEnough(rounds, next)) break;
  }
  return rounds;
}

/** All the rounds that the group's indexes of these people rest on. */
export async function roundsBehindIndexes(
  db: Db,
  group: Group | undefined,
  keys: string[],
): Promise<Round[]> {
  const wanted = new Set(keys);
  const players = group?.players.filter(
    ({ playerKey, fixedIndex }) => wanted.has(playerKey) && fixedIndex === undefined,
  );
  if (!group?.handicaps || !players?.length) return [];
  const needed = cardsNeeded(group.handicaps);
  return latestRounds(db, group.id, (rounds) =>
    [...groupCards({ ...group, players }, rounds).values()].every((cards) => cards.length === needed),
  );
}
