import { useStore } from 'zustand';
import { sessions } from '@/services/session';
import type { ServerChoice } from '@/services/session/Servers';

export const useServers = (): ServerChoice => useStore(sessions.servers.state);
