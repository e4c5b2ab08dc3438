import './lib/device/no-eval';
import { registerRootComponent } from 'expo';
import { App } from './App';

registerRootComponent(App);
