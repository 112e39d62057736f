import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { Routes } from '@/hooks/routes';
import { incomingLinks } from '@/services/invite/incomingLinks';

/** A parameter that is not in the path travels in the query. */
const paths: Record<keyof Routes, string> = {
  SignIn: 'sign-in',
  Home: '',
  Group: 'group/:id',
  NewGroup: 'group/new',
  Invite: 'group/:id/invite',
  Join: 'join/:code',
  NewRound: 'round/new',
  TrackRound: 'round/track',
  Round: 'round/:id',
  EditRound: 'round/:id/edit',
  Score: 'round/:id/score',
  Card: 'round/:id/card',
  Leaderboard: 'round/:id/leaderboard',
  EndRound: 'round/:id/end',
  Recap: 'round/:id/recap',
  Course: 'course/:id',
  NewCourse: 'course/new',
  EditCourse: 'course/:id/edit',
  Stats: 'player/stats',
  Settings: 'account',
  Sync: 'account/sync',
};

export const linking: LinkingOptions<Routes> = {
  ...incomingLinks,
  config: {
    screens: paths,
    // A phone's own back gesture needs Home beneath a linked screen. The web starts faster without it.
    initialRouteName: Platform.OS === 'web' ? undefined : 'Home',
  },
};
