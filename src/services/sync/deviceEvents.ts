import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { SyncLoop } from './SyncLoop';

/** Tells the loop when the network comes and goes, and when the app is put away. */
export function followDevice(loop: SyncLoop): () => void {
  const onNetwork = ({ isConnected }: NetworkState): void => loop.setConnected(isConnected !== false);
  void getNetworkStateAsync().then(onNetwork);
  const network = addNetworkStateListener(onNetwork);
  const appState = AppState.addEventListener('change', (state) => loop.setForeground(state !== 'background'));
  return () => {
    network.remove();
    appState.remove();
  };
}
