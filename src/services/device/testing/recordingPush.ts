/** A PushService that records what it is given, in place of showing it. */
export function recordingPush() {
  const handlers = new Set<(roundId: string) => void>();
  const push = {
    allowed: true,
    scheduled: [],
    shown: [],
    register: async () => push.allowed,
    async schedule(notice) {
      push.scheduled = [...push.scheduled.filter(({ id }) => id !== notice.id), notice];
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async cancelScheduled() {
      push.scheduled = [];
    },
    async dismissShown() {
      push.shown = [];
    },
    tap: (roundId) => handlers.forEach((handler) => handler(roundId)),
  };
  return push;
}
