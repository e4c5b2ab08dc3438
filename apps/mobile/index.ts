import './lib/device/no-eval';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { keepAppOnDevice } from './lib/device/offline-start';

registerRootComponent(App);
keepAppOnDevice();
