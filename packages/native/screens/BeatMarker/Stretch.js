import { eightAtTime, timeOfEight } from '@unocho/core/beats';
import { View } from 'react-native';
import { SeekArea } from '../../components/song/SeekArea';
import { useSecond } from '../../hooks/useSecond';
import { Playhead } from './Playhead';

/** Goes to the 1 of a later eight, or of an earlier one. */
export const skipEights = (player, beatMap, eights) => {
  // A player can land a hair before the 1 that it was sent to.
  const eight = eightAtTime(beatMap, player.heardAt() + 1);
  player.seek(timeOfEight(beatMap, eight + eights));
};

/** A picture of part of the song under a playhead. A file song seeks in it. */
export const Stretch = ({
  song,
  playback,
  marking,
  label,
  span,
  playheadStyle,
  children,
}) => {
  const ms = useSecond(playback.player.heardAt, playback.isPlaying);
  const draw = (draggedMs) => (
    <>
      {children}
      <Playhead
        {...span}
        playback={playback}
        draggedMs={draggedMs}
        style={playheadStyle}
      />
    </>
  );
  if (song.source === 'link') {
    return (
      <View accessible role="img" aria-label={label}>
        {draw()}
      </View>
    );
  }
  return (
    <SeekArea
      {...span}
      label={label}
      ms={ms}
      onSeek={playback.player.seek}
      onStep={(eights) => skipEights(playback.player, marking.beatMap, eights)}>
      {draw}
    </SeekArea>
  );
};
