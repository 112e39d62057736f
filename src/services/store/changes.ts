import { listOf } from '@/contract/cells';
import type { Command, CommandBody } from '@/contract/commands';
import { LIMITS } from '@/contract/limits';
import { ENTRY_LISTS, type EntryItem } from '@/contract/schemas/entries';

/** One thing that the user did, waiting for the server's answer. Each entry is its own change. */
export interface Change {
  id: string;
  /** Orders the queue, and never goes back with the clock. */
  sequence: number;
  /** Milliseconds on the server's clock, as best the phone knows it. */
  madeAt: number;
  /** That of the app which made it. Release 1.0 wrote none. */
  protocol?: number;
  command: Command;
  /** Says what it is, even once its round is gone. */
  label: string;
  /** The server said no. It stays until the user retries or discards it. */
  refusal?: { code: string; message: string };
}

export function inQueueOrder(changes: Change[]): Change[] {
  return [...changes].sort((a, b) => a.sequence - b.sequence || (a.id < b.id ? -1 : 1));
}

/** The change as it is sent again. */
export const unrefused = ({ refusal, ...change }: Change): Change => change;

export const targetsOf = (queue: Change[]): Set<string> =>
  new Set(queue.map(({ command }) => command.targetId));

export function itemOf({ command }: Pick<Change, 'command'>): EntryItem | undefined {
  if (command.type !== 'enterScores') return undefined;
  const list = ENTRY_LISTS.find((each) => command.body[each]?.length);
  return list && (command.body[list]![0] as EntryItem);
}

/** The app's cards stay open for corrections until "Finish card". */
export function entryCommand(roundId: string, items: EntryItem[], deviceId?: string): Command {
  const body: CommandBody<'enterScores'> = { deviceId, cardOpen: true };
  for (const item of items) (body[listOf(item)] ??= []).push(item);
  return { type: 'enterScores', targetId: roundId, body };
}

/** Splits changes into requests: a round's entries travel together until some other change to it comes. */
export function runsOf(changes: Change[]): Change[][] {
  const runs: Change[][] = [];
  const openRuns = new Map<string, Change[]>();
  for (const change of changes) {
    const { type, targetId } = change.command;
    const open = openRuns.get(targetId);
    if (type === 'enterScores' && open && open.length < LIMITS.batchItems) {
      open.push(change);
      continue;
    }
    const run = [change];
    runs.push(run);
    if (type === 'enterScores') openRuns.set(targetId, run);
    else openRuns.delete(targetId);
  }
  return runs;
}

export function commandOf(run: Change[], deviceId: string): Command {
  const [{ command }] = run;
  if (command.type !== 'enterScores') return command;
  return entryCommand(
    command.targetId,
    run.map((change) => itemOf(change)!),
    deviceId,
  );
}
