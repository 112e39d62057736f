import { mdiChevronRight, mdiClose, mdiPause, mdiPlay } from '@mdi/js';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { lettering, useBoardSizes } from '@/components/clubhouse/boardSizes';
import { BoardTable } from '@/components/clubhouse/BoardTable';
import { Box, IconButton, Text } from '@/components/common';
import { usePageTitle } from '@/components/common/Page';
import { RoundGate } from '@/components/round/RoundGate';
import { type ScreenProps, useAppNavigation } from '@/hooks/routes';
import { useDataAge } from '@/hooks/useDataAge';
import { useWholeWindow } from '@/hooks/useWholeWindow';
import { clubhousePages, standingText } from '@/presenters/links/clubhouse';
import type { RoundData } from '@/presenters/roundData';
import { space, useAppTheme } from '@/theme';

const PAGE_MS = 10_000;

function useTurningPages(count: number, isPaused: boolean): [page: number, turn: () => void] {
  const [wanted, setWanted] = useState(0);
  const page = wanted < count ? wanted : 0;
  const next = (page + 1) % count;
  useEffect(() => {
    const timer = isPaused ? undefined : setTimeout(() => setWanted(next), PAGE_MS);
    return () => clearTimeout(timer);
  }, [next, isPaused]);
  return [page, () => setWanted(next)];
}

function Board({ data }: { data: RoundData }): ReactElement {
  const { id, name } = data.round;
  const navigation = useAppNavigation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const sizes = useBoardSizes();
  const { em } = sizes;
  const { age, offline } = useDataAge();
  const pages = useMemo(() => clubhousePages(data), [data]);
  const [isPaused, setIsPaused] = useState(false);
  const [page, turn] = useTurningPages(pages.length, isPaused);
  useWholeWindow();
  usePageTitle(name);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const close = (): void =>
    navigation.canGoBack() ? navigation.goBack() : navigation.replace('Leaderboard', { id });
  const bar = [styles.bar, { paddingHorizontal: sizes.gutter }];
  const ink = offline ? 'onPending' : 'onSurfaceVariant';
  return (
    <Box style={[styles.grow, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Box role="banner" style={[bar, { height: sizes.top, backgroundColor: colors.feature }]}>
        <Text {...lettering(em * 1.3, styles.grow)} role="heading" aria-level={1} color="onFeature">
          {name}
        </Text>
        <Text {...lettering(em * 0.8)} color="onFeatureVariant">
          {standingText(data)}
        </Text>
        <IconButton icon={mdiClose} color="onFeature" label="Close the board" onPress={close} />
      </Box>
      <BoardTable table={pages[page]} sizes={sizes} />
      <Box
        role="contentinfo"
        style={[bar, { height: sizes.bottom }, offline && { backgroundColor: colors.pending }]}
      >
        <Text {...lettering(em * 0.6, styles.grow)} numberOfLines={2} color={ink}>
          {offline ? `Reconnecting.${age ? ` Updated ${age}.` : ''}` : pages[page].footnote}
        </Text>
        {pages.length > 1 && (
          <>
            <Text {...lettering(em * 0.6)} color={ink}>
              {`Page ${page + 1} of ${pages.length}`}
            </Text>
            <IconButton
              icon={isPaused ? mdiPlay : mdiPause}
              color={ink}
              label={isPaused ? 'Turn the pages' : 'Stay on this page'}
              onPress={() => setIsPaused(!isPaused)}
            />
            <IconButton icon={mdiChevronRight} color={ink} label="Next page" onPress={turn} />
          </>
        )}
      </Box>
    </Box>
  );
}

export function ClubhouseScreen({ route }: ScreenProps<'Clubhouse'>): ReactElement {
  return <RoundGate id={route.params.id}>{(data) => <Board data={data} />}</RoundGate>;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
