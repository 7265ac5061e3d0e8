import { useLayoutEffect } from 'react';
import { PixelRatio, View } from 'react-native';
import {
  useAnimatedReaction,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Playhead } from '../../../components/song/Playhead';
import { useAnimatedTime } from '../../../hooks/useAnimatedTime';
import { themedStyles } from '../../../hooks/useTheme';
import { boxOf, pxOf } from './viewport';

// A longer step between two frames is a seek.
const LONGEST_STEP_MS = 250;

const useStyles = themedStyles(({ colors }) => ({
  song: { position: 'absolute', top: 26, bottom: 0, pointerEvents: 'none' },
  line: {
    top: 0,
    bottom: 0,
    width: 3,
    marginLeft: -1,
    backgroundColor: colors.accent,
  },
}));

/**
 * Where the song is. From the middle of the view on, it takes the view along;
 * once the user has scrolled it out of sight, it leaves them there.
 */
export const FollowedPlayhead = ({
  viewport,
  scroller: { view, scrollPx, isPanning, panBy },
  playback: { player, isPlaying, jumpCount },
}) => {
  const styles = useStyles();
  const turnsPages = useReducedMotion();
  const { reveal } = viewport;
  const wholeSong = useStore(
    viewport,
    useShallow((state) => boxOf(state, state)),
  );
  const heardMs = useAnimatedTime(player.heardAt, isPlaying);
  const pixels = PixelRatio.get();
  // In whole pixels, so that most frames have nothing to draw.
  const share = useDerivedValue(() => {
    const { startMs, endMs, pxPerMs } = view.get();
    const perMs = pxPerMs * pixels;
    return (
      Math.round((heardMs.get() - startMs) * perMs) /
      ((endMs - startMs) * perMs)
    );
  });

  useLayoutEffect(() => reveal(player.heardAt()), [reveal, player, jumpCount]);
  useLayoutEffect(() => {
    if (isPlaying) reveal(player.heardAt());
  }, [reveal, player, isPlaying]);

  useAnimatedReaction(
    () => heardMs.get(),
    (ms, beforeMs) => {
      const { width, pxPerMs, isHeld } = view.get();
      if (!isPlaying || beforeMs === null || isHeld || isPanning.get()) return;
      const x = pxOf(view.get(), beforeMs) - scrollPx.get();
      const stepMs = ms - beforeMs;
      if (x < 0 || x > width) return;
      if (!turnsPages && x > width / 2 && Math.abs(stepMs) < LONGEST_STEP_MS) {
        panBy(stepMs * pxPerMs);
      } else if (x + stepMs * pxPerMs > width) scheduleOnRN(reveal, ms);
    },
  );

  return (
    <View style={[styles.song, wholeSong]}>
      <Playhead share={share} style={styles.line} />
    </View>
  );
};
