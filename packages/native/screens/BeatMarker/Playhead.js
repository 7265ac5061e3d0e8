import { clamp } from '@unocho/core/numbers';
import { StyleSheet } from 'react-native';
import { PlaceMark } from '../../components/song/PlaceMark';
import { useFrameValue } from '../../hooks/useFrameValue';

const STOPS = 500;

const styles = StyleSheet.create({
  line: { top: 0, bottom: 0, width: 2, marginLeft: -1 },
});

/** A line across a stretch of the song, at the player or under the finger. */
export const Playhead = ({ player, fromMs = 0, toMs, draggedMs, style }) => {
  const stop = useFrameValue(() => {
    const ms = draggedMs ?? player.track.heardAt();
    return Math.round(clamp((ms - fromMs) / (toMs - fromMs), 0, 1) * STOPS);
  }, player.isPlaying);
  return <PlaceMark share={stop / STOPS} style={[styles.line, style]} />;
};
