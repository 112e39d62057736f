import type { StoreApi } from 'zustand/vanilla';
import type { Notice, PushService } from '@/services/device/push';
import { type MatchState, SIGNED_OUT_TIMELINE, type WidgetEntry } from '@/services/device/widgetContent';
import type { SessionState } from '@/services/session/Sessions';
import type { LocalState } from '@/services/store/LocalStore';
import { matchState } from './matchState';
import { REMINDERS_KEY, remindersFor } from './reminders';
import { widgetTimeline } from './widgetTimeline';

/** What the phone can show while the app is shut. One that it lacks is left out. */
export interface Outlets {
  push: PushService;
  showWidget?: (timeline: WidgetEntry[]) => Promise<void>;
  showMatch?: (match: MatchState | null) => Promise<void>;
}

/** Long enough for a run of taps to paint first. */
const DELAY_MS = 1500;

/** Passes content on in order, and only when it differs from the last that was shown. */
function feed<Content>(show?: (content: Content) => Promise<void>): (content: Content) => Promise<void> {
  let shown: string | undefined;
  let turn = Promise.resolve();
  return (content) =>
    (turn = turn.then(async () => {
      const json = JSON.stringify(content);
      if (json === shown) return;
      shown = undefined;
      try {
        await show?.(content);
        shown = json;
      } catch (error) {
        // The user may have switched it off. Scoring goes on, and the next refresh tries again.
        console.warn(error);
      }
    }));
}

const planOf = ({ view, deviceValues }: LocalState): unknown[] => [
  view.rounds,
  view.groups,
  view.profile,
  deviceValues[REMINDERS_KEY],
];

/** Keeps the reminders, the widget and the live activity in step with the signed-in user's local data. */
export class WidgetUpdater {
  private readonly notices: (notices: Notice[] | null) => Promise<void>;
  private readonly widget: (timeline: WidgetEntry[]) => Promise<void>;
  private readonly match: (match: MatchState | null) => Promise<void>;
  private timer?: ReturnType<typeof setTimeout>;
  private unfollow?: () => void;
  private planned: unknown[] = [];

  constructor(
    private readonly sessions: StoreApi<SessionState>,
    { push, showWidget, showMatch }: Outlets,
  ) {
    this.widget = feed(showWidget);
    this.match = feed(showMatch);
    this.notices = feed(async (notices) => {
      await push.cancelScheduled();
      if (notices) await Promise.all(notices.map((notice) => push.schedule(notice)));
      else await push.dismissShown();
    });
    sessions.subscribe((state) => this.follow(state));
    this.follow(sessions.getState());
  }

  /** For when the app comes or goes: time has passed, or is about to with no timer running. */
  refresh(): Promise<unknown> {
    this.planned = [];
    return this.update();
  }

  private follow(state: SessionState): void {
    this.unfollow?.();
    this.planned = [];
    if (state.phase === 'signedOut') void this.update();
    if (state.phase !== 'signedIn') return;
    const later = (): void => void (this.timer ??= setTimeout(() => void this.update(), DELAY_MS));
    this.unfollow = state.session.store.state.subscribe(later);
    later();
  }

  private async update(): Promise<unknown> {
    clearTimeout(this.timer);
    this.timer = undefined;
    const state = this.sessions.getState();
    if (state.phase === 'signedOut') {
      return Promise.all([this.notices(null), this.widget(SIGNED_OUT_TIMELINE), this.match(null)]);
    }
    if (state.phase !== 'signedIn') return;

    const { store } = state.session;
    const local = store.state.getState();
    // The phone fires these by its own clock.
    const now = store.device.now();
    const match = this.match(matchState(local.view, now));
    // A score changes none of the rest, and the season race of a long history is not free.
    const plan = planOf(local);
    if (plan.every((part, i) => part === this.planned[i])) return match;
    this.planned = plan;
    return Promise.all([
      match,
      this.notices(local.deviceValues[REMINDERS_KEY] ? remindersFor(local.view, now) : []),
      this.widget(widgetTimeline(local.view, now, local.trimmed)),
    ]);
  }
}
