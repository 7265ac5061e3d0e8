import { openWatchLink } from '@unocho/watch';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { provideServices } from './services';

provideServices({
  watch: process.env.EXPO_PUBLIC_WATCH === '1' ? openWatchLink() : undefined,
});

registerRootComponent(App);
