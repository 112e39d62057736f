import * as v from 'valibot';
import type { AppSyncPage, PlayerUpdate, Receipt } from '@/contract/protocol';
import type { SyncChanges } from '@/contract/records';
import { course } from './courses';
import { entry } from './entries';
import { group, profile } from './people';
import { playerRef, round } from './rounds';
import { flag, moment, shapeOf, text, texts } from './shape';

const changes = shapeOf<SyncChanges>()({
  profile: v.optional(profile),
  groups: v.array(group),
  courses: v.array(course),
  rounds: v.array(round),
  entries: v.array(entry),
  deletedRoundIds: texts,
});

export const syncPage = shapeOf<AppSyncPage>()({
  cursor: text,
  hasMore: v.boolean(),
  serverTime: moment,
  changes,
  groupIds: v.optional(texts),
  reset: flag,
  lostIds: v.optional(texts),
  receipts: v.optional(v.array(shapeOf<Receipt>()({ id: text, sealed: text }))),
  playerUpdates: v.optional(v.array(shapeOf<PlayerUpdate>()({ roundId: text, refs: v.array(playerRef) }))),
});
