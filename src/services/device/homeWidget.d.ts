import type { WidgetEntry } from './widgetContent';

// The code is in the .ios and .android twins.

/** Tells the phone how to draw the widget. Called as the app loads, since Android may load it for that alone. */
export function registerWidget(): void;

export function showWidget(timeline: WidgetEntry[]): Promise<void>;
