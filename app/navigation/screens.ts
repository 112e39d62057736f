/* eslint-disable @typescript-eslint/no-require-imports -- a screen's code runs only when it is first opened */
import type { ComponentType } from 'react';
import type { Routes, ScreenProps } from '@/hooks/routes';

export const screens: { [Name in keyof Routes]?: () => ComponentType<ScreenProps<Name>> } = {
  Home: () => require('../home/HomeScreen').HomeScreen,

  // Account
  SignIn: () => require('../account/SignInScreen').SignInScreen,
  Settings: () => require('../account/SettingsScreen').SettingsScreen,

  // Groups
  Invite: () => require('../group/InviteScreen').InviteScreen,
  Join: () => require('../group/JoinScreen').JoinScreen,
  Group: () => require('../group/GroupScreen').GroupScreen,
  NewGroup: () => require('../group/NewGroupScreen').NewGroupScreen,

  // Setting up a round
  NewRound: () => require('../round/NewRoundScreen').NewRoundScreen,
  EditRound: () => require('../round/EditRoundScreen').EditRoundScreen,
  TrackRound: () => require('../round/TrackRoundScreen').TrackRoundScreen,

  // Playing a round
  Score: () => require('../round/ScoreScreen').ScoreScreen,
  Card: () => require('../round/CardScreen').CardScreen,
  Sync: () => require('../account/SyncScreen').SyncScreen,
  Round: () => require('../round/RoundScreen').RoundScreen,

  // Results
  Leaderboard: () => require('../round/LeaderboardScreen').LeaderboardScreen,
  EndRound: () => require('../round/EndRoundScreen').EndRoundScreen,
  Recap: () => require('../round/RecapScreen').RecapScreen,

  // Courses
  Course: () => require('../course/CourseScreen').CourseScreen,
  NewCourse: () => require('../course/NewCourseScreen').NewCourseScreen,
  EditCourse: () => require('../course/EditCourseScreen').EditCourseScreen,

  // Player
  Stats: () => require('../player/StatsScreen').StatsScreen,
};

/** Long enough for the first screen to be drawn and its first sync to finish. */
const START_UP_MS = 500;
const BETWEEN_SCREENS_MS = 30;

/** Runs the validation's and each screen's code ahead of use, one at a time so that no tap waits. Returns how to stop. */
export function loadScreensAhead(): () => void {
  const waiting = [() => require('@/contract/commands'), ...Object.values(screens)];
  let timer = setTimeout(function loadNext() {
    waiting.shift()!();
    if (waiting.length > 0) timer = setTimeout(loadNext, BETWEEN_SCREENS_MS);
  }, START_UP_MS);
  return () => clearTimeout(timer);
}
