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

/** All of a round's setup that its scores depend on, as text to compare. */
export function gameText({ teeId, format, allowancePct, houseRules, foursomes }: Setup): string {
  const lineups = foursomes.map(({ id, startHole, playerRefs }) => [
    id,
    startHole,
    playerRefs.map((ref) => ref.playerKey),
  ]);
  return JSON.stringify([teeId, format, allowancePct, houseRules, lineups]);
}

export function setupText(setup: Setup): string {
  return JSON.stringify([setup.name, setup.teeTime, setup.teeIntervalMinutes, gameText(setup)]);
}
