import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme';
import { Box } from './Box';
import { PageFooter, type PageAction } from './PageFooter';
import { PageHeader, type HeaderProps } from './PageHeader';

interface Props extends HeaderProps {
  children: ReactNode;
  /** Stays under the header while the body scrolls. */
  tabs?: ReactNode;
  /** False gives a bare body, for a list that scrolls itself with `pageContent` as its content style. */
  scroll?: boolean;
  /** The next thing to do: the big button in the footer. */
  action?: PageAction;
  /** False leaves Home and Stats out of the footer. */
  shortcuts?: boolean;
}

export function usePageTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = `${title} · Golf Tracker`;
    }, [title]),
  );
}

export function Page(props: Props): ReactElement {
  const { children, tabs, scroll = true, action, shortcuts = true, ...header } = props;
  const { top } = useSafeAreaInsets();
  usePageTitle(header.title);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: top }]}>
      <Box role="banner">
        <PageHeader {...header} />
        {tabs ? <Box style={styles.tabs}>{tabs}</Box> : null}
      </Box>
      <Box role="main" style={styles.fill}>
        {scroll ? (
          <ScrollView {...scrolling} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </Box>
      <PageFooter action={action} shortcuts={shortcuts} />
    </KeyboardAvoidingView>
  );
}

/** One tap works while the keyboard is up, and a computer's keyboard can scroll content that has no control. */
export const scrolling = {
  keyboardShouldPersistTaps: 'handled',
  tabIndex: Platform.OS === 'web' ? 0 : undefined,
} as const;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tabs: { paddingHorizontal: space.lg, paddingBottom: 6, gap: space.sm },
  content: { flexGrow: 1, gap: 10, paddingHorizontal: space.lg, paddingTop: 6, paddingBottom: space.lg },
});

export const pageContent = styles.content;
