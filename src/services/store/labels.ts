import { type Command, commandRules, type CommandType } from '@/contract/commands';
import { playersOf } from '@/contract/players';
import { itemOf } from './changes';
import type { Records } from './records';

const ACTIONS: Record<Exclude<CommandType, 'enterScores'>, string> = {
  editProfile: 'Update your profile',
  createCourse: 'Add the course',
  editCourse: 'Correct the course',
  addTee: 'Add tees',
  createGroup: 'Create the group',
  editGroup: 'Change the group',
  saveGuests: 'Save players',
  addAdmin: 'Name an admin',
  removePlayer: 'Remove a player',
  createRound: 'Create the round',
  editRound: 'Change the round',
  addPlayers: 'Add players',
  deleteRound: 'Delete the round',
  confirmHandicaps: 'Confirm handicaps',
  startRound: 'Start the round',
  revertRound: 'Return to Upcoming',
  endRound: 'End the round',
  reviewHeld: 'Settle a held score',
  reviewManyHeld: 'Settle held scores',
};

function actionOf(command: Command, records: Records): string {
  if (command.type !== 'enterScores') return ACTIONS[command.type];
  const item = itemOf({ command })!;
  const round = records.rounds[command.targetId];
  const nameOf = (key: string): string =>
    playersOf(round).find((ref) => ref.playerKey === key)?.name ?? 'A player';
  if ('strokes' in item) return `${nameOf(item.playerKey)}, hole ${item.hole}: ${item.strokes ?? 'cleared'}`;
  return `Wolf, hole ${item.hole}: ${item.partnerKey ? `with ${nameOf(item.partnerKey)}` : 'alone'}`;
}

/** "Ben, hole 7: 5 · Saturday League 12". */
export function labelOf(command: Command, records: Records): string {
  const tables = {
    profile: undefined,
    course: records.courses,
    group: records.groups,
    round: records.rounds,
  };
  const target = tables[commandRules[command.type].target]?.[command.targetId] ?? command.body;
  return actionOf(command, records) + ('name' in target ? ` · ${target.name}` : '');
}
