export { openWatchLink } from './link';
