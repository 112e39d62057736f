import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useHasOpenLayer } from './openLayers';

function PortalHost({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Portal.Host>
      <View collapsable={false} aria-hidden={useHasOpenLayer()} style={styles.screen}>
        {children}
      </View>
    </Portal.Host>
  );
}

/** Goes round each screen. A phone draws its layers here, where the screen's session and navigation are at hand. */
export const LayerHost = Platform.OS === 'web' ? Fragment : PortalHost;

const styles = StyleSheet.create({ screen: { flex: 1 } });
