import { tempoCurve } from '@unocho/core/marking';
import { songLengthMs } from '@unocho/core/songs';
import { memo } from 'react';
import Svg, { Polyline, Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GroupTitle } from '../../components/Group';
import { Row } from '../../components/Layout';
import { useTheme } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';
import { Stretch } from './Stretch';

const POINTS = 48;
const HEIGHT = 48;
const INSET = 5;
// So that a steady band draws a flat line, and not its rounding errors.
const LEAST_RANGE_BPM = 8;
const PLAYHEAD = { opacity: 0.3 };

const TempoLine = memo(({ beatMap, lengthMs, unsure = [] }) => {
  const { colors } = useTheme();
  const curve = tempoCurve(beatMap, lengthMs, POINTS);
  const [least, most] = [Math.min(...curve), Math.max(...curve)];
  const scale = (HEIGHT - 2 * INSET) / Math.max(most - least, LEAST_RANGE_BPM);
  const yOf = (bpm) => HEIGHT / 2 - (bpm - (least + most) / 2) * scale;
  const xOf = (ms) => (ms / lengthMs) * POINTS;
  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${POINTS} ${HEIGHT}`}
      preserveAspectRatio="none">
      {unsure.map(({ fromMs, toMs }) => (
        <Rect
          key={fromMs}
          x={xOf(fromMs) - 0.5}
          width={xOf(toMs - fromMs) + 1}
          height={HEIGHT}
          fill={colors.warningTint}
        />
      ))}
      <Polyline
        points={curve.map((bpm, at) => `${at + 0.5},${yOf(bpm)}`).join(' ')}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
        vectorEffect="non-scaling-stroke"
      />
    </Svg>
  );
});

export const TempoCard = ({ children, ...parts }) => {
  const t = useTranslator();
  const { beatMap, bpm, follower } = parts.marking;
  const lengthMs = songLengthMs({ ...parts.song, beatMap });
  return (
    <Card gap={2} style={{ paddingVertical: 10 }}>
      <Row justify="space-between">
        <GroupTitle>{t('marker.check.tempo')}</GroupTitle>
        <AppText variant="note" tone="note" style={{ flexShrink: 0 }}>
          {t('common.bpm', { bpm: bpm.toFixed(1) })}
        </AppText>
      </Row>
      <Stretch
        {...parts}
        label={t('marker.check.tempo')}
        span={{ toMs: lengthMs }}
        playheadStyle={PLAYHEAD}>
        <TempoLine
          beatMap={beatMap}
          lengthMs={lengthMs}
          unsure={follower.followed?.unsure}
        />
      </Stretch>
      {children}
    </Card>
  );
};
