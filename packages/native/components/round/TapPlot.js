import { ON_TIME_MS } from '@unocho/core/training';
import { View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';
import { Card } from '../Card';
import { GroupTitle } from '../Group';
import { Column, Row } from '../Layout';
import { Note } from '../Note';
import { TapDot } from './TapDot';
import { nameCount, TIMING_TONES } from './words';

const HEIGHT = 160;
const LEAST_REACH_MS = 100;
const MOST_LABELS = 12;
const LABEL_WIDTH = 28;

const useStyles = themedStyles(({ colors }) => ({
  figure: { alignItems: 'flex-start', paddingBottom: 24 },
  sides: { height: HEIGHT, justifyContent: 'space-between' },
  plot: { height: HEIGHT, alignItems: 'stretch' },
  column: { flex: 1, minWidth: 0 },
  muted: { backgroundColor: colors.line, opacity: 0.55 },
  across: { position: 'absolute', left: 0, right: 0 },
  onTime: { borderRadius: 6, backgroundColor: colors.goodTint },
  centre: { top: '50%', height: 1, backgroundColor: colors.good },
  label: {
    position: 'absolute',
    top: HEIGHT + 6,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
  },
}));

const Label = (props) => <Note maxFontSizeMultiplier={1.2} {...props} />;

const barOf = (target) => target && Math.floor((target.count - 1) / 4);

/** Each tap above or below the line of its target, with muted bars shaded. */
export const TapPlot = ({ marks, targets }) => {
  const t = useTranslator();
  const styles = useStyles();
  const isCrowded = targets.length > MOST_LABELS;
  const reachMs = Math.max(
    LEAST_REACH_MS,
    ...marks.map(({ offsetMs }) => 1.15 * Math.abs(offsetMs)),
  );
  const topOf = (offsetMs) => `${50 - (50 * offsetMs) / reachMs}%`;
  const leftOf = (target) =>
    `${(100 * (targets.indexOf(target) + 0.5)) / targets.length}%`;
  const labelled = targets.filter(
    (target, index) =>
      !isCrowded || barOf(target) !== barOf(targets[index - 1]),
  );
  const tally = Object.keys(TIMING_TONES).map((timing) => [
    timing,
    marks.filter((mark) => mark.timing === timing).length,
  ]);
  const onTime = { top: topOf(ON_TIME_MS), bottom: topOf(ON_TIME_MS) };

  return (
    <Card gap={8}>
      <Row justify="space-between">
        <GroupTitle>{t('trainer.result.eachTap')}</GroupTitle>
        {targets.some(({ isMuted }) => isMuted) && (
          <Label>{t('trainer.result.shaded')}</Label>
        )}
      </Row>
      <Row
        accessible
        role="img"
        aria-label={t('trainer.result.plot', Object.fromEntries(tally))}
        gap={6}
        style={styles.figure}>
        <Column style={styles.sides}>
          <Label>{t('trainer.sides.late')}</Label>
          <Label>{t('trainer.sides.early')}</Label>
        </Column>
        <Row fills gap={0} style={styles.plot}>
          {targets.map(({ beat, isMuted }) => (
            <View key={beat} style={[styles.column, isMuted && styles.muted]} />
          ))}
          <View style={[styles.across, styles.onTime, onTime]} />
          <View style={[styles.across, styles.centre]} />
          {marks.map(({ ms, timing, target, offsetMs }) => (
            <TapDot
              key={ms}
              timing={timing}
              size={isCrowded ? 8 : 14}
              left={leftOf(target)}
              top={topOf(offsetMs)}
            />
          ))}
          {labelled.map((target) => (
            <Label
              key={target.beat}
              isCentred
              style={[styles.label, { left: leftOf(target) }]}>
              {nameCount(t, target.count)}
            </Label>
          ))}
        </Row>
      </Row>
    </Card>
  );
};
