import { nearestEight, timeOfEight } from '@unocho/core/beats';
import { clamp } from '@unocho/core/numbers';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { PlaceMark } from '../../../components/song/PlaceMark';
import { SectionBands } from '../../../components/song/SectionBands';
import { SeekArea } from '../../../components/song/SeekArea';
import { GAP } from '../../../config/theme';
import { useSecond } from '../../../hooks/useSecond';
import { useSteadyHandler } from '../../../hooks/useSteadyHandler';
import { themedStyles } from '../../../hooks/useTheme';
import { useTranslator } from '../../../hooks/useTranslator';

const useStyles = themedStyles(({ colors }) => ({
  overview: { marginTop: -GAP },
  frame: {
    position: 'absolute',
    height: 24,
    minWidth: 8,
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.note,
  },
  place: { height: 20 },
}));

const CARD_EDGES_PX = 2;

const shareOf = (ms, lengthMs) => clamp(ms / lengthMs, 0, 1);

const Frame = ({ viewport }) => {
  const styles = useStyles();

  // In whole points, so that a long song's frame seldom moves.
  const [from, to] = useStore(
    viewport,
    useShallow(({ width, endMs }) =>
      [0, width].map((x) =>
        Math.round(shareOf(viewport.msAt(x), endMs) * width),
      ),
    ),
  );
  return (
    <View
      style={[styles.frame, { left: from, width: to - from + CARD_EDGES_PX }]}
    />
  );
};

// While it is dragged, the timeline goes along.
const Place = ({ viewport, ms, draggedMs, endMs }) => {
  const styles = useStyles();
  useEffect(() => {
    if (draggedMs !== null) viewport.centreOn(draggedMs);
  }, [viewport, draggedMs]);
  return (
    <PlaceMark
      readShare={() => (draggedMs ?? ms) / endMs}
      style={styles.place}
    />
  );
};

/** The whole song, with a frame on what the timeline shows. A press goes there. */
export const Overview = ({ beatMap, sections, endMs, playback, viewport }) => {
  const t = useTranslator();
  const styles = useStyles();
  const { heardAt } = playback.player;
  const map = useMemo(() => ({ beatMap, sections }), [beatMap, sections]);
  const ms = useSecond(heardAt, playback.isPlaying);
  const go = useSteadyHandler((toMs) => {
    viewport.centreOn(toMs);
    playback.seek(toMs);
  });

  return (
    <SeekArea
      label={t('count.place')}
      ms={ms}
      toMs={endMs}
      onSeek={go}
      onStep={(step) =>
        go(timeOfEight(beatMap, nearestEight(beatMap, heardAt()) + step))
      }
      style={styles.overview}>
      {(draggedMs) => (
        <>
          <SectionBands song={map} lengthMs={endMs} height={13} />
          <Frame viewport={viewport} />
          <Place
            viewport={viewport}
            ms={ms}
            draggedMs={draggedMs}
            endMs={endMs}
          />
        </>
      )}
    </SeekArea>
  );
};
