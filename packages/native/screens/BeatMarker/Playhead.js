import { StyleSheet } from 'react-native';
import { PlaceMark } from '../../components/song/PlaceMark';

const styles = StyleSheet.create({
  line: { top: 0, bottom: 0, width: 2, marginLeft: -1 },
});

/** A line across a stretch of the song, at the player or under the finger. */
export const Playhead = ({ playback, fromMs = 0, toMs, draggedMs, style }) => (
  <PlaceMark
    readShare={() =>
      ((draggedMs ?? playback.player.heardAt()) - fromMs) / (toMs - fromMs)
    }
    isMoving={playback.isPlaying}
    style={[styles.line, style]}
  />
);
