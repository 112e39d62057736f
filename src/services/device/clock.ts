const KEY = 'uses24HourClock';
const RECHECK_AFTER_MS = 3000;

let known: boolean | undefined;

function askBrowser(): boolean {
  const answer = !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;
  try {
    localStorage.setItem(KEY, String(answer));
  } catch {
    // With full storage, the next start asks again.
  }
  return answer;
}

function recall(): boolean {
  const stored = localStorage.getItem(KEY);
  if (stored === null) return askBrowser();
  setTimeout(() => (known = askBrowser()), RECHECK_AFTER_MS);
  return stored === 'true';
}

/**
 * A browser tells only what is usual for its language. Asking loads its locale data, which would add a tenth to a start,
 * so a start goes by the last answer.
 */
export const uses24HourClock = (): boolean => (known ??= recall());
