import type { GenericSchema, InferInput } from 'valibot';
import { answerRound, substitute } from './apply/attendance';
import type { CommandRule, RecordIds } from './apply/command';
import { confirmHandicaps } from './apply/confirmations';
import { addTee, createCourse, deleteCourse, deleteTee, editCourse, editTee } from './apply/courses';
import { enterScores } from './apply/entries';
import { createGroup } from './apply/founding';
import { editGroup, fixIndex, saveGuests } from './apply/groups';
import { addAdmin, letBack, removeAdmin, removePlayer } from './apply/members';
import { markOut, setStartHole } from './apply/onCourse';
import { finishCard } from './apply/openCards';
import { editProfile } from './apply/profile';
import { reviewHeld, reviewManyHeld, undoDismissals } from './apply/reviews';
import { addPlayers, createRound, deleteRound, editRound } from './apply/roundSetup';
import { endRound, reopenRound, revertRound, startRound, voidRound } from './apply/roundState';
import { createTrip, deleteTrip, editTrip } from './apply/trips';
import type { CommandContext, Effects } from './apply/types';
import { keyToday, refNamed } from './players';
import { Refusal } from './refusal';
import { parseOrRefuse } from './schemas/parse';

/** Every change that can be made offline. The phone and the server both apply it from this table. */
export const commandRules = {
  editProfile,
  createCourse,
  editCourse,
  deleteCourse,
  addTee,
  editTee,
  deleteTee,
  createGroup,
  editGroup,
  fixIndex,
  saveGuests,
  addAdmin,
  removeAdmin,
  removePlayer,
  createTrip,
  editTrip,
  deleteTrip,
  letBack,
  createRound,
  editRound,
  addPlayers,
  answerRound,
  substitute,
  deleteRound,
  confirmHandicaps,
  startRound,
  revertRound,
  endRound,
  reopenRound,
  voidRound,
  markOut,
  setStartHole,
  enterScores,
  finishCard,
  reviewHeld,
  reviewManyHeld,
  undoDismissals,
};

export type CommandType = keyof typeof commandRules;
export type CommandBody<Type extends CommandType> = InferInput<(typeof commandRules)[Type]['schema']>;

export type Command = {
  [Type in CommandType]: { type: Type; targetId: string; body: CommandBody<Type> };
}[CommandType];

const ruleOf = (type: CommandType) =>
  commandRules[type] as unknown as CommandRule<GenericSchema, CommandContext>;

export function isCreate(type: CommandType): boolean {
  return commandRules[type].target !== 'profile' && !commandRules[type].path.includes(':id');
}

/** The records that a command names. Where its round is a group's, that group replaces `groupId`. */
export function recordsNamed({ type, targetId, body }: Command): RecordIds {
  const { target, names } = ruleOf(type);
  return { ...names?.(body), ...(target !== 'profile' && { [`${target}Id`]: targetId }) };
}

/** The people whom a command brings into a round with no index given, so that the group's is looked up. */
export function keysToLookUp(
  { type, body }: Command,
  { group, round }: Pick<CommandContext, 'group' | 'round'>,
): string[] {
  return (ruleOf(type).lists?.(body) ?? [])
    .filter(({ playerKey, indexUsed }) => indexUsed === undefined && !(round && refNamed(round, playerKey)))
    .map(({ playerKey }) => keyToday(group)(playerKey));
}

/** Checks a body and gives it back clean, with its defaults filled in. */
export function parseCommand(type: CommandType, targetId: string, body: unknown): Command {
  const clean = parseOrRefuse(commandRules[type].schema, body);
  return { type, targetId: isCreate(type) && 'id' in clean ? clean.id : targetId, body: clean } as Command;
}

/** Refuses a command that this user may not give to these records, whatever its body. */
export function admitted(type: CommandType, found: CommandContext): CommandContext {
  const { who, unless } = ruleOf(type);
  const context = who(found);
  const obstacle = unless?.(context);
  if (obstacle) throw new Refusal('wrong_state', obstacle);
  return context;
}

/** Takes a command from `parseCommand`, and throws a `Refusal` if it cannot be applied. */
export function applyCommand(context: CommandContext, { type, body }: Command): Effects {
  return ruleOf(type).apply(admitted(type, context), body);
}
