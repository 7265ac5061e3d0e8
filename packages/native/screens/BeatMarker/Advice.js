import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { Note } from '../../components/Note';

/** A card's bold line, over what it asks of the dancer. */
export const Advice = ({ title, text, fills }) => (
  <Column fills={fills} gap={2} aria-live="polite">
    <AppText role="heading" aria-level={2} variant="strong">
      {title}
    </AppText>
    <Note>{text}</Note>
  </Column>
);
