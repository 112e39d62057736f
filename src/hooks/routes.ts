import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

type ById = { id: string };

/** Every screen, with what it is opened with. */
export type Routes = {
  SignIn: undefined;
  Home: { tab?: 'rounds' | 'groups' | 'courses' } | undefined;
  Group: ById;
  NewGroup: undefined;
  Invite: ById & { roundId?: string };
  /** `server` is where a shared link came from. */
  Join: { code: string; roundId?: string; server?: string };
  NewRound: { groupId?: string; copyOf?: string } | undefined;
  TrackRound: undefined;
  Round: ById;
  EditRound: ById;
  Score: ById;
  Card: ById;
  Leaderboard: ById;
  EndRound: ById;
  /** `share` is set on the phone that finished the round, and opens the share sheet once. */
  Recap: ById & { share?: true };
  Course: ById;
  NewCourse: { name?: string; from?: 'picker' } | undefined;
  EditCourse: ById;
  Stats: undefined;
  Settings: undefined;
  Sync: undefined;
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

export const useAppNavigation = (): StackNavigationProp<Routes> => useNavigation();
