import type { Round } from './records';
import type { RoundDetails } from './schemas/round';

type Given = keyof RoundDetails | 'id' | 'groupId' | 'ownerId' | 'courseName' | 'teeName' | 'card';

/** What a round starts with, besides what its organiser and its course give it. */
export const UNPLAYED: Omit<Round, Given> = {
  state: 'upcoming',
  otherTees: {},
  pastFoursomes: [],
  openCards: {},
  heldIds: [],
  dismissedIds: [],
  shortened: false,
  void: false,
  endedAt: null,
  result: null,
};
