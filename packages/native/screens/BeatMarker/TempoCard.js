import { eightAtTime, timeOfEight } from '@unocho/core/beats';
import { tempoCurve } from '@unocho/core/marking';
import { formatTime, songLengthMs } from '@unocho/core/songs';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import Svg, { Polyline, Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { GroupTitle } from '../../components/Group';
import { Icon } from '../../components/Icon';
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

const ListenRow = ({ icon, tone, text, onPress }) => {
  const t = useTranslator();
  return (
    <Row gap={10}>
      <Icon as={icon} tone={tone} size={18} />
      <AppText variant="note" style={{ flex: 1 }}>
        {text}
      </AppText>
      <Chip
        label={t('marker.check.listen')}
        spokenLabel={`${t('marker.check.listen')}: ${text}`}
        onPress={onPress}
      />
    </Row>
  );
};

/** The tempo through the song, and the places that are worth a listen. */
export const TempoCard = ({ isEndHeard, onCheckEnd, ...parts }) => {
  const t = useTranslator();
  const { song, player, marking } = parts;
  const { beatMap, bpm } = marking;
  const unsure = marking.follower.followed?.unsure;
  const lengthMs = songLengthMs({ ...song, beatMap });
  const listen = (ms) => {
    player.track.seek(timeOfEight(beatMap, eightAtTime(beatMap, ms) - 1));
    player.track.play();
  };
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
        <TempoLine beatMap={beatMap} lengthMs={lengthMs} unsure={unsure} />
      </Stretch>
      {unsure?.map(({ fromMs, reason }) => (
        <ListenRow
          key={fromMs}
          icon={TriangleAlert}
          tone="warning"
          text={t(`marker.unsure.${reason}`, { time: formatTime(fromMs) })}
          onPress={() => listen(fromMs)}
        />
      ))}
      {marking.follower.peaks && (
        <ListenRow
          icon={isEndHeard ? CircleCheck : Flag}
          tone={isEndHeard ? 'good' : 'accent'}
          text={t(isEndHeard ? 'marker.slip.holds' : 'marker.slip.end')}
          onPress={onCheckEnd}
        />
      )}
    </Card>
  );
};
