import { Column } from '../../components/Layout';
import { BigScore } from '../../components/round/BigScore';
import { Screen } from '../../components/Screen';
import { useTranslator } from '../../hooks/useTranslator';

const CENTRED = { flexGrow: 1, justifyContent: 'center' };

export const QuizResult = ({ result, score, children, ...screen }) => {
  const t = useTranslator();
  return (
    <Screen {...screen}>
      <Column gap={20} style={CENTRED}>
        <BigScore score={score} sentence={t('learn.quiz.tally', result)} />
        {children}
      </Column>
    </Screen>
  );
};
