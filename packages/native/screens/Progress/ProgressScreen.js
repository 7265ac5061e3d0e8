import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useStreak } from '../../hooks/useStreak';
import { useTranslator } from '../../hooks/useTranslator';
import { useLessonResults } from '../../stores/lessonResults';
import { useSessions } from '../../stores/sessions';
import { LatestRounds } from './LatestRounds';
import { MeasureCard, MEASURES } from './MeasureCard';
import { StreakCard } from './StreakCard';

const History = () => {
  const t = useTranslator();
  const navigation = useNavigation();
  const streak = useStreak();
  const { sessions } = useSessions();
  const { results } = useLessonResults();
  const openTrainer = () =>
    navigation.navigate('TrainTab', {
      screen: 'Trainer',
      initial: false,
      pop: true,
    });

  return (
    <>
      {streak.best > 0 && <StreakCard {...streak} />}
      {sessions.length + results.length > 0 ? (
        MEASURES.map((measure) => (
          <MeasureCard
            key={measure}
            measure={measure}
            sessions={sessions}
            results={results}
          />
        ))
      ) : (
        <EmptyState
          icon={ChartLine}
          title={t('progress.empty.title')}
          text={t('progress.empty.text')}
          action={{ label: t('progress.empty.action'), onPress: openTrainer }}
        />
      )}
      {sessions.length > 0 && <LatestRounds sessions={sessions} />}
    </>
  );
};

export const ProgressScreen = () => {
  const t = useTranslator();
  return (
    <Screen isTab hasNoControls title={t('common.tabs.ProgressTab')}>
      <History />
    </Screen>
  );
};
