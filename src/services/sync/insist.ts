import type { AxiosRequestConfig } from 'axios';
import { type Api, Unreachable } from '../api/client';

const SILENCE_MS = { repeat: 3000, giveUp: 45_000 };
/** Of JSON, which gzip makes about a kilobyte a second: the slowest line worth waiting for. */
const CHARACTERS_PER_MS = 6;

interface Watch {
  signal: AbortSignal;
  /** Told once a repeat has gone unanswered too. */
  onSilence: () => void;
}

/**
 * On a weak signal a request that hangs looks like one that is slow. So the first try is left to run, while a
 * repeat, replaced every few seconds, finds a signal that has returned. The first answer is taken.
 */
function insist<Reply>(
  call: (options: AxiosRequestConfig, repeat?: number) => Promise<Reply>,
  { signal, onSilence }: Watch,
  sendingMs = 0,
): Promise<Reply> {
  const tries = new Set<AbortController>();
  let unanswered: AbortController | undefined;
  let repeating: ReturnType<typeof setInterval>;
  let givingUp: ReturnType<typeof setTimeout>;
  let giveUp: () => void;

  function stopTimers(): void {
    clearInterval(repeating);
    clearTimeout(givingUp);
  }

  return new Promise<Reply>((resolve, reject) => {
    giveUp = () => reject(new Unreachable());

    function start(onFailure: (error: unknown) => void): AbortController {
      const abort = new AbortController();
      tries.add(abort);
      const onDownloadProgress = (): void => {
        if (abort.signal.aborted) return;
        if (unanswered === abort) unanswered = undefined;
        awaitSilence();
      };
      call({ signal: abort.signal, timeout: 0, onDownloadProgress }, tries.size - 1 || undefined).then(
        resolve,
        onFailure,
      );
      return abort;
    }

    function repeat(): void {
      if (unanswered) onSilence();
      unanswered?.abort();
      unanswered = start((error) => error instanceof Unreachable || reject(error));
    }

    function awaitSilence(): void {
      stopTimers();
      repeating = setInterval(repeat, Math.max(SILENCE_MS.repeat, sendingMs));
      givingUp = setTimeout(giveUp, SILENCE_MS.giveUp + sendingMs);
    }

    if (signal.aborted) return giveUp();
    signal.addEventListener('abort', giveUp);
    start(reject);
    awaitSilence();
  }).finally(() => {
    stopTimers();
    signal.removeEventListener('abort', giveUp);
    for (const abort of tries) abort.abort();
  });
}

/** Only for calls that are safe to repeat. */
export function insisting(api: Api, watch: Watch): Api {
  return {
    // A browser makes a GET wait for an unanswered one to the same address, so each repeat has its own.
    get: (path, options) =>
      insist(
        (own, repeat) => api.get(path, { ...options, ...own, params: { ...options?.params, repeat } }),
        watch,
      ),
    post: (path, body = {}, options) =>
      insist(
        (own) => api.post(path, body, { ...options, ...own }),
        watch,
        JSON.stringify(body).length / CHARACTERS_PER_MS,
      ),
  };
}
