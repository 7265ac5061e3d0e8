import { nearestEight, timeOfEight } from '@unocho/core/beats';
import { centreOn, timeAtX } from '@unocho/core/timeline';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { Playhead } from '../../../components/song/Playhead';
import { SectionBands } from '../../../components/song/SectionBands';
import { SeekArea } from '../../../components/song/SeekArea';
import { GAP } from '../../../config/theme';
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

// `dragged` is how far along the song a finger is, which takes the view along.
const Frame = ({ viewport: { view, move }, dragged }) => {
  const styles = useStyles();
  useAnimatedReaction(
    () => dragged.get(),
    (share) => share !== null && move(centreOn, share * view.get().endMs),
  );
  const placed = useAnimatedStyle(() => {
    const { width, endMs } = view.get();
    const [from, to] = [0, width].map((x) =>
      Math.round(clamp(timeAtX(view.get(), x) / endMs, 0, 1) * width),
    );
    return { left: from, width: to - from + CARD_EDGES_PX };
  });
  return <Animated.View style={[styles.frame, placed]} />;
};

/** The whole song, with a frame on what the timeline shows. A press goes there. */
export const Overview = ({ beatMap, sections, endMs, playback, viewport }) => {
  const t = useTranslator();
  const styles = useStyles();
  const { heardAt } = playback.player;
  const go = (toMs) => {
    viewport.move(centreOn, toMs);
    playback.seek(toMs);
  };

  return (
    <SeekArea
      label={t('count.place')}
      timeAt={heardAt}
      isPlaying={playback.isPlaying}
      toMs={endMs}
      onSeek={go}
      onStep={(step) =>
        go(timeOfEight(beatMap, nearestEight(beatMap, heardAt()) + step))
      }
      style={styles.overview}>
      {(share, dragged) => (
        <>
          <SectionBands
            song={{ beatMap, sections }}
            lengthMs={endMs}
            height={13}
          />
          <Frame viewport={viewport} dragged={dragged} />
          <Playhead share={share} style={styles.place} />
        </>
      )}
    </SeekArea>
  );
};
