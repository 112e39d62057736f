import { useLayoutEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSteadyCallback } from '@/hooks/useSteadyCallback';
import { Backdrop, type LayerProps } from './Backdrop';
import { useIsCovered } from './openLayers';

/**
 * Holds a sheet or dialog above the screen. It is a plain view: iOS can freeze when a native Modal opens over
 * another, or while one is closing.
 */
export function Layer({ label, ...backdrop }: LayerProps): ReactElement {
  const isCovered = useIsCovered();
  const close = useSteadyCallback(backdrop.onClose);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    // Android asks the newest listener first, which is the top layer's.
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, [close]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-label={label}
        aria-modal={!isCovered}
        aria-hidden={isCovered}
        collapsable={false}
        onAccessibilityEscape={close}
        style={styles.fill}
      >
        <Backdrop {...backdrop} />
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
