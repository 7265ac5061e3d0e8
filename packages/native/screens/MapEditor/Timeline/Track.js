import { xOfTime } from '@unocho/core/timeline';
import { PixelRatio } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { Playhead } from '../../../components/song/Playhead';
import { MOVING } from '../../../config/motion';
import { themedStyles } from '../../../hooks/useTheme';
import { RULER_HEIGHT, TRACK_MS } from './layout';

const useStyles = themedStyles(({ colors }) => ({
  track: { ...MOVING, flex: 1, pointerEvents: 'box-none' },
  playhead: {
    top: RULER_HEIGHT - 4,
    bottom: 0,
    width: 3,
    marginLeft: -1,
    backgroundColor: colors.accent,
  },
}));

/** Scrolls and zooms its children with the view, under a playhead at `heardMs`. */
export const Track = ({ viewport: { view }, heardMs, children }) => {
  const styles = useStyles();
  // Whole pixels keep lines and text sharp.
  const pixels = PixelRatio.get();
  const placed = useAnimatedStyle(() => ({
    width: TRACK_MS * view.get().pxPerMs,
    transform: [
      { translateX: Math.round(xOfTime(view.get(), 0) * pixels) / pixels },
    ],
  }));
  const share = useDerivedValue(() => {
    const pixelsPerMs = view.get().pxPerMs * pixels;
    return Math.round(heardMs.get() * pixelsPerMs) / (TRACK_MS * pixelsPerMs);
  });
  return (
    <Animated.View style={[styles.track, placed]}>
      {children}
      <Playhead share={share} style={styles.playhead} />
    </Animated.View>
  );
};
