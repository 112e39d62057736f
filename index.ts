import { registerRootComponent } from 'expo';
import { App } from './app/App';
import { keepAppOffline } from './app/keepAppOffline';

registerRootComponent(App);
keepAppOffline();
