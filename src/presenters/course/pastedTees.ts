import { LIMITS } from '@/contract/limits';
import { renumbered } from '@/golf/courseRules';
import { foldText } from '@/golf/names';
import type { PastedCard } from '@/golf/paste';
import type { Rating } from '@/golf/types';
import { listed } from '@/golf/words';
import { cellsOf } from './cardDraft';
import { ratingDraftOf, type TeeDraft } from './teeDraft';

type PastedTee = PastedCard['tees'][number];

function ratingOver(holes: number, { whole, front, back }: PastedTee): Rating | undefined {
  if (holes === 9) return front ?? back ?? whole;
  if (whole || !front || !back) return whole ?? front ?? back;
  return {
    rating: Math.round((front.rating + back.rating) * 10) / 10,
    slope: Math.round((front.slope + back.slope) / 2),
  };
}

/** Women's rows go to the tees rated for women, or else to the red ones, or else to tees of their own. */
function withWomens({ tees, women }: PastedCard): PastedTee[] {
  if (!women || tees.some(({ isWomens }) => isWomens)) return tees;
  const marked = tees.map((tee) => ({ ...tee, isWomens: /^red$/i.test(tee.name) }));
  return marked.some(({ isWomens }) => isWomens) ? marked : [...tees, { name: '', isWomens: true }];
}

function draftsIn(card: PastedCard, holes: number): Omit<TeeDraft, 'id'>[] {
  const { women } = card;
  const tees = withWomens(card);
  const cells = women && {
    par: cellsOf(women.par),
    strokeIndex: cellsOf(renumbered(women.strokeIndex) ?? women.strokeIndex),
  };
  return tees.map((tee) => {
    const isShared = tee.isWomens && tees.some((other) => other !== tee && other.name === tee.name);
    const unnamed = tee.isWomens ? 'Women’s' : 'Men’s';
    return {
      name: tee.name ? `${tee.name}${isShared ? ' (women)' : ''}` : unnamed,
      ...ratingDraftOf(ratingOver(holes, tee)),
      ...(tee.front && { front: ratingDraftOf(tee.front) }),
      ...(tee.back && { back: ratingDraftOf(tee.back) }),
      ...(tee.isWomens && cells && { hasOwnCard: true, card: cells }),
      isUnrated: false,
    };
  });
}

/** The form's tees with those of a pasted card, and a sentence on what was filled in. Tees that someone typed stay. */
export function withPastedTees(
  before: TeeDraft[],
  card: PastedCard,
  holes: number,
  newId: () => string,
): { tees: TeeDraft[]; note: string | null } {
  const pasted = draftsIn(card, holes);
  if (pasted.length === 0) return { tees: before, note: null };
  const namesake = <Named extends { name: string }>(tees: Named[], { name }: { name: string }) =>
    tees.find((tee) => foldText(tee.name) === foldText(name));

  const typed = before.filter(
    (tee) => !tee.isPasted && (tee.rating || tee.slope || tee.isUnrated || card.tees.length === 0),
  );
  const kept = typed.map((tee) => {
    const match = namesake(pasted, tee);
    return match?.rating ? { ...tee, ...match } : tee;
  });
  const added = pasted
    .filter((tee) => !namesake(typed, tee))
    .map((tee) => ({ ...tee, id: newId(), isPasted: true }));
  const names = (tees: typeof pasted): string => listed(tees.map(({ name }) => name));
  const womens = pasted.filter(({ hasOwnCard }) => hasOwnCard);
  return {
    tees: [...kept, ...added].slice(0, LIMITS.teesPerCourse),
    note: `Tees filled in below: ${names(pasted)}.${womens.length > 0 ? ` The women’s rows went to ${names(womens)}.` : ''}`,
  };
}
