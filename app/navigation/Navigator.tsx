import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { LinkResume, ReminderWatch } from '@/components/phone';
import { screens, type Routes } from '@/contract/screens';
import { useResume } from '@/hooks/useResume';
import { linking } from './linking';
import { LinkNavigator } from './LinkNavigator';
import { isLink, screenNamed } from './screenCode';
import { ScreenStack, useNavigationTheme } from './ScreenStack';

type Name = keyof Routes;

const screenFor = (name: Name) => (isLink(name) ? (LinkNavigator as ComponentType) : screenNamed(name));

function isOpen(name: Name, signedIn: boolean): boolean {
  return name === 'Join' || name === 'ResetPassword' || isLink(name) || (name === 'SignIn') !== signedIn;
}

/** A link that needs an account opens once the user has signed in. */
export function Navigator({ signedIn }: { signedIn: boolean }): ReactElement {
  const container = useNavigationContainerRef<Routes>();
  const { homeWaits, ...resume } = useResume(container);
  return (
    <NavigationContainer
      ref={container}
      {...resume}
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
    >
      <ScreenStack
        names={(Object.keys(screens) as Name[]).filter((name) => isOpen(name, signedIn))}
        home={signedIn ? 'Home' : 'SignIn'}
        screenFor={screenFor}
        waiting={homeWaits && 'Home'}
      />
      <LinkResume />
      {signedIn && <ReminderWatch />}
    </NavigationContainer>
  );
}
