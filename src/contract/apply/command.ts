import type { GenericSchema, InferOutput } from 'valibot';
import type { PlayerRefInput } from '../schemas/round';
import type { CommandContext, Effects } from './types';

export type TargetKind = 'profile' | 'course' | 'group' | 'round';

export interface RecordIds {
  courseId?: string;
  groupId?: string;
  roundId?: string;
}

/** All that the phone and the server know of one kind of change. */
export interface CommandRule<Schema extends GenericSchema, Context extends CommandContext> {
  /** What it does, on the Sync screen and in the API's description. */
  label: string;
  target: TargetKind;
  /** Posted to. `:id` is the target; a create has it in the body instead. */
  path: string;
  schema: Schema;
  /** Refuses someone who may not, whatever the body. */
  who: (context: CommandContext) => Context;
  /** Why it cannot be done to the records as they stand, whatever the body. */
  unless?: (context: Context) => string | false;
  /** The other records that it reads. A phone sends it after its own changes to them. */
  names?: (body: InferOutput<Schema>) => RecordIds;
  /** A phone sends it only after all that was queued before it. */
  waitsForAll?: true;
  readsEntries?: true;
  /** The players that it may bring into a round. */
  lists?: (body: InferOutput<Schema>) => PlayerRefInput[];
  apply: (context: Context, body: InferOutput<Schema>) => Effects;
}

export function command<Schema extends GenericSchema, Context extends CommandContext>(
  rule: CommandRule<Schema, Context>,
): CommandRule<Schema, Context> {
  return rule;
}
