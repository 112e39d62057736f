import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';
import type { SyncLoop } from './SyncLoop';

/** Tells the loop when the network comes and goes, and when the app is put away. */
export function followDevice(loop: SyncLoop): () => void {
  // On Android, `isConnected` is also false on a kind of network that the library has no name for.
  const onNetwork = ({ type }: NetworkState): void => loop.setConnected(type !== NetworkStateType.NONE);
  const onAppState = (state: AppStateStatus): void => loop.setForeground(state !== 'background');
  void getNetworkStateAsync().then(onNetwork);
  // Android starts the app unseen to redraw its widget.
  onAppState(AppState.currentState);
  const network = addNetworkStateListener(onNetwork);
  const appState = AppState.addEventListener('change', onAppState);
  return () => {
    network.remove();
    appState.remove();
  };
}
