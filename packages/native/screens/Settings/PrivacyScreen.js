import { STRINGS } from '@unocho/translations';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/Badge';
import { Card, HeroCard } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { useLocale } from '../../hooks/useTranslator';

export const PrivacyScreen = () => {
  const { title, summary, topics } = STRINGS[useLocale()].settings.privacy;
  return (
    <Screen hasNoControls title={title}>
      <HeroCard>
        <IconBadge icon={ShieldCheck} tone="onColor" tint="button" size={52} />
        <AppText variant="heading" tone="onColor">
          {summary}
        </AppText>
      </HeroCard>
      {Object.values(topics).map((topic) => (
        <Card key={topic.title}>
          <Column gap={4}>
            <AppText role="heading" aria-level={2} variant="strong">
              {topic.title}
            </AppText>
            <AppText tone="note">{topic.text}</AppText>
          </Column>
        </Card>
      ))}
    </Screen>
  );
};
