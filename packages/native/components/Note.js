import { AppText } from './AppText';

/** Small grey text. */
export const Note = (props) => (
  <AppText variant="note" tone="note" {...props} />
);
