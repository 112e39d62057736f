import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useHasOpenLayer } from './openLayers';

/** Goes round each screen. A phone draws its layers here, where the screen's session and navigation are at hand. */
export function LayerHost({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Portal.Host>
      <View collapsable={false} aria-hidden={useHasOpenLayer()} style={styles.screen}>
        {children}
      </View>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
