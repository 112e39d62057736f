import { cardsNeeded, type IndexCard, indexCardOf, indexOfCards } from '@/golf/league/groupIndex';
import { oncePer } from '@/golf/maps';
import { countingRounds } from './groupRounds';
import { personKey } from './players';
import type { Group, PlayerRef, Round } from './records';

export interface GroupCard extends IndexCard {
  round: Round;
}

const cardIn = oncePer((round: Round) =>
  oncePer((ref: PlayerRef): GroupCard | undefined => {
    const card = indexCardOf(round, ref);
    return card && { ...card, round };
  }),
);

/** By person, latest first: the cards that bear on their index. Empty where the group keeps no handicaps. */
export function groupCards(group: Group, rounds: readonly Round[]): Map<string, GroupCard[]> {
  if (!group.handicaps) return new Map();
  const needed = cardsNeeded(group.handicaps);
  const cards = new Map(group.players.map(({ playerKey }): [string, GroupCard[]] => [playerKey, []]));
  let missing = needed * cards.size;
  for (const round of countingRounds(group, rounds).reverse()) {
    if (missing === 0) break;
    for (const { playerRefs } of round.foursomes) {
      for (const ref of playerRefs) {
        const own = cards.get(personKey(ref));
        const card = own && own.length < needed && cardIn(round)(ref);
        if (!card) continue;
        own.push(card);
        missing--;
      }
    }
  }
  return cards;
}

/** Several screens ask, and a form asks again at every change. Records are replaced, never altered. */
const known = new WeakMap<Group, { played: Round[]; indexes: Map<string, number> }>();

/** By person: the index that an admin has fixed or, failing that, their cards give. For anyone else, the listed one stands. */
export function groupIndexes(group: Group | undefined, rounds: readonly Round[]): Map<string, number> {
  if (!group?.handicaps) return new Map();
  const played = rounds.filter(({ groupId, result }) => groupId === group.id && result);
  const last = known.get(group);
  if (last?.played.length === played.length && last.played.every((round, nth) => round === played[nth]))
    return last.indexes;

  const [rules, cards] = [group.handicaps, groupCards(group, played)];
  const indexes = new Map<string, number>(
    group.players.flatMap(({ playerKey, fixedIndex }) => {
      const index = fixedIndex ?? indexOfCards(cards.get(playerKey)!, rules);
      return index === undefined ? [] : [[playerKey, index]];
    }),
  );
  known.set(group, { played, indexes });
  return indexes;
}
