import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { screens, type Routes } from '@/contract/screens';
import { incomingLinks } from '@/services/links/incomingLinks';

export const linking: LinkingOptions<Routes> = {
  ...incomingLinks,
  // Most starts are at Home, and need not wait for every screen's path to be compiled.
  getStateFromPath: (path, config) =>
    path === '/' ? { routes: [{ name: 'Home', path }] } : getStateFromPath(path, config),
  config: {
    screens,
    // A phone's own back gesture needs Home beneath a linked screen. The web starts faster without it.
    initialRouteName: Platform.OS === 'web' ? undefined : 'Home',
  },
};
