import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { columnWidth, space, useAppTheme } from '@/theme';
import { DoubleTapShield, shieldSpot } from './DoubleTapShield';

interface Props {
  label: string;
  align: 'center' | 'flex-end';
  onClose: () => void;
  /** Another layer is open above this one. */
  covered?: boolean;
  children: ReactNode;
}

/** Dims the app and holds a sheet or dialog above it. Escape, Android's back and a tap outside all close it. */
export function Layer({ label, align, onClose, covered, children }: Props): ReactElement {
  const { colors } = useAppTheme();
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onClose}
    >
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
      <DoubleTapShield />
    </Modal>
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
