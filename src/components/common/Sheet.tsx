import { mdiClose } from '@mdi/js';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { confined, radius, space, useAppTheme } from '@/theme';
import { Box } from './Box';
import { Button, type Action } from './Button';
import { IconButton } from './IconButton';
import { Layer } from './Layer';
import { Overlays } from './Overlays';
import { pageContent, scrolling } from './Page';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  visible?: boolean;
  /** Stays above the scrolling content, as a search field should. */
  pinned?: ReactNode;
  /** Stays below the scrolling content. */
  action?: Action;
  /** Takes the full height, so that it does not jump as a list is filtered. */
  tall?: boolean;
  /** False gives a bare body, for a list that scrolls itself. */
  scroll?: boolean;
}

/** A bottom sheet. It steps aside while another screen is on top of its own. */
export function Sheet(props: Props): ReactElement | null {
  const { title, subtitle, onClose, children, visible = true, pinned, action, tall, scroll = true } = props;
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const focused = useIsFocused();
  if (!visible || !focused) return null;
  return (
    <Layer label={title} align="flex-end" onClose={onClose}>
      <Box
        style={[
          styles.sheet,
          tall && styles.tall,
          { backgroundColor: colors.background, paddingBottom: bottom },
          // In the dark, nothing else parts it from the dimmed page.
          { boxShadow: `0 -1px 0 ${colors.outlineVariant}` },
        ]}
      >
        <Box style={styles.header}>
          <Box style={styles.tall}>
            <Text {...confined} variant="title" role="heading" aria-level={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text {...confined} variant="detail">
                {subtitle}
              </Text>
            ) : null}
          </Box>
          <IconButton icon={mdiClose} label="Close" onPress={onClose} />
        </Box>
        {pinned ? <Box style={styles.pinned}>{pinned}</Box> : null}
        {scroll ? (
          <ScrollView {...scrolling} contentContainerStyle={pageContent}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {action && <Button {...action} style={styles.action} />}
      </Box>
      <Overlays />
    </Layer>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  tall: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.lg,
    paddingTop: space.md,
  },
  pinned: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: 6 },
  action: { minHeight: 52, margin: space.lg, marginTop: space.sm },
});
