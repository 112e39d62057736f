import * as v from 'valibot';
import type { Claim, Group, Profile, UsualPlayer } from '@/contract/records';
import type { PasswordHelp } from '@/contract/schemas/account';
import type { HandicapRules } from '@/golf/league/groupIndex';
import { SEASON_POINTS, type SeasonRules } from '@/golf/stats';
import type { SignedIn } from '../../auth/sessions';
import { award } from './games';
import { trip } from './trips';
import { flag, moment, number, numberOrNull, shapeOf, text, texts } from './shape';

export const profile = shapeOf<Profile>()({
  id: text,
  displayName: text,
  handicapIndex: numberOrNull,
  createdAt: moment,
});

export const signedIn = shapeOf<SignedIn>()({ token: text, profile });

export const passwordHelp = shapeOf<PasswordHelp>()({
  sendsMail: v.boolean(),
  operatorContact: v.optional(text),
});

export const playerKind = v.picklist(['member', 'guest']);

export const usualPlayer = shapeOf<UsualPlayer>()({
  playerKey: text,
  kind: playerKind,
  name: text,
  handicapIndex: numberOrNull,
  fixedIndex: v.optional(number),
  teeName: v.optional(text),
});

const claim = shapeOf<Claim>()({
  guest: usualPlayer,
  profileId: text,
  at: v.optional(moment),
  indexes: v.optional(v.record(text, numberOrNull)),
  hadNoIndex: flag,
});

export const group = shapeOf<Group>()({
  id: text,
  name: text,
  adminIds: texts,
  memberIds: texts,
  seasonYear: number,
  players: v.array(usualPlayer),
  claims: v.array(claim),
  deletedIds: v.optional(texts),
  removedIds: v.optional(texts),
  merges: v.optional(v.record(text, text)),
  awards: v.optional(v.array(award)),
  trips: v.optional(v.array(trip)),
  handicaps: v.nullish(shapeOf<HandicapRules>()({ best: number, of: number, minRounds: number })),
  season: v.nullish(shapeOf<SeasonRules>()({ points: v.picklist(SEASON_POINTS), bestOf: numberOrNull })),
});
