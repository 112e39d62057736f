import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSteadyCallback } from '@/hooks/useSteadyCallback';
import { Backdrop, type LayerProps } from './Backdrop';
import { useHasOpenLayer, useIsCovered } from './openLayers';

/** Goes round each screen. Its layers are drawn here, where the screen's session and navigation are still at hand. */
export function LayerHost({ children }: { children: ReactNode }): ReactElement {
  return (
    <Portal.Host>
      <View collapsable={false} aria-hidden={useHasOpenLayer()} style={styles.fill}>
        {children}
      </View>
    </Portal.Host>
  );
}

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
