import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';

/** A page's title, under a bar that shows it as step `index` of `total`. */
export const StepHeading = ({ index, total, caption, title }) => (
  <Column gap={4} aria-live="polite">
    <ProgressBar
      share={(index + 1) / total}
      parts={total}
      style={{ marginBottom: 10 }}
    />
    <AppText variant="capitals" tone="note">
      {caption}
    </AppText>
    <AppText role="heading" aria-level={2} variant="title">
      {title}
    </AppText>
  </Column>
);
