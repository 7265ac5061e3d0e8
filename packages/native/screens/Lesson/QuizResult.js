import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { GroupTitle } from '../../components/Group';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { tightLine } from '../../config/theme';
import { useTranslator } from '../../hooks/useTranslator';

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'center' },
  score: tightLine(92, 98),
});

export const QuizResult = ({
  result: { right, total },
  score,
  children,
  ...screen
}) => {
  const t = useTranslator();
  return (
    <Screen {...screen}>
      <Column gap={20} style={styles.centre}>
        <Column accessible role="status" gap={0}>
          <GroupTitle isCentred>{t('trainer.result.score')}</GroupTitle>
          <AppText
            variant="display"
            tone="accent"
            isCentred
            style={styles.score}>
            {score}
          </AppText>
          <AppText variant="heading" isCentred>
            {t('learn.quiz.tally', { right, total })}
          </AppText>
        </Column>
        {children}
      </Column>
    </Screen>
  );
};
