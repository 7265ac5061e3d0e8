import { weekEnding } from '@unocho/core/progress';
import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Note } from '../../components/Note';
import { PILL } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { useTranslator } from '../../hooks/useTranslator';
import { nameWeekday } from './dates';

const useStyles = themedStyles(({ colors }) => ({
  day: {
    width: 28,
    height: 28,
    borderRadius: PILL,
    borderWidth: 1,
    borderColor: colors.line,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { borderColor: colors.accent },
  practised: { borderColor: colors.button, backgroundColor: colors.button },
}));

const Week = ({ days }) => {
  const t = useTranslator();
  const styles = useStyles();
  const today = useToday();
  const week = weekEnding(today);
  return (
    <Row
      accessible
      role="img"
      aria-label={t('progress.streak.week', {
        days: week.filter((day) => days.has(day)).length,
      })}
      gap={0}
      justify="space-between">
      {week.map((day) => (
        <Column key={day} gap={2}>
          <View
            style={[
              styles.day,
              day === today && styles.today,
              days.has(day) && styles.practised,
            ]}>
            {days.has(day) && <Icon as={Check} tone="onColor" size={16} />}
          </View>
          <AppText variant="capitals" tone="note" isCentred>
            {nameWeekday(t, day)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
};

export const StreakCard = ({ current, best, days }) => {
  const t = useTranslator();
  return (
    <Card>
      <Row>
        <Icon as={Flame} tone={current ? 'accent' : 'faint'} size={32} />
        <Column fills accessible gap={0}>
          <AppText variant="heading">
            {t('progress.streak.current', { count: current })}
          </AppText>
          <Note>{t('progress.streak.best', { count: best })}</Note>
        </Column>
      </Row>
      <Week days={days} />
    </Card>
  );
};
