import type { GenericSchema, InferInput, InferOutput } from 'valibot';
import { confirmHandicaps } from './apply/confirmations';
import { addTee, createCourse, editCourse } from './apply/courses';
import { enterScores } from './apply/entries';
import { addAdmin, createGroup, editGroup, removePlayer, saveGuests } from './apply/groups';
import { reviewHeld, reviewManyHeld } from './apply/lateEntries';
import { editProfile } from './apply/profile';
import { addPlayers, createRound, deleteRound, editRound } from './apply/roundSetup';
import { endRound, revertRound, startRound } from './apply/roundState';
import type { Effects, CommandContext } from './apply/types';
import { profileSchema } from './schemas/account';
import { courseDetailsSchema, newCourseSchema, teeSchema } from './schemas/course';
import { batchSchema, reviewSchema, reviewsSchema } from './schemas/entries';
import { groupDetailsSchema, guestListSchema, newGroupSchema, playerChoiceSchema } from './schemas/group';
import { parseOrRefuse } from './schemas/parse';
import {
  arrivalsSchema,
  confirmationsSchema,
  endingSchema,
  newRoundSchema,
  nothingSchema,
  roundEditSchema,
} from './schemas/round';

export type TargetKind = 'profile' | 'course' | 'group' | 'round';

interface CommandRule<Schema extends GenericSchema> {
  target: TargetKind;
  /** Posted to. `:id` is the target; a create has it in the body instead. */
  path: string;
  schema: Schema;
  apply: (context: CommandContext, body: InferOutput<Schema>) => Effects;
}

const rule = <Schema extends GenericSchema>(
  target: TargetKind,
  path: string,
  schema: Schema,
  apply: CommandRule<Schema>['apply'],
): CommandRule<Schema> => ({ target, path, schema, apply });

/** Every change that can be made offline. The phone and the server both apply it from this table. */
export const commandRules = {
  editProfile: rule('profile', '/me', profileSchema, editProfile),
  createCourse: rule('course', '/courses', newCourseSchema, createCourse),
  editCourse: rule('course', '/courses/:id', courseDetailsSchema, editCourse),
  addTee: rule('course', '/courses/:id/tees', teeSchema, addTee),
  createGroup: rule('group', '/groups', newGroupSchema, createGroup),
  editGroup: rule('group', '/groups/:id', groupDetailsSchema, editGroup),
  saveGuests: rule('group', '/groups/:id/guests', guestListSchema, saveGuests),
  addAdmin: rule('group', '/groups/:id/admins', playerChoiceSchema, addAdmin),
  removePlayer: rule('group', '/groups/:id/removals', playerChoiceSchema, removePlayer),
  createRound: rule('round', '/rounds', newRoundSchema, createRound),
  editRound: rule('round', '/rounds/:id', roundEditSchema, editRound),
  addPlayers: rule('round', '/rounds/:id/players', arrivalsSchema, addPlayers),
  deleteRound: rule('round', '/rounds/:id/delete', nothingSchema, deleteRound),
  confirmHandicaps: rule('round', '/rounds/:id/confirmations', confirmationsSchema, confirmHandicaps),
  startRound: rule('round', '/rounds/:id/start', nothingSchema, startRound),
  revertRound: rule('round', '/rounds/:id/revert', nothingSchema, revertRound),
  endRound: rule('round', '/rounds/:id/end', endingSchema, endRound),
  enterScores: rule('round', '/rounds/:id/scores', batchSchema, enterScores),
  reviewHeld: rule('round', '/rounds/:id/held', reviewSchema, reviewHeld),
  reviewManyHeld: rule('round', '/rounds/:id/reviews', reviewsSchema, reviewManyHeld),
};

export type CommandType = keyof typeof commandRules;
export type CommandBody<Type extends CommandType> = InferInput<(typeof commandRules)[Type]['schema']>;

export type Command = {
  [Type in CommandType]: { type: Type; targetId: string; body: CommandBody<Type> };
}[CommandType];

export function isCreate(type: CommandType): boolean {
  return commandRules[type].target !== 'profile' && !commandRules[type].path.includes(':id');
}

export interface RecordIds {
  courseId?: string;
  groupId?: string;
  roundId?: string;
}

/** The records that a command names. Where its round exists, that round's own group replaces `groupId`. */
export function recordsNamed(command: Command): RecordIds {
  const { targetId } = command;
  if (command.type === 'createRound') {
    return { roundId: targetId, courseId: command.body.courseId, groupId: command.body.groupId ?? undefined };
  }
  if (command.type === 'editRound') return { roundId: targetId, courseId: command.body.courseId };
  const { target } = commandRules[command.type];
  return target === 'profile' ? {} : { [`${target}Id`]: targetId };
}

/** Checks a body and gives it back clean, with its defaults filled in. */
export function parseCommand(type: CommandType, targetId: string, body: unknown): Command {
  const clean = parseOrRefuse(commandRules[type].schema, body);
  return { type, targetId: isCreate(type) && 'id' in clean ? clean.id : targetId, body: clean } as Command;
}

/** Takes a command from `parseCommand`, and throws a `Refusal` if it cannot be applied. */
export function applyCommand(context: CommandContext, { type, body }: Command): Effects {
  return commandRules[type].apply(context, body as never);
}
