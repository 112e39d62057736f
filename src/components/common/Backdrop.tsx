import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { columnWidth, space, useAppTheme } from '@/theme';
import { shieldSpot } from './DoubleTapShield';

export interface BackdropProps {
  align: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

export interface LayerProps extends BackdropProps {
  label: string;
}

/** Dims what lies beneath its children, and closes at a tap outside them. */
export function Backdrop({ align, onClose, children }: BackdropProps): ReactElement {
  const { colors } = useAppTheme();
  const { top } = useSafeAreaInsets();
  return (
    <>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.column, { justifyContent: align, paddingTop: top + space.xl }]}
      >
        {children}
      </KeyboardAvoidingView>
      {/* Last, so that the keyboard's focus starts on the content. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={({ nativeEvent }) => {
          // In a browser, a press by key has none.
          if (nativeEvent) shieldSpot(nativeEvent);
          onClose();
        }}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: columnWidth,
    alignSelf: 'center',
    zIndex: 1,
    pointerEvents: 'box-none',
  },
});
