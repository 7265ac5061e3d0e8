import { useLayoutEffect, useRef } from 'react';
import { PixelRatio, View } from 'react-native';
import { useStore } from 'zustand';
import { MOVING, useReducedMotion } from '../../../device/motion';
import { useFrameValue } from '../../../hooks/useFrameValue';
import { themedStyles } from '../../../hooks/useTheme';
import { isInView, pxOf } from './viewport';

const useStyles = themedStyles(({ colors }) => ({
  playhead: {
    ...MOVING,
    position: 'absolute',
    top: 26,
    bottom: 0,
    left: -1,
    width: 3,
    borderRadius: 2,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));

/**
 * Where the song is. From the middle of the view on, it takes the view along;
 * once the user has scrolled it out of sight, it leaves them there.
 */
export const Playhead = ({
  viewport,
  playback: { player, isPlaying, jumpCount },
}) => {
  const styles = useStyles();
  const turnsPages = useReducedMotion();
  useStore(viewport, ({ pxPerMs }) => pxPerMs);
  const px = useFrameValue(
    () =>
      PixelRatio.roundToNearestPixel(
        pxOf(viewport.getState(), player.heardAt()),
      ),
    isPlaying,
  );

  const shownMs = useRef(0);
  useLayoutEffect(() => {
    shownMs.current = player.heardAt();
    viewport.reveal(shownMs.current);
  }, [viewport, player, jumpCount]);
  useLayoutEffect(() => {
    if (isPlaying) viewport.reveal(player.heardAt());
  }, [viewport, player, isPlaying]);

  useLayoutEffect(() => {
    const view = viewport.getState();
    const [beforeMs, ms] = [shownMs.current, player.heardAt()];
    shownMs.current = ms;
    if (view.isHeld || !isInView(view, beforeMs)) return;
    if (!turnsPages && pxOf(view, beforeMs) > view.scrollPx + view.width / 2) {
      viewport.scrollBy((ms - beforeMs) * view.pxPerMs);
    }
    viewport.reveal(ms);
  }, [viewport, player, turnsPages, px]);

  return (
    <View style={[styles.playhead, { transform: [{ translateX: px }] }]} />
  );
};
