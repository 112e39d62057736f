/* eslint-disable @typescript-eslint/no-require-imports -- this file decides when code is run */
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { screens, type Routes } from '@/contract/screens';
import type { ScreenProps } from '@/hooks/routes';

/** A link has a navigator in place of a screen. */
type Name = Exclude<keyof Routes, 'ScoringLink' | 'WatchLink'>;
type First = typeof import('./firstScreens');
type Later = typeof import('./laterScreens');
/** Fails to compile when a route has no screen, or one that takes other parameters. */
type Complete<Screens extends { [Each in Name]: ComponentType<ScreenProps<Each>> }> = Screens;

// Reading a name from either list runs that screen's code, so neither is ever spread or copied.
const first: Partial<Complete<First & Later>> = require('./firstScreens');

export const useLaterScreens = create<{ later?: typeof first; failed?: boolean }>(() => ({
  later: Platform.OS === 'web' ? undefined : require('./laterScreens'),
}));

export const isLink = (name: keyof Routes): name is Exclude<keyof Routes, Name> =>
  name === 'ScoringLink' || name === 'WatchLink';

export const screenNamed = (name: keyof typeof first): ComponentType | undefined =>
  (first[name] ?? useLaterScreens.getState().later?.[name]) as ComponentType;

export async function fetchLaterScreens(): Promise<void> {
  if (useLaterScreens.getState().later) return;
  useLaterScreens.setState({ failed: false });
  try {
    useLaterScreens.setState({ later: await import('./laterScreens') });
  } catch {
    useLaterScreens.setState({ failed: true });
  }
}

const FIRST_PAINT_MS = 100;
/** Long enough for the first sync to finish. */
const START_UP_MS = 400;
const BETWEEN_SCREENS_MS = 30;

/** Fetches and runs each screen's code ahead of use, one at a time so that no tap waits. Returns how to stop. */
export function loadScreensAhead(): () => void {
  let steps: [waitMs: number, load: () => unknown][] = [
    // The likeliest first tap is on the round in play.
    [FIRST_PAINT_MS, () => screenNamed('Score')],
    [0, fetchLaterScreens],
    [START_UP_MS, () => require('@/contract/commands')],
    [BETWEEN_SCREENS_MS, () => Object.values(require('@/components/common'))],
  ];
  for (const name of Object.keys(screens)) steps.push([BETWEEN_SCREENS_MS, () => screenNamed(name as Name)]);

  let timer: ReturnType<typeof setTimeout>;
  function planNext(): void {
    const [waitMs, load] = steps.shift() ?? [];
    if (load) timer = setTimeout(() => void Promise.resolve(load()).then(planNext), waitMs);
  }
  planNext();
  return () => {
    steps = [];
    clearTimeout(timer);
  };
}
