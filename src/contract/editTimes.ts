import type { Edited, EditTimes, Round } from './records';
import type { RoundDetails } from './schemas/round';

/** Whether a part of a record was changed later than in the copy that has these times. */
export function isEditedSince(
  record: Edited | undefined,
  copy: EditTimes | undefined,
  part: string,
): boolean {
  return (record?.editedAt?.[part] ?? '') > (copy?.[part] ?? '');
}

type Setup = Round | RoundDetails;

export function lineupText({ id, startHole, playerRefs }: Setup['foursomes'][number]): string {
  return [id, startHole, ...playerRefs.map((ref) => ref.playerKey)].join();
}

/** All of a round's setup that its scores depend on, as text to compare. */
export function gameText({ teeId, format, allowancePct, houseRules, foursomes }: Setup): string {
  return JSON.stringify([teeId, format, allowancePct, houseRules, foursomes.map(lineupText)]);
}

export function setupText(setup: Setup): string {
  return JSON.stringify([setup.name, setup.teeTime, setup.teeIntervalMinutes, gameText(setup)]);
}
