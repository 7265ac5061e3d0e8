import { StyleSheet } from 'react-native';
import { tightLine } from '../../config/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { AppText } from '../AppText';
import { GroupTitle } from '../Group';
import { Column } from '../Layout';

const styles = StyleSheet.create({
  score: tightLine(92, 98),
  sentence: { fontSize: 18, lineHeight: 25 },
});

export const BigScore = ({ score, sentence }) => {
  const t = useTranslator();
  return (
    <Column accessible role="status" gap={0}>
      <GroupTitle isCentred>{t('trainer.result.score')}</GroupTitle>
      <AppText variant="display" tone="accent" isCentred style={styles.score}>
        {score}
      </AppText>
      <AppText isCentred style={styles.sentence}>
        {sentence}
      </AppText>
    </Column>
  );
};
