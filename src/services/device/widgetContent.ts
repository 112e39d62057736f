/** Holds no null, which iOS cannot store for a widget. */
export interface WidgetContent {
  heading: string;
  title: string;
  details: string[];
  season: string;
  leaders: { player: string; points: string }[];
  /** The screen that a tap opens. */
  path: string;
}

export interface WidgetEntry {
  /** When it takes over from the entry before. The first has none: it shows at once. */
  from?: number;
  content: WidgetContent;
}

export interface MatchState {
  title: string;
  /** From the user's side: "2 UP", "14 points" or "3 skins". */
  status: string;
  detail: string;
  /** The screen that a tap opens. */
  path: string;
}

export const BLANK_WIDGET = { details: [], season: '', leaders: [], path: '/' };

export const SIGNED_OUT_TIMELINE: WidgetEntry[] = [
  { content: { ...BLANK_WIDGET, heading: 'Golf Tracker', title: 'Sign in to see your next round' } },
];

export function contentAt(timeline: WidgetEntry[], now: number): WidgetContent {
  return timeline.filter(({ from = now }) => from <= now).at(-1)!.content;
}
