import { eightAtTime, timeOfEight } from '@unocho/core/beats';
import { StyleSheet } from 'react-native';
import { Playhead } from '../../components/song/Playhead';
import { SeekArea } from '../../components/song/SeekArea';

const styles = StyleSheet.create({
  playhead: { top: 0, bottom: 0, width: 2, marginLeft: -1 },
});

/** Goes to the 1 of a later eight, or of an earlier one. */
export const skipEights = (player, beatMap, eights) => {
  // A player can land a hair before the 1 that it was sent to.
  const eight = eightAtTime(beatMap, player.heardAt() + 1);
  player.seek(timeOfEight(beatMap, eight + eights));
};

/** A picture of part of the song under a playhead. A file song seeks in it. */
export const SeekableSpan = ({
  song,
  playback: { player, isPlaying },
  marking,
  label,
  span,
  playheadStyle,
  children,
}) => (
  <SeekArea
    {...span}
    label={label}
    timeAt={player.heardAt}
    isPlaying={isPlaying}
    onSeek={song.source !== 'link' && player.seek}
    onStep={(eights) => skipEights(player, marking.beatMap, eights)}>
    {(share) => (
      <>
        {children}
        <Playhead share={share} style={[styles.playhead, playheadStyle]} />
      </>
    )}
  </SeekArea>
);
