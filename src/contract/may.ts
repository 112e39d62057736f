import type { CommandContext } from './apply/types';
import { groupAdmin, roundAdmin } from './apply/who';
import { admitted, type CommandType } from './commands';
import { Refusal } from './refusal';

/** Who may do what is no whole command: a call that needs the server, or more of a command than others may give. */
const OTHER_DEEDS = {
  invite: groupAdmin,
  createTournament: groupAdmin,
  shareLinks: roundAdmin,
  setAnyHandicap: roundAdmin,
  scoreAnyCard: roundAdmin,
};

export type Deed = CommandType | keyof typeof OTHER_DEEDS;

const isCommand = (deed: Deed): deed is CommandType => !(deed in OTHER_DEEDS);

/** Whether a screen should offer it: this user may do it, to these records as they stand. */
export function may(
  deed: Deed,
  records: Omit<CommandContext, 'now' | 'entries'> & Partial<CommandContext>,
): boolean {
  const context = { now: 0, entries: [], ...records };
  try {
    if (isCommand(deed)) admitted(deed, context);
    else OTHER_DEEDS[deed](context);
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}
