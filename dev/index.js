import { createCatalogueClient } from '@unocho/catalogue/client';
import { App } from '@unocho/native/App';
import { provideServices } from '@unocho/native/services';
import { registerRootComponent } from 'expo';
import { askForStatus, PaymentSheet } from './billing/PaymentSheet';
import { standInBilling } from './billing/standInBilling';
import { previewLink } from './watch/previewLink';
import { recordingWatch } from './watch/recordingWatch';
import { WatchPreview } from './watch/WatchPreview';

provideServices({
  catalogue: createCatalogueClient({
    url: process.env.EXPO_PUBLIC_CATALOGUE_URL ?? '/catalogue',
  }),
  billing: standInBilling(askForStatus),
  watch: recordingWatch(previewLink),
});

const AppWithStandIns = () => (
  <>
    <App />
    <PaymentSheet />
  </>
);

registerRootComponent(
  location.pathname === '/watch' ? WatchPreview : AppWithStandIns,
);
