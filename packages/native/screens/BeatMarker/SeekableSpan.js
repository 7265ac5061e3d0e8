import { skipEights } from '@unocho/core/counting';
import { StyleSheet } from 'react-native';
import { Playhead } from '../../components/song/Playhead';
import { SeekArea } from '../../components/song/SeekArea';

const styles = StyleSheet.create({
  playhead: { top: 0, bottom: 0, width: 2, marginLeft: -1 },
});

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
    onStep={(eights) =>
      player.seek(skipEights(marking.beatMap, player.heardAt(), eights))
    }>
    {(share) => (
      <>
        {children}
        <Playhead share={share} style={[styles.playhead, playheadStyle]} />
      </>
    )}
  </SeekArea>
);
