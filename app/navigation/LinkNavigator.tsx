import { NavigationContainer, NavigationIndependentTree } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Dimensions } from 'react-native';
import { LinkGate } from '@/components/links/LinkGate';
import type { Routes, ScreenProps } from '@/hooks/routes';
import { useHeldLink, useSession } from '@/hooks/session';
import { linkLanding } from '@/presenters/links/landing';
import { screenNamed } from './screenCode';
import { ScreenStack, useNavigationTheme } from './ScreenStack';

/** All that a link opens. They are an account's screens, but for two. */
const SCREENS = {
  Home: 'LinkHome',
  Round: 'LinkRound',
  Score: 'Score',
  Card: 'Card',
  Leaderboard: 'Leaderboard',
  Clubhouse: 'Clubhouse',
  Recap: 'Recap',
  Trip: 'Trip',
  Sync: 'Sync',
} as const;

const screenFor = (name: keyof Routes) => screenNamed(SCREENS[name as keyof typeof SCREENS]);

function LinkScreens(): ReactElement {
  const { store } = useSession();
  const link = useHeldLink()!;
  const [routes] = useState(() => [linkLanding(link, store.view, Dimensions.get('window'))]);
  return (
    <NavigationIndependentTree>
      <NavigationContainer
        initialState={{ routes }}
        theme={useNavigationTheme()}
        documentTitle={{ enabled: false }}
      >
        <ScreenStack names={Object.keys(SCREENS) as (keyof Routes)[]} home="Home" screenFor={screenFor} />
      </NavigationContainer>
    </NavigationIndependentTree>
  );
}

/** A link has a stack of its own, so the address stays the link's, to reload or pass on, whichever screen shows. */
export function LinkNavigator({ route }: ScreenProps<'ScoringLink' | 'WatchLink'>): ReactElement {
  return (
    <LinkGate {...route.params}>
      <LinkScreens />
    </LinkGate>
  );
}
