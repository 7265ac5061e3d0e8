import { changeView, scrollBy, zoomAt } from '@unocho/core/timeline';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Card } from '../../../components/Card';
import { onWheel } from '../../../device/wheel';
import { useAnimatedTime } from '../../../hooks/useAnimatedTime';
import { useIsShort } from '../../../hooks/useIsShort';
import { useSongOutline } from '../../../hooks/useSongOutline';
import { DraftContext, Lane } from './Lane';
import { LANE_HEIGHT, RULER_HEIGHT } from './layout';
import { Overview } from './Overview';
import { Ruler } from './Ruler';
import { Toolbar } from './Toolbar';
import { Track } from './Track';
import { useFollowPlayhead, useFollowSelection } from './useFollowing';
import { useGestures } from './useGestures';
import { useViewport } from './useViewport';

const WAVE_HEIGHT = 64;
const LOW_WAVE_HEIGHT = 32;
const NO_WAVE_HEIGHT = 14;

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  // A browser would scroll what is merely hidden, to show a focused band whole.
  window: {
    overflow: Platform.select({ web: 'clip', default: 'hidden' }),
    cursor: 'pointer',
  },
});

/** The whole song at a glance, over a stretch of it to work on. */
export const Timeline = ({ song, draft, playback }) => {
  const { peaks, problem } = useSongOutline(song);
  const heardMs = useAnimatedTime(playback.player.heardAt, playback.isPlaying);
  const viewport = useViewport(draft.extent);
  const gestures = useGestures(viewport, playback.seek);
  const { move } = viewport;
  const { eights, startMs, endMs } = draft.extent;
  useLayoutEffect(
    () => move(changeView, { eights, startMs, endMs }),
    [move, eights, startMs, endMs],
  );
  useFollowPlayhead(viewport, playback, heardMs);
  useFollowSelection(viewport, song, draft);

  const card = useRef(null);
  useEffect(
    () =>
      onWheel(card.current, ({ x, scrollPx, scale }) =>
        scrollPx ? move(scrollBy, scrollPx) : move(zoomAt, x, scale),
      ),
    [move],
  );

  const fullHeight = useIsShort() ? LOW_WAVE_HEIGHT : WAVE_HEIGHT;
  const waveHeight = song.fileUri && !problem ? fullHeight : NO_WAVE_HEIGHT;
  const height = RULER_HEIGHT + waveHeight + LANE_HEIGHT;

  return (
    <View>
      <Overview
        viewport={viewport}
        beatMap={song.beatMap}
        sections={draft.sections}
        endMs={endMs}
        playback={playback}
      />
      <Card ref={card} gap={0} style={styles.card}>
        <DraftContext value={draft}>
          <GestureDetector gesture={gestures.all} touchAction="pan-y">
            <View
              onLayout={({ nativeEvent: { layout } }) =>
                move(changeView, { width: layout.width })
              }
              style={[styles.window, { height }]}>
              <Track viewport={viewport} heardMs={heardMs}>
                <Ruler
                  viewport={viewport}
                  beatMap={song.beatMap}
                  eights={eights}
                  peaks={peaks}
                  waveHeight={waveHeight}
                />
                <Lane viewport={viewport} song={song} gestures={gestures} />
              </Track>
            </View>
          </GestureDetector>
        </DraftContext>
        <Toolbar
          viewport={viewport}
          song={song}
          playback={playback}
          heardMs={heardMs}
        />
      </Card>
    </View>
  );
};
