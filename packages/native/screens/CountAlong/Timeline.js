import { eightAtTime, timeOfEight } from '@unocho/core/beats';
import { isCounting, loopSpanOf } from '@unocho/core/counting';
import { formatTime, songLengthMs } from '@unocho/core/songs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Row } from '../../components/Layout';
import { Note } from '../../components/Note';
import { Playhead } from '../../components/song/Playhead';
import { SectionBands } from '../../components/song/SectionBands';
import { SeekArea } from '../../components/song/SeekArea';
import { useSecond } from '../../hooks/useSecond';
import { useTheme } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';
import { mapTimeNow, useCountAlong } from '../../stores/countAlong/state';

const styles = StyleSheet.create({
  playhead: { height: 28 },
  bands: { height: 34, justifyContent: 'center' },
  loop: {
    position: 'absolute',
    height: 28,
    marginHorizontal: -2,
    borderWidth: 2,
    borderRadius: 7,
  },
  time: { flex: 1 },
  length: { flex: 1, textAlign: 'right' },
});

const Times = ({ ms, caption, durationMs }) => (
  <Row>
    <Note style={styles.time}>{formatTime(ms)}</Note>
    <Note>{caption}</Note>
    <Note style={styles.length}>{durationMs && formatTime(durationMs)}</Note>
  </Row>
);

const LoopFrame = ({ lengthMs }) => {
  const borderColor = useTheme().colors.text;
  const span = useCountAlong(useShallow(loopSpanOf));
  if (!span) return null;
  const left = `${(100 * span.startMs) / lengthMs}%`;
  const right = `${Math.max(0, 100 - (100 * span.endMs) / lengthMs)}%`;
  return <View style={[styles.loop, { left, right, borderColor }]} />;
};

/**
 * The song's sections with a playhead. A press or a drag calls `onSeek(ms)`,
 * and so do arrow keys and screen readers, an eight at a time.
 */
export const Timeline = ({ caption, isDragOnly, onSeek }) => {
  const t = useTranslator();
  const song = useCountAlong((session) => session.song);
  const isPlaying = useCountAlong(isCounting);
  const lengthMs = songLengthMs(song);
  // By the second, which keeps this work out of the frames that show a new count.
  const ms = useSecond(mapTimeNow, isPlaying);
  const [draggedMs, setDraggedMs] = useState(null);
  const step = (eights) => {
    const eight = eightAtTime(song.beatMap, mapTimeNow()) + eights;
    onSeek(timeOfEight(song.beatMap, Math.max(0, eight)));
  };

  return (
    <SeekArea
      label={t('count.place')}
      timeAt={mapTimeNow}
      isPlaying={isPlaying}
      isDragOnly={isDragOnly}
      toMs={lengthMs}
      onDrag={setDraggedMs}
      onSeek={onSeek}
      onStep={step}>
      {(share) => (
        <>
          <View style={styles.bands}>
            <SectionBands song={song} height={18} />
            <LoopFrame lengthMs={lengthMs} />
            <Playhead share={share} style={styles.playhead} />
          </View>
          {caption && (
            <Times
              ms={draggedMs ?? ms}
              caption={caption}
              durationMs={song.durationMs}
            />
          )}
        </>
      )}
    </SeekArea>
  );
};
