import { guideById } from '@unocho/core/learning';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { DeadEnd } from '../../components/learning/DeadEnd';
import { LockedScreen } from '../../components/LockedScreen';
import { ProblemNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useLocks } from '../../hooks/useLocks';
import { useTheme } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';
import { useArticle } from './useArticle';

const Body = ({ guide }) => {
  const t = useTranslator();
  const { colors } = useTheme();
  const { Article, markdown, problem, retry } = useArticle(guide.id);
  if (Article) return <Article markdown={markdown} examples={guide.examples} />;
  return problem ? (
    <ProblemNotice error={problem} onRetry={retry} />
  ) : (
    <ActivityIndicator
      aria-label={t('learn.guides.opening')}
      color={colors.accent}
    />
  );
};

export const GuideScreen = ({ route }) => {
  const t = useTranslator();
  const isLocked = useLocks();
  const guide = guideById(route.params.guideId);
  if (!guide) return <DeadEnd />;
  const title = t(`learn.guides.list.${guide.id}.title`);
  if (isLocked(guide)) return <LockedScreen title={title} />;
  return (
    <Screen title={title}>
      <Column gap={4}>
        <AppText variant="capitals" tone="note">
          {t(`learn.guides.topics.${guide.topic}`)}
        </AppText>
        <AppText variant="title">
          {t(`learn.guides.list.${guide.id}.note`)}
        </AppText>
      </Column>
      <Body key={guide.id} guide={guide} />
    </Screen>
  );
};
