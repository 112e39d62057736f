import { mdiArrowLeft } from '@mdi/js';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '@/hooks/routes';
import { confined, space } from '@/theme';
import { Box } from './Box';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** False hides the arrow, and a function replaces going back. */
  back?: boolean | (() => void);
  right?: ReactNode;
}

export const PageHeader = memo(function PageHeader({
  title,
  subtitle,
  back = true,
  right,
}: HeaderProps): ReactElement {
  const navigation = useAppNavigation();
  // A page opened by a link has nothing behind it.
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Home'));
  return (
    <Box style={[styles.header, back !== false && styles.withArrow]}>
      {back && <IconButton icon={mdiArrowLeft} label="Back" onPress={back === true ? goBack : back} />}
      <Box style={styles.titles}>
        <Text
          {...confined}
          variant={back ? 'title' : 'headline'}
          role="heading"
          aria-level={1}
          numberOfLines={1}
          adjustsFontSizeToFit={!back}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text {...confined} variant="detail" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Box>
      {right}
    </Box>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 60,
    paddingHorizontal: space.lg,
  },
  withArrow: { paddingLeft: 6 },
  titles: { flex: 1 },
});
