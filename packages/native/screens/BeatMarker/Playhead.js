import { clamp } from '@unocho/core/numbers';
import { View } from 'react-native';
import { useFrameValue } from '../../hooks/useFrameValue';
import { themedStyles } from '../../hooks/useTheme';

const STOPS = 500;

const useStyles = themedStyles(({ colors }) => ({
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.text,
  },
}));

/** A line across a stretch of the song, at the player or under the finger. */
export const Playhead = ({ player, fromMs = 0, toMs, draggedMs, style }) => {
  const styles = useStyles();
  const stop = useFrameValue(() => {
    const ms = draggedMs ?? player.track.heardAt();
    return Math.round(clamp((ms - fromMs) / (toMs - fromMs), 0, 1) * STOPS);
  }, player.isPlaying);
  const left = `${(stop / STOPS) * 100}%`;
  return <View style={[styles.playhead, { left }, style]} />;
};
