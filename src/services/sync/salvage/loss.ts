import { type Command, type CommandType, parseCommand } from '@/contract/commands';
import type { Edited, Group } from '@/contract/records';
import type { Records } from '../../store/records';

/** A phone's records beside those of a server that was restored from a backup. */
export interface Loss {
  old: Records;
  fresh: Records;
  /**
   * The groups, and the user's own id, in which this phone saw changes that the server lacks. Anywhere else
   * the phone is no newer than the backup, and whatever differs is the phone's mistake.
   */
  lostIds: string[];
  deletedIds: ReadonlySet<string>;
  /** Milliseconds: each of those rounds had been deleted by then. */
  deletedAt: number;
  newId: () => string;
}

/** A command that puts some of this copy back, unless the server finds that it has been edited since. */
export function putBack(type: CommandType, copy: Edited & { id: string }, body: object = copy): Command {
  return { ...parseCommand(type, copy.id, body), restores: copy.editedAt ?? {} };
}

/** The group as the server will have it. One that is put back holds only the admin who does it. */
export function groupAfterwards({ old, fresh }: Loss, groupId: string | null): Group | undefined {
  if (groupId === null) return undefined;
  const me = old.profile.id;
  const known: Group | undefined = old.groups[groupId];
  if (fresh.groups[groupId] || !known?.adminIds.includes(me)) return fresh.groups[groupId];
  const players = known.players.filter(({ playerKey }) => playerKey === me);
  return { ...known, adminIds: [me], memberIds: [me], players, claims: [] };
}
