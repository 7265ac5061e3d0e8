import { guideById } from '@unocho/core/learning';
import { Problem } from '@unocho/core/problems';
import { GUIDE_FILES } from '@unocho/translations/guides';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { DeadEnd } from '../../components/learning/DeadEnd';
import { LockedScreen } from '../../components/LockedScreen';
import { ProblemNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { readAssetBytes } from '../../device/assets';
import { useAction } from '../../hooks/useAction';
import { useLocks } from '../../hooks/useLocks';
import { useTheme } from '../../hooks/useTheme';
import { useLocale, useTranslator } from '../../hooks/useTranslator';
import { Article } from './Article';

const readGuide = async (file) => {
  const bytes = await readAssetBytes(file).catch((cause) => {
    throw new Problem('learn.guides.unreadable', {}, { cause });
  });
  return new TextDecoder().decode(bytes);
};

const Body = ({ file, examples }) => {
  const t = useTranslator();
  const { colors } = useTheme();
  const [markdown, setMarkdown] = useState(null);
  const { run: read, error } = useAction(() =>
    readGuide(file).then(setMarkdown),
  );
  useEffect(() => {
    read();
  }, [read]);
  if (markdown) return <Article markdown={markdown} examples={examples} />;
  return error ? (
    <ProblemNotice error={error} onRetry={read} />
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
  const language = useLocale();
  const guide = guideById(route.params.guideId);
  if (!guide) return <DeadEnd />;
  const title = t(`learn.guides.list.${guide.id}.title`);
  if (isLocked(guide)) return <LockedScreen title={title} />;
  const file = GUIDE_FILES[language][guide.id];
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
      <Body
        key={`${language}/${guide.id}`}
        file={file}
        examples={guide.examples}
      />
    </Screen>
  );
};
