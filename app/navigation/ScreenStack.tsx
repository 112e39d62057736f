import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { useEffect, useMemo, useRef, type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CrashGuard, LayerHost } from '@/components/common';
import type { Routes } from '@/contract/screens';
import { useAppTheme } from '@/theme';
import { AwaitCode } from './AwaitCode';
import { AwaitHistory } from './AwaitHistory';
import { createStack } from './createStack';
import { isLink, loadScreensAhead } from './screenCode';

type Name = keyof Routes;

interface Props {
  names: Name[];
  /** Where the stack starts, and where a screen that fails leads. */
  home: Name;
  /** Undefined while a browser has still to fetch the screen's code. */
  screenFor: (name: Name) => ComponentType | undefined;
  /** A screen that is not drawn yet. */
  waiting?: Name | false;
}

const Stack = createStack<Routes>();

/** The tabs of a round replace one another, so they do not slide in, and a swipe there turns the hole. */
const roundTabs: Name[] = ['Score', 'Card', 'Leaderboard', 'ScoringLink'];

export function useNavigationTheme(): Theme {
  const { dark, colors } = useAppTheme();
  return useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.background } };
  }, [dark, colors]);
}

/** Gives the function to call as each screen shows. A link that is still opening must not wait for other screens. */
function useLoadingAhead(): (shown: Name) => void {
  const stop = useRef<() => void>(undefined);
  useEffect(() => () => stop.current?.(), []);
  return (shown) => {
    if (!isLink(shown)) stop.current ??= loadScreensAhead();
  };
}

export function ScreenStack({ names, home, screenFor, waiting }: Props): ReactElement {
  const onShown = useLoadingAhead();
  return (
    <Stack.Navigator
      initialRouteName={home}
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={{ headerShown: false, cardStyle: styles.card }}
      screenListeners={({ route }) => ({ focus: () => onShown(route.name) })}
      screenLayout={({ children, navigation, route }) => (
        <CrashGuard onGoHome={() => navigation.reset({ routes: [{ name: home }] })}>
          <LayerHost>
            <AwaitCode hasCode={() => route.name === waiting || !!screenFor(route.name)}>
              <AwaitHistory route={route}>{route.name === waiting ? null : children}</AwaitHistory>
            </AwaitCode>
          </LayerHost>
        </CrashGuard>
      )}
    >
      {names.map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={() => screenFor(name)!}
          options={roundTabs.includes(name) ? { animation: 'none', gestureEnabled: false } : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
