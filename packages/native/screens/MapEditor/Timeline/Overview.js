import { nearestEight, timeOfEight } from '@unocho/core/beats';
import { clamp } from '@unocho/core/numbers';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Playhead } from '../../../components/song/Playhead';
import { SectionBands } from '../../../components/song/SectionBands';
import { SeekArea } from '../../../components/song/SeekArea';
import { GAP } from '../../../config/theme';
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

/** The whole song, with a frame on what the timeline shows. A press goes there. */
export const Overview = ({ beatMap, sections, endMs, playback, viewport }) => {
  const t = useTranslator();
  const styles = useStyles();
  const { heardAt } = playback.player;
  const map = useMemo(() => ({ beatMap, sections }), [beatMap, sections]);
  const go = useSteadyHandler((toMs) => {
    viewport.centreOn(toMs);
    playback.seek(toMs);
  });

  return (
    <SeekArea
      label={t('count.place')}
      timeAt={heardAt}
      isPlaying={playback.isPlaying}
      toMs={endMs}
      onDrag={(ms) => ms !== null && viewport.centreOn(ms)}
      onSeek={go}
      onStep={(step) =>
        go(timeOfEight(beatMap, nearestEight(beatMap, heardAt()) + step))
      }
      style={styles.overview}>
      {(share) => (
        <>
          <SectionBands song={map} lengthMs={endMs} height={13} />
          <Frame viewport={viewport} />
          <Playhead share={share} style={styles.place} />
        </>
      )}
    </SeekArea>
  );
};
