import { FOURSOME_SIZE } from '@/golf/types';
import type { Place } from '@/presenters/setup/foursomes';
import { space, touchSize } from '@/theme';

/** Every foursome has one height, so that the place under a finger is known without measuring a long list. */
export const board = {
  margin: space.lg,
  padding: 12,
  title: touchSize,
  tile: touchSize,
  gap: 6,
  between: 10,
};

export const cardHeight = board.title + 2 * board.tile + board.gap + board.padding;
export const rowHeight = cardHeight + board.between;

/** A player is picked up by pulling their grip this far, or by holding the rest of their tile. */
export const lifting = { gripWidth: touchSize, pull: 4, holdMs: 220 };

const EDGE = 70;
const TOP_SPEED = 1.4;

/** `y` runs from the top of the first foursome. */
export interface Point {
  x: number;
  y: number;
}

/** The list as last measured. */
export interface Frame {
  width: number;
  height: number;
  headerHeight: number;
  contentHeight: number;
  offset: number;
}

/** A run of foursomes, counted from 0. It may reach past either end of the draw. */
export interface Span {
  first: number;
  last: number;
}

/** The foursomes that are in sight, or within `margin` of it. */
export function foursomesIn({ offset, height, headerHeight }: Frame, margin: number): Span {
  const top = offset - headerHeight;
  return {
    first: Math.floor((top - margin) / rowHeight),
    last: Math.floor((top + height + margin) / rowHeight),
  };
}

export const tileWidth = (width: number): number => (width - board.gap) / 2 - board.margin - board.padding;

export const cornerOf = ({ foursome, position }: Place, width: number): Point => ({
  x: board.margin + board.padding + (position % 2) * (tileWidth(width) + board.gap),
  y: foursome * rowHeight + board.title + Math.floor(position / 2) * (board.tile + board.gap),
});

/** Past the last foursome lies a new one. A foursome's title stands for its free place, if it has one. */
export function placeAt({ x, y }: Point, width: number, sizes: readonly number[]): Place | undefined {
  if (y < 0) return undefined;
  const foursome = Math.floor(y / rowHeight);
  if (foursome >= sizes.length) return foursome === sizes.length ? { foursome, position: 0 } : undefined;
  const size = sizes[foursome];
  const belowTitle = y - foursome * rowHeight - board.title;
  if (belowTitle < 0 && size < FOURSOME_SIZE) return { foursome, position: size };
  const position = (belowTitle > board.tile + board.gap / 2 ? 2 : 0) + (x > width / 2 ? 1 : 0);
  return { foursome, position: Math.min(position, size) };
}

/** Pixels a millisecond, rising as the finger nears the top (negative) or the bottom of the list. */
export function edgeSpeed(y: number, height: number): number {
  const depth = y < EDGE ? y - EDGE : Math.max(0, y - (height - EDGE));
  return Math.sign(depth) * Math.min(1, Math.abs(depth) / EDGE) ** 2 * TOP_SPEED;
}
