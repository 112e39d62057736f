import { mdiChartLine, mdiHome } from '@mdi/js';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '@/hooks/routes';
import { confined, radius, space, useAppTheme } from '@/theme';
import { Box } from './Box';
import type { Action } from './Button';
import { Hills, hillsHeight } from './Hills';
import { IconButton } from './IconButton';
import { Spinner } from './Spinner';
import { Tap } from './Tap';
import { Text } from './Text';

export type PageAction = Omit<Action, 'icon'>;

export const footerHeight = 84;

function NextStep({ label, busy, disabled, ...rest }: PageAction): ReactElement {
  const { colors } = useAppTheme();
  const ring = disabled ? colors.outlineVariant : colors.fairway;
  return (
    <Box
      style={[
        styles.ring,
        { backgroundColor: colors.surface, borderColor: ring, boxShadow: `0 2px 8px ${colors.shadow}` },
      ]}
    >
      <Tap {...rest} disabled={disabled || busy} aria-busy={busy} style={styles.next}>
        {busy && <Spinner size="small" color="primary" />}
        <Text {...confined} variant="title" color="primary" centred numberOfLines={2} style={styles.label}>
          {label}
        </Text>
      </Tap>
    </Box>
  );
}

const Shortcuts = memo(function Shortcuts() {
  const navigation = useAppNavigation();
  const hasStats = navigation.getState().routeNames.includes('Stats');
  const look = { size: 28, color: 'onNearHill', style: styles.shortcut } as const;
  return (
    <Box role="navigation" style={styles.shortcuts}>
      <IconButton {...look} icon={mdiHome} label="Home" onPress={() => navigation.popTo('Home')} />
      {hasStats && (
        <IconButton
          {...look}
          icon={mdiChartLine}
          label="Stats"
          onPress={() => navigation.navigate('Stats', undefined, { pop: true })}
        />
      )}
    </Box>
  );
});

interface Props {
  action?: PageAction;
  shortcuts: boolean;
}

export const PageFooter = memo(function PageFooter({ action, shortcuts }: Props): ReactElement {
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Box role="contentinfo">
      <Box style={[styles.footer, { height: action ? footerHeight : hillsHeight }]}>
        <Hills />
        {shortcuts && <Shortcuts />}
        {action && <NextStep {...action} />}
      </Box>
      <Box style={{ height: bottom, backgroundColor: colors.nearHill }} />
    </Box>
  );
});

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingTop: space.xs },
  shortcuts: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  shortcut: { width: 60, height: 54 },
  ring: { minWidth: 204, maxWidth: '62%', height: 68, borderWidth: 3, borderRadius: radius.pill },
  next: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
