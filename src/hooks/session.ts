import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { linkHeldBy, type LinkTarget } from '@/contract/links';
import { sessions } from '@/services/session';
import type { Session, SessionState } from '@/services/session/Sessions';
import type { LocalState } from '@/services/store/LocalStore';
import type { View } from '@/services/store/view';
import type { SyncStatus } from '@/services/sync/SyncLoop';

/** Outlives a sign-out, so that screens on their way out can still draw. */
export const SessionContext = createContext<Session | undefined>(undefined);

/** Goes from a link's screens to the app's own. */
export const LeaveLinkContext = createContext((): void => undefined);

export function useSessionState(): SessionState {
  return useStore(sessions.state);
}

/** The signed-in session, once its first pull is done. For the screens that also open signed out. */
export function useReadySession(): Session | undefined {
  const state = useSessionState();
  const session = state.phase === 'signedIn' ? state.session : undefined;
  const subscribe = useCallback(
    (listener: () => void) => session?.store.state.subscribe(listener) ?? (() => undefined),
    [session],
  );
  return useSyncExternalStore(subscribe, () => session?.store.state.getState().pulled) ? session : undefined;
}

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('This screen needs a signed-in user.');
  return session;
}

/** The link by which this screen was opened, or undefined in an account. */
export function useHeldLink(): LinkTarget | undefined {
  return linkHeldBy(useContext(SessionContext)?.store.view.profile.id ?? '');
}

/** Redraws only when what `select` picks has changed, so it must not build a new object or list. */
export function useLocal<T>(select: (state: LocalState) => T): T {
  return useStore(useSession().store.state, select);
}

export function useView<T>(select: (view: View) => T): T {
  return useLocal(({ view }) => select(view));
}

export function useSyncStatus<T>(select: (status: SyncStatus) => T): T {
  return useStore(useSession().sync.status, select);
}

/** Whether the last try to reach the server failed. */
export const useIsOffline = (): boolean => useSyncStatus(({ problem }) => problem !== null);

/** A small value that stays on this phone for this user. Setting undefined removes it. */
export function useDeviceValue<T>(name: string): [T | undefined, (value: T | undefined) => void] {
  const { store } = useSession();
  const set = useCallback((value: T | undefined) => store.setDeviceValue(name, value), [store, name]);
  return [useLocal(({ deviceValues }) => deviceValues[name] as T | undefined), set];
}
