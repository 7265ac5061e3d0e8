import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';

export const Tally = ({ title, figure, unit }) => (
  <Card fills accessible gap={0}>
    <AppText variant="capitals" tone="note">
      {title}
    </AppText>
    <AppText variant="title">
      {figure}{' '}
      <AppText variant="label" tone="note">
        {unit}
      </AppText>
    </AppText>
  </Card>
);
