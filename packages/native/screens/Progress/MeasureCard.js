import { runsOf } from '@unocho/core/progress';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { useTranslator } from '../../hooks/useTranslator';
import { nameDay } from './dates';
import { AXIS_WIDTH, LineChart } from './LineChart';

const TONES = {
  timing: 'accent',
  beatOne: 'warning',
  claveEar: 'good',
  silence: 'info',
};

export const MEASURES = Object.keys(TONES);

const styles = StyleSheet.create({
  latest: { fontSize: 21, flexShrink: 0 },
  axis: { marginLeft: AXIS_WIDTH },
  tick: { fontSize: 12, lineHeight: 16 },
});

export const MeasureCard = ({ measure, sessions, results }) => {
  const t = useTranslator();
  const title = t(`progress.measures.${measure}.title`);
  const runs = runsOf({ sessions, results }, measure);
  const entries = runs.flat();
  const values = entries.map(({ value }) =>
    measure === 'timing' ? value : t('common.percent', { percent: value }),
  );
  const dayOf = ({ atMs }) => nameDay(t, atMs);
  const ticks =
    entries.length > 1
      ? [
          dayOf(entries[0]),
          t('progress.sessions', { sessions: entries.length }),
          dayOf(entries.at(-1)),
        ]
      : entries.map(dayOf);
  const source = t(`progress.measures.${measure}.source`);
  const captions = values.length ? ticks : [source];

  return (
    <Card role="group" aria-label={title} gap={4}>
      <Row justify="space-between">
        <AppText role="heading" aria-level={2} variant="strong">
          {title}
        </AppText>
        <AppText
          variant="title"
          tone={values.length ? 'text' : 'note'}
          style={styles.latest}>
          {values.at(-1) ?? '–'}
        </AppText>
      </Row>
      <View
        accessible
        role="img"
        aria-label={
          values.length
            ? t('progress.chart', { values: values.join(', ') })
            : source
        }>
        <LineChart runs={runs} tone={TONES[measure]} />
        <Row
          justify={captions.length > 1 ? 'space-between' : 'center'}
          style={styles.axis}>
          {captions.map((caption, index) => (
            <AppText key={index} tone="note" isCentred style={styles.tick}>
              {caption}
            </AppText>
          ))}
        </Row>
      </View>
    </Card>
  );
};
