import { tempoCurve } from '@unocho/core/marking';
import { formatTime, songLengthMs } from '@unocho/core/songs';
import { View } from 'react-native';
import Svg, { Polyline, Rect } from 'react-native-svg';
import { Row } from '../../components/Layout';
import { Note } from '../../components/Note';
import { SectionBands } from '../../components/song/SectionBands';
import { TOUCH } from '../../config/theme';
import { useSecond } from '../../hooks/useSecond';
import { useTheme } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';
import { SeekableSpan } from './SeekableSpan';
import { describeTempo } from './TempoChips';

const POINTS = 48;
const HEIGHT = TOUCH;
const BANDS_HEIGHT = 16;
const INSET = 5;
// So that a steady band draws a flat line, and not its rounding errors.
const LEAST_RANGE_BPM = 8;
const PLAYHEAD = { top: 6, bottom: 6, opacity: 0.6 };

const TempoLine = ({ beatMap, lengthMs, doubts }) => {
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
      {doubts.map(({ kind, startMs, endMs }) => (
        <Rect
          key={kind + startMs}
          x={xOf(startMs) - 0.5}
          width={xOf(endMs - startMs) + 1}
          y={2 * INSET}
          height={HEIGHT - 4 * INSET}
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
};

/** The whole song to seek in: its `sections` if it is given any, or else its tempo. */
export const WholeSong = ({ sections = [], ...parts }) => {
  const t = useTranslator();
  const { song, playback, marking } = parts;
  const { beatMap, doubts } = marking;
  const ms = useSecond(playback.player.heardAt, playback.isPlaying);
  const lengthMs = songLengthMs({ ...song, beatMap });
  return (
    <View style={{ marginBottom: -8 }}>
      {song.source !== 'link' && (
        <Row justify="space-between" style={{ marginBottom: -4 }}>
          <Note>{formatTime(ms)}</Note>
          <Note>{describeTempo(t, marking)}</Note>
        </Row>
      )}
      <SeekableSpan
        {...parts}
        label={t(sections.length ? 'count.place' : 'marker.check.tempo')}
        span={{ toMs: lengthMs }}
        playheadStyle={PLAYHEAD}>
        {sections.length ? (
          <SectionBands
            song={{ ...song, beatMap, sections }}
            lengthMs={lengthMs}
            height={BANDS_HEIGHT}
            style={{ marginVertical: (HEIGHT - BANDS_HEIGHT) / 2 }}
          />
        ) : (
          <TempoLine beatMap={beatMap} lengthMs={lengthMs} doubts={doubts} />
        )}
      </SeekableSpan>
    </View>
  );
};
