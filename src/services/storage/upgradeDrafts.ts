import { parseNumber } from '@/golf/notation';

type Typed = Partial<Record<'interval' | 'allowance' | 'holeWinPts' | 'birdiePts', string>>;

interface StoredDraft {
  changes: Typed & { format?: string; indexes?: Record<string, number | null> };
}

const numberFrom = (typed?: string): number | undefined =>
  typed === undefined ? undefined : parseNumber(typed);

function upgradedChanges({
  interval,
  allowance,
  holeWinPts,
  birdiePts,
  indexes,
  ...rest
}: StoredDraft['changes']) {
  const hasHouseRules = (holeWinPts ?? birdiePts) !== undefined;
  return {
    teeIntervalMinutes: numberFrom(interval),
    shotgun: numberFrom(interval) === 0 || undefined,
    allowancePct: numberFrom(allowance),
    options: rest.format && {},
    houseRules: hasHouseRules
      ? { holeWinPts: numberFrom(holeWinPts), birdiePts: numberFrom(birdiePts) }
      : undefined,
    players:
      indexes && Object.fromEntries(Object.entries(indexes).map(([key, indexUsed]) => [key, { indexUsed }])),
    ...rest,
  };
}

/** Release 1.0 kept a draft's numbers as text, under names of its own. */
export const upgradedDrafts = (stored: string): string =>
  JSON.stringify(
    (JSON.parse(stored) as StoredDraft[]).map((draft) => ({
      ...draft,
      changes: upgradedChanges(draft.changes),
    })),
  );
