import { timeOfEight } from '@unocho/core/beats';
import {
  drawnSpan,
  loudestBarOf,
  marksIn,
  strideOf,
} from '@unocho/core/timeline';
import { barsBetween } from '@unocho/core/waveform';
import { Text, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Waveform } from '../../../components/song/Waveform';
import { FONTS } from '../../../config/theme';
import { themedStyles, useTheme } from '../../../hooks/useTheme';
import { boxOf, percentOf, RULER_HEIGHT } from './layout';

const LABEL_PX = 40;
const LANE_GAP = 6;

const useStyles = themedStyles(({ colors }) => ({
  ruler: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  line: {
    position: 'absolute',
    top: RULER_HEIGHT - 2,
    bottom: 0,
    width: 1,
    backgroundColor: colors.line,
  },
  label: {
    position: 'absolute',
    top: 11 - RULER_HEIGHT,
    width: LABEL_PX,
    marginLeft: -LABEL_PX / 2,
    textAlign: 'center',
    fontFamily: FONTS.regular,
    fontSize: 13,
    color: colors.note,
  },
  wave: { position: 'absolute', top: RULER_HEIGHT },
}));

const Mark = ({ eight, left }) => {
  const styles = useStyles();
  return (
    <View style={[styles.line, { left }]}>
      <Text allowFontScaling={false} style={styles.label}>
        {eight}
      </Text>
    </View>
  );
};

const Wave = ({ peaks, loudest, startMs, endMs, bars, height }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const heights = barsBetween(peaks, startMs, endMs, bars).map((bar) =>
    Math.min(1, bar / loudest),
  );
  return (
    <View style={[styles.wave, boxOf({ startMs, endMs })]}>
      <Waveform bars={heights} color={colors.faint} height={height} />
    </View>
  );
};

/** The eights' numbers and the waveform, drawn only around the view. */
export const Ruler = ({ viewport, beatMap, eights, peaks, waveHeight }) => {
  const styles = useStyles();
  const loudest = peaks && loudestBarOf(peaks);
  const span = useStore(viewport.copy, useShallow(drawnSpan));
  const stride = useStore(viewport.copy, (view) => strideOf(view, LABEL_PX));
  return (
    <View aria-hidden style={styles.ruler}>
      {marksIn(beatMap, span, stride, eights).map((eight) => {
        const left = percentOf(timeOfEight(beatMap, eight));
        return <Mark key={eight} eight={eight} left={left} />;
      })}
      {peaks && (
        <Wave
          peaks={peaks}
          loudest={loudest}
          height={waveHeight - LANE_GAP}
          {...span}
        />
      )}
    </View>
  );
};
