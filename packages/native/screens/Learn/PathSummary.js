import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Note } from '../../components/Note';
import { PillButton } from '../../components/PillButton';
import { ProgressBar } from '../../components/ProgressBar';
import { useTranslator } from '../../hooks/useTranslator';

// Rows further down than this are out of sight on a small phone.
const ROWS_IN_SIGHT = 4;

export const PathSummary = ({ dance, steps, next }) => {
  const t = useTranslator();
  const navigation = useNavigation();
  const passed = steps.filter(({ isPassed }) => isPassed).length;
  const total = steps.length;
  return (
    <Card gap={10}>
      <Row justify="space-between">
        <AppText role="heading" aria-level={2} variant="strong">
          {t(`learn.path.titles.${dance}`)}
        </AppText>
        <Note>{t('learn.path.passed', { passed, total })}</Note>
      </Row>
      <ProgressBar share={passed / total} height={8} />
      {next?.order > ROWS_IN_SIGHT && (
        <PillButton
          isSmall
          kind="tinted"
          label={t('learn.path.goTo', { order: next.order })}
          onPress={() => navigation.navigate('Lesson', { lessonId: next.id })}
        />
      )}
      {!next && <Note>{t('learn.path.finished')}</Note>}
    </Card>
  );
};
