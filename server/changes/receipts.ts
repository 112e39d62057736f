import { safeParse } from 'valibot';
import type { Effects } from '@/contract/apply/types';
import { type Command, isCreate } from '@/contract/commands';
import { playersOf } from '@/contract/players';
import { LARGE_FIELD } from '@/contract/protocol';
import type { Course, Profile, Round } from '@/contract/records';
import { awardItemSchema, ENTRY_LISTS, pickItemSchema, scoreItemSchema } from '@/contract/schemas/entries';
import type { Change, Kept } from '../journal/journal';

export const COMMAND = 'command';
/** Longer than a daily backup is old. A new phone is spared the receipts of older scores. */
const SCORES_SHARED_DAYS = 2;
/** Outside these sizes a readable batch saves little on the wire, and it takes more room on a phone. */
const PLAIN_BATCH = { from: 5, to: 100 };

/** A command, with what it met outside its own scope. */
export interface GivenCommand {
  command: Command;
  actor: Profile;
  /** As it stood, so that a replayed round gets the card that it was played with. */
  course?: Course;
  /** The solo round that it moves into a group. */
  solo?: Round;
  changeKey?: string;
}

export const givenIn = ({ kind, args }: Change): GivenCommand | undefined =>
  kind === COMMAND ? (args as GivenCommand) : undefined;

export const commandIn = (change: Change): Command | undefined => givenIn(change)?.command;

const ITEM_SCHEMAS = { scores: scoreItemSchema, wolfPicks: pickItemSchema, awards: awardItemSchema };

/** Of a batch, only what became an entry is kept, so that a replay lets in nothing that was rejected. */
export function keptOf(
  given: GivenCommand,
  { round, newEntries = [], wrote }: Effects & { wrote: boolean },
): Kept<GivenCommand> | undefined {
  const { command, actor, changeKey } = given;
  // One that changed nothing may yet have to, once what a restore lost is back. Its key says that it is no repeat.
  if (!wrote && (!changeKey || isCreate(command.type))) return undefined;
  if (command.type !== 'enterScores') return { args: given };
  const newIds = new Set(newEntries.map(({ id }) => id));
  const body = { ...command.body };
  for (const list of ENTRY_LISTS) {
    body[list] = body[list]?.flatMap((sent) => {
      const item = safeParse(ITEM_SCHEMAS[list], sent);
      return item.success && newIds.has(item.output.id) ? item.output : [];
    });
  }
  const sharedDays = playersOf(round!).length < LARGE_FIELD ? SCORES_SHARED_DAYS : 0;
  const plainArg = newIds.size >= PLAIN_BATCH.from && newIds.size <= PLAIN_BATCH.to ? 'command' : undefined;
  return { args: { actor, command: { ...command, body } }, authorId: actor.id, sharedDays, plainArg };
}
