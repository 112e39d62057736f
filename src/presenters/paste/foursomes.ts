import { foldText, inNameOrder } from '@/golf/names';
import type { PastedName } from '@/golf/paste';
import { FOURSOME_SIZE } from '@/golf/types';
import { quoted, someOf } from '@/golf/words';

type Labelled = Pick<PastedName, 'foursome'>;

/** In the order listed, or by label where the list runs by something else, such as surname. */
function byLabel<Player extends Labelled>(players: readonly Player[]): { name: string; players: Player[] }[] {
  const groups = new Map<string, { name: string; players: Player[] }>();
  let isScattered = false;
  let previous = '';
  for (const player of players) {
    if (!player.foursome) continue;
    const label = foldText(player.foursome);
    if (!groups.has(label)) groups.set(label, { name: player.foursome, players: [] });
    else isScattered ||= label !== previous;
    groups.get(label)!.players.push(player);
    previous = label;
  }
  return isScattered ? inNameOrder([...groups.values()]) : [...groups.values()];
}

/** The foursomes that a list gives. Teams of two go out in pairs, and more than four under one label are no foursome. */
export function listedFoursomes<Player extends Labelled>(players: readonly Player[]): Player[][] {
  const groups = byLabel(players).filter((group) => group.players.length <= FOURSOME_SIZE);
  const sides = groups.map((group) => group.players);
  if (!groups.every((group) => /^team [^,]*$/i.test(group.name) && group.players.length <= 2)) return sides;
  return sides.flatMap((side, nth) => (nth % 2 === 0 ? [[...side, ...(sides[nth + 1] ?? [])]] : []));
}

export function crowdedWording(players: readonly Labelled[]): string | undefined {
  const labels = byLabel(players).flatMap((group) =>
    group.players.length > FOURSOME_SIZE ? quoted(group.name) : [],
  );
  if (labels.length === 0) return undefined;
  return `More than ${FOURSOME_SIZE} players are under ${someOf(labels, 3)}, so the app draws their foursomes.`;
}
