import { eightAtTime, timeOfEight } from '@unocho/core/beats';
import { range } from '@unocho/core/numbers';
import { barsBetween, PEAKS_PER_SECOND } from '@unocho/core/waveform';
import { memo, useMemo } from 'react';
import { Text, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Waveform } from '../../../components/song/Waveform';
import { FONTS } from '../../../config/theme';
import { themedStyles, useTheme } from '../../../hooks/useTheme';
import { RULER_HEIGHT } from './sizes';
import { msOf, pxOf } from './viewport';

const TILE_PX = 128;
const BARS_PER_TILE = 32;
const LABEL_PX = 40;
const LANE_GAP = 6;
const USUAL_BAR_MS = 400;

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

const Mark = memo(({ eight, left }) => {
  const styles = useStyles();
  return (
    <View style={[styles.line, { left }]}>
      <Text allowFontScaling={false} style={styles.label}>
        {eight}
      </Text>
    </View>
  );
});

const Wave = ({ firstTile, tiles, peaks, loudest, height, ...scale }) => {
  const left = firstTile * TILE_PX;
  const width = tiles * TILE_PX;
  const styles = useStyles();
  const { colors } = useTheme();
  const bars = barsBetween(
    peaks,
    msOf(scale, left),
    msOf(scale, left + width),
    tiles * BARS_PER_TILE,
  ).map((bar) => Math.min(1, bar / loudest));
  return (
    <View style={[styles.wave, { left }]}>
      <Waveform
        bars={bars}
        color={colors.faint}
        width={width}
        height={height}
      />
    </View>
  );
};

// Bars are averages, far below the song's one highest peak.
const loudestBarOf = (peaks) => {
  const lengthMs = (peaks.length / PEAKS_PER_SECOND) * 1000;
  return (
    Math.max(
      ...barsBetween(peaks, 0, lengthMs, Math.ceil(lengthMs / USUAL_BAR_MS)),
    ) || 1
  );
};

const tilesInView = ({
  scrollPx,
  width,
  startMs,
  pxPerMs,
  eightPx,
  eights,
}) => ({
  firstTile: Math.floor(scrollPx / TILE_PX),
  endTile: Math.ceil((scrollPx + width) / TILE_PX),
  // Powers of two, since music comes in twos, fours and eights of eights.
  stride: 2 ** Math.max(0, Math.ceil(Math.log2(LABEL_PX / eightPx))),
  eights,
  startMs,
  pxPerMs,
});

/** The eights' numbers and the waveform, drawn only where they are in view. */
export const Ruler = memo(({ viewport, beatMap, peaks, waveHeight }) => {
  const styles = useStyles();
  const { firstTile, endTile, stride, eights, ...scale } = useStore(
    viewport,
    useShallow(tilesInView),
  );
  const loudest = useMemo(() => peaks && loudestBarOf(peaks), [peaks]);
  const markAt = (tile) =>
    eightAtTime(beatMap, msOf(scale, tile * TILE_PX)) / stride;
  const firstMark = Math.max(0, Math.floor(markAt(firstTile)));
  const lastMark = Math.floor(Math.min(eights / stride, markAt(endTile) + 1));
  return (
    <View aria-hidden style={styles.ruler}>
      {range(lastMark - firstMark + 1).map((index) => {
        const eight = (firstMark + index) * stride;
        const left = pxOf(scale, timeOfEight(beatMap, eight));
        return <Mark key={eight} eight={eight} left={left} />;
      })}
      {peaks && endTile > firstTile && (
        <Wave
          firstTile={firstTile}
          tiles={endTile - firstTile}
          peaks={peaks}
          loudest={loudest}
          height={waveHeight - LANE_GAP}
          {...scale}
        />
      )}
    </View>
  );
});
