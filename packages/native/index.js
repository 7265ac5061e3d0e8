import { createCatalogueClient } from '@unocho/catalogue/client';
import { openWatchLink } from '@unocho/watch';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { provideServices } from './services';

const url = process.env.EXPO_PUBLIC_CATALOGUE_URL;

provideServices({
  catalogue: url ? createCatalogueClient({ url }) : undefined,
  watch: process.env.EXPO_PUBLIC_WATCH === '1' ? openWatchLink() : undefined,
});

registerRootComponent(App);
