import { describeError } from '@unocho/core/problems';
import { LEAST_TAPS } from '@unocho/core/training';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { roomForText } from '../../config/largeText';
import { useTranslator } from '../../hooks/useTranslator';
import { useProfile } from '../../stores/profile';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { Column, Row } from '../Layout';
import { Note } from '../Note';
import { Screen } from '../Screen';
import { BigScore } from './BigScore';
import { CalibrationNotice } from './CalibrationOffer';
import { TapPlot } from './TapPlot';
import { describeOffset, listCounts } from './words';

const styles = StyleSheet.create({
  figures: { alignItems: 'stretch' },
  figure: { ...roomForText(84), paddingHorizontal: 4, paddingVertical: 12 },
});

const sentenceOf = (t, { code, count, played, mode }) =>
  t(`trainer.verdicts.${code}`, {
    count,
    played: played && listCounts(t, played),
    wanted: mode && t(`trainer.subjects.${mode}`),
  });

const Figure = ({ value, unit }) => (
  <Card
    accessible
    role="group"
    aria-label={`${value} ${unit}`}
    gap={0}
    style={styles.figure}>
    <AppText variant="title" isCentred>
      {value}
    </AppText>
    <Note isCentred>{unit}</Note>
  </Card>
);

const Scored = ({ result, score, tip, children }) => {
  const t = useTranslator();
  const latencyMs = useProfile((profile) => profile.latencyMs);
  const [scoredWithMs] = useState(latencyMs);
  const [offset, offsetUnit] = describeOffset(t, result.meanOffsetMs);
  return (
    <>
      <BigScore score={score} sentence={sentenceOf(t, result.verdict)} />
      {children}
      {result.suspectsLatency && latencyMs === scoredWithMs && (
        <CalibrationNotice
          kind="warning"
          text={t('trainer.calibration.suspected')}
        />
      )}
      <Row wraps gap={8} style={styles.figures}>
        <Figure value={offset} unit={offsetUnit} />
        <Figure
          value={Math.round(result.steadinessMs)}
          unit={t('trainer.result.spread')}
        />
        <Figure
          value={t('common.percent', {
            percent: Math.round(result.beatAccuracyPct),
          })}
          unit={t('trainer.result.accuracy')}
        />
      </Row>
      <TapPlot marks={result.marks} targets={result.targets} />
      {tip}
    </>
  );
};

const Incomplete = ({ result: { status, taps, problem }, children }) => {
  const t = useTranslator();
  const reason = problem
    ? describeError(t, problem)
    : t(`trainer.incomplete.${status}`, { count: taps, least: LEAST_TAPS });
  return (
    <>
      <Column role="status" style={{ flexGrow: 1 }}>
        <EmptyState
          icon={CircleDashed}
          title={t('trainer.incomplete.title')}
          text={`${reason} ${t('trainer.incomplete.unsaved')}`}
        />
      </Column>
      {children}
    </>
  );
};

/**
 * A whole screen for what a `Round` ended with. `score` replaces the formula's,
 * the children follow the teacher's sentence, and `tip` follows the plot.
 */
export const RoundResult = ({ title, footer, result, score, ...rest }) => {
  const Outcome = result.status === 'complete' ? Scored : Incomplete;
  return (
    <Screen title={title} footer={footer}>
      <Outcome result={result} score={score ?? result.score} {...rest} />
    </Screen>
  );
};
