import { registerRootComponent } from 'expo';
import { App } from './app/App';
import { keepAppOffline } from './app/keepAppOffline';
import { startPhoneFeatures } from './app/phoneFeatures';

registerRootComponent(App);
keepAppOffline();
startPhoneFeatures();
