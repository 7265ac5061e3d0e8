import { NO_BILLING } from './Billing';
import { NO_CATALOGUE } from './CatalogueClient';
import { NO_WATCH } from './WatchLink';

export const services = {};

/** An entry file calls this before the app starts. */
export const provideServices = ({
  billing = NO_BILLING,
  catalogue = NO_CATALOGUE,
  watch = NO_WATCH,
}) => Object.assign(services, { billing, catalogue, watch });

provideServices({});
