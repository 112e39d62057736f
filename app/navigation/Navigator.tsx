import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CrashGuard, LayerHost } from '@/components/common';
import { ReminderWatch } from '@/components/phone';
import { screens, type Routes } from '@/contract/screens';
import { useResume } from '@/hooks/useResume';
import { useAppTheme } from '@/theme';
import { AwaitCode } from './AwaitCode';
import { AwaitHistory } from './AwaitHistory';
import { createStack } from './createStack';
import { linking } from './linking';
import { loadScreensAhead, screenNamed } from './screenCode';

type Name = keyof Routes;

const Stack = createStack<Routes>();

/** The tabs of a round replace one another, so they do not slide in, and a swipe there turns the hole. */
const roundTabs: Name[] = ['Score', 'Card', 'Leaderboard'];

function isOpen(name: Name, signedIn: boolean): boolean {
  return name === 'Join' || name === 'ResetPassword' || (name === 'SignIn') !== signedIn;
}

/** A link that needs an account opens once the user has signed in. */
export function Navigator({ signedIn }: { signedIn: boolean }): ReactElement {
  const { dark, colors } = useAppTheme();
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.background } };
  }, [dark, colors]);
  const container = useNavigationContainerRef<Routes>();
  const { homeWaits, ...resume } = useResume(container);
  useEffect(loadScreensAhead, []);
  const first = signedIn ? 'Home' : 'SignIn';
  const names = (Object.keys(screens) as Name[]).filter((name) => isOpen(name, signedIn));

  return (
    <NavigationContainer
      ref={container}
      {...resume}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        initialRouteName={first}
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenOptions={{ headerShown: false, cardStyle: styles.card }}
        screenLayout={({ children, navigation, route }) => (
          <CrashGuard onGoHome={() => navigation.reset({ routes: [{ name: first }] })}>
            <LayerHost>
              <AwaitCode name={route.name}>
                <AwaitHistory route={route}>
                  {homeWaits && route.name === 'Home' ? null : children}
                </AwaitHistory>
              </AwaitCode>
            </LayerHost>
          </CrashGuard>
        )}
      >
        {names.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={() => screenNamed(name)}
            options={roundTabs.includes(name) ? { animation: 'none', gestureEnabled: false } : undefined}
          />
        ))}
      </Stack.Navigator>
      {signedIn && <ReminderWatch />}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
