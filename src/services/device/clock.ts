let known: boolean | undefined;

/** A browser tells only what is usual for its language. Asking loads its locale data, so it is asked once. */
export const uses24HourClock = (): boolean =>
  (known ??= !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12);
