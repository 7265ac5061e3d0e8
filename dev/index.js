import { App } from '@unocho/native/App';
import { registerRootComponent } from 'expo';

registerRootComponent(App);
