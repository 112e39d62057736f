import { formats } from '@/golf/formats';
import { wolfOnHole } from '@/golf/order';
import { playersOf } from '../players';
import type { Round } from '../records';
import { Refusal } from '../refusal';
import { type EntryItem, pickItemSchema, scoreItemSchema } from '../schemas/entries';
import { parseOrRefuse } from '../schemas/parse';

export interface ItemChecks {
  score: (given: unknown) => EntryItem;
  pick: (given: unknown) => EntryItem;
}

/** Each check gives the item back clean, or refuses it. */
export function itemChecks(round: Round, scorable: Set<string>): ItemChecks {
  const refs = playersOf(round);

  const onCard = <Item extends EntryItem>(item: Item): Item => {
    if (item.hole > round.card.holes)
      throw new Refusal('invalid', `This course has ${round.card.holes} holes.`);
    return item;
  };

  return {
    score(given) {
      const item = onCard(parseOrRefuse(scoreItemSchema, given));
      const ref = refs.find((each) => each.playerKey === item.playerKey || each.profileId === item.playerKey);
      if (!ref) throw new Refusal('invalid', 'That player is not in this round.');
      if (!scorable.has(ref.playerKey))
        throw new Refusal('not_allowed', `${ref.name} is not in your foursome.`);
      return { ...item, playerKey: ref.playerKey };
    },
    pick(given) {
      const item = onCard(parseOrRefuse(pickItemSchema, given));
      if (!formats[round.format].usesPicks) throw new Refusal('invalid', 'This round is not a game of Wolf.');
      const foursome = round.foursomes.find(({ id }) => id === item.foursomeId);
      if (!foursome) throw new Refusal('invalid', 'That foursome is not in this round.');
      const keys = foursome.playerRefs.map((ref) => ref.playerKey);
      if (!keys.every((key) => scorable.has(key)))
        throw new Refusal('not_allowed', 'That is not your foursome.');
      const wolf = wolfOnHole(foursome, item.hole);
      if (
        item.partnerKey !== null &&
        (item.partnerKey === wolf.playerKey || !keys.includes(item.partnerKey))
      ) {
        throw new Refusal(
          'invalid',
          `${wolf.name} is the Wolf, and needs another of the foursome as partner.`,
        );
      }
      return item;
    },
  };
}
