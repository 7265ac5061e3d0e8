import { clamp } from '@unocho/core/numbers';
import { ON_TIME_MS, shownMarks } from '@unocho/core/training';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { PILL } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Row } from '../Layout';
import { Note } from '../Note';
import { TapDot } from './TapDot';
import { describeOffset, TIMING_TONES } from './words';

const REACH_MS = 130;

const placeOf = (offsetMs) =>
  `${clamp(50 + (50 * offsetMs) / REACH_MS, 3, 97)}%`;

const useStyles = themedStyles(({ colors }) => ({
  scale: {
    height: 8,
    marginTop: 20,
    marginBottom: 14,
    borderRadius: PILL,
    backgroundColor: colors.line,
  },
  onTime: {
    position: 'absolute',
    height: '100%',
    left: placeOf(-ON_TIME_MS),
    right: placeOf(-ON_TIME_MS),
    opacity: 0.4,
    backgroundColor: colors.good,
  },
  centre: {
    width: 2,
    height: 32,
    marginTop: -12,
    alignSelf: 'center',
    backgroundColor: colors.note,
  },
}));

const Scale = ({ marks }) => {
  const t = useTranslator();
  const styles = useStyles();
  return (
    <View aria-hidden>
      <View style={styles.scale}>
        <View style={styles.onTime} />
        <View style={styles.centre} />
        {marks.map((mark) => (
          <TapDot
            key={mark.ms}
            timing={mark.timing}
            top="50%"
            left={placeOf(mark.offsetMs)}
            {...(mark === marks.at(-1)
              ? { size: 24 }
              : { size: 12, opacity: 0.6 })}
          />
        ))}
      </View>
      <Row justify="space-between">
        {['early', 'late'].map((side) => (
          <Note key={side}>{t(`trainer.sides.${side}`)}</Note>
        ))}
      </Row>
    </View>
  );
};

const readingOf = (t, stage, mark) => {
  if (!mark) {
    return {
      title: t(`trainer.stages.${stage}.title`),
      note: t(`trainer.stages.${stage}.note`),
    };
  }
  return {
    tone: TIMING_TONES[mark.timing],
    title: t(`trainer.timing.${mark.timing}`),
    note: describeOffset(t, mark.offsetMs).join(' '),
  };
};

/** How early or late the last tap was, or else where the round has got to. */
export const LiveMeter = ({ plan, taps, stage }) => {
  const t = useTranslator();
  const marks = shownMarks(plan, useStore(taps).tapsMs, stage);
  const { tone, title, note } = readingOf(t, stage, marks.at(-1));
  // One line each, so that the pad never moves under the thumb.
  return (
    <Card gap={0}>
      <AppText variant="title" tone={tone} isCentred numberOfLines={1}>
        {title}
      </AppText>
      <Note isCentred numberOfLines={1}>
        {note}
      </Note>
      {plan.helps.dot && <Scale marks={marks} />}
    </Card>
  );
};
