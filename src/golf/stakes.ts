import type { Contest } from './contest';
import type { Leaderboard } from './leaderboard';
import { sum } from './numbers';
import { type Side, sidesBy } from './sides';

export interface Payment {
  fromKey: string;
  toKey: string;
  cents: number;
}

/** A side's claim on the pot: its points, or its share of the places that it and those tied with it cover. */
function claimOf({ lead }: Side, sides: Side[], { game, rules }: Leaderboard): number {
  if (rules.paysBy === 'points') return lead.points;
  const ahead = sides.filter((side) => side.lead.rank! < lead.rank!).length;
  const level = sides.filter((side) => side.lead.rank === lead.rank).length;
  return sum(game.stake!.places.slice(ahead, ahead + level)) / level;
}

/** Whole cents in these proportions. The odd ones go to whoever was rounded down most. */
function split(pot: number, claims: number[]): number[] {
  const total = sum(claims);
  const exact = claims.map((claim) => (pot * claim) / total);
  const shares = exact.map(Math.floor);
  const shortest = [...shares.keys()].sort((a, b) => exact[b] - shares[b] - (exact[a] - shares[a]));
  for (const nth of shortest.slice(0, pot - sum(shares))) shares[nth]++;
  return shares;
}

/** By player key: cents won less cents staked, over these games. Only those who played pay in. */
export function balancesOf(contest: Contest, boards: Leaderboard[]): Map<string, number> {
  const balances = new Map<string, number>();
  for (const board of boards.filter(({ game, winners }) => game.stake && winners.length > 0)) {
    const { cents } = board.game.stake!;
    const sides = sidesBy(contest, board).filter(({ lead }) => lead.rank !== null);
    const claims = sides.flatMap((side) => {
      const players = side.players.filter(({ rank }) => rank !== null);
      return players.map(({ playerKey }) => ({
        playerKey,
        claim: claimOf(side, sides, board) / players.length,
      }));
    });
    if (claims.every(({ claim }) => claim === 0)) continue;
    const shares = split(
      cents * claims.length,
      claims.map(({ claim }) => claim),
    );
    claims.forEach(({ playerKey }, nth) =>
      balances.set(playerKey, (balances.get(playerKey) ?? 0) + shares[nth] - cents),
    );
  }
  return balances;
}

/** Few payments that settle the balances: equal debts and winnings are paired, and otherwise the largest. */
export function paymentsFor(balances: ReadonlyMap<string, number>): Payment[] {
  const open = [...balances].map(([key, cents]) => ({ key, cents }));
  const payments: Payment[] = [];
  while (open.some(({ cents }) => cents > 0)) {
    open.sort((a, b) => a.cents - b.cents);
    const byAmount = new Map(open.map((each) => [each.cents, each]));
    const debtor = open.find(({ cents }) => cents < 0 && byAmount.has(-cents)) ?? open[0];
    const creditor = byAmount.get(-debtor.cents) ?? open[open.length - 1];
    const cents = Math.min(-debtor.cents, creditor.cents);
    debtor.cents += cents;
    creditor.cents -= cents;
    payments.push({ fromKey: debtor.key, toKey: creditor.key, cents });
  }
  return payments;
}
