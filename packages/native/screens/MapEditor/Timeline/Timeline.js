import { sectionSpan } from '@unocho/core/songs';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { Card } from '../../../components/Card';
import { MOVING } from '../../../config/motion';
import { onWheel } from '../../../device/wheel';
import { useIsShort } from '../../../hooks/useIsShort';
import { useSongOutline } from '../../../hooks/useSongOutline';
import { FollowedPlayhead } from './FollowedPlayhead';
import { Lane } from './Lane';
import { Overview } from './Overview';
import { Ruler } from './Ruler';
import { LANE_HEIGHT, RULER_HEIGHT } from './sizes';
import { Toolbar } from './Toolbar';
import { useGestures } from './useGestures';
import { useScroller } from './useScroller';
import { createViewport } from './viewport';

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
  sheet: { flex: 1, pointerEvents: 'box-none' },
});

// Its children are made elsewhere, so scrolling does not render them.
const Scrolled = ({ viewport, scroller: { pannedPx }, children }) => {
  const pixels = PixelRatio.get();
  const translateX = useStore(
    viewport,
    ({ basePx }) => -Math.round(basePx * pixels) / pixels,
  );
  const panned = useAnimatedStyle(() => ({
    transform: [{ translateX: -Math.round(pannedPx.get() * pixels) / pixels }],
  }));
  return (
    <Animated.View style={[styles.sheet, MOVING, panned]}>
      <View style={[styles.sheet, { transform: [{ translateX }] }]}>
        {children}
      </View>
    </Animated.View>
  );
};

// An edit reaches the lane past the gesture detector, which is slow to render.
const Draft = createContext(null);
const LaneOfDraft = (props) => <Lane draft={use(Draft)} {...props} />;

// Shows the edge that has moved, or a section that was picked out of sight.
const useRevealSelected = (viewport, song, { selected, revision }) => {
  const shown = useRef(selected);
  const reveal = useEffectEvent(() => {
    const before = shown.current;
    shown.current = selected;
    if (!selected) return;
    const { startMs, endMs } = sectionSpan(song, selected);
    if (selected.id === before?.id) {
      if (selected.startCount !== before.startCount) viewport.reveal(startMs);
      else if (selected.endCount !== before.endCount) viewport.reveal(endMs);
    } else if (startMs > viewport.msAt(0) || endMs <= viewport.msAt(0)) {
      viewport.reveal(startMs);
    }
  });
  useEffect(() => reveal(), [selected?.id, revision]);
};

/** The whole song at a glance, over a stretch of it to work on. */
export const Timeline = ({ song, draft, playback }) => {
  const { peaks, problem } = useSongOutline(song);
  const [viewport] = useState(() => createViewport(draft.extent));
  const scroller = useScroller(viewport);
  const { eights, startMs, endMs } = draft.extent;
  useLayoutEffect(
    () => viewport.change({ eights, startMs, endMs }),
    [viewport, eights, startMs, endMs],
  );
  useRevealSelected(viewport, song, draft);

  const fullHeight = useIsShort() ? LOW_WAVE_HEIGHT : WAVE_HEIGHT;
  const waveHeight = song.fileUri && !problem ? fullHeight : NO_WAVE_HEIGHT;
  const height = RULER_HEIGHT + waveHeight + LANE_HEIGHT;
  const gestures = useGestures(viewport, scroller, ({ x }) =>
    playback.seek(viewport.msAt(x)),
  );

  const card = useRef(null);
  useEffect(
    () =>
      onWheel(card.current, ({ x, scrollPx, scale }) =>
        scrollPx ? viewport.scrollBy(scrollPx) : viewport.zoomBy(scale, x),
      ),
    [viewport],
  );

  return (
    <View>
      <Overview
        beatMap={song.beatMap}
        sections={draft.sections}
        endMs={endMs}
        playback={playback}
        viewport={viewport}
      />
      <Draft value={draft}>
        <Card ref={card} gap={0} style={styles.card}>
          <GestureDetector gesture={gestures.all} touchAction="pan-y">
            <View
              onLayout={({ nativeEvent: { layout } }) =>
                viewport.change({ width: layout.width })
              }
              style={[styles.window, { height }]}>
              <Scrolled scroller={scroller} viewport={viewport}>
                <Ruler
                  viewport={viewport}
                  beatMap={song.beatMap}
                  peaks={peaks}
                  waveHeight={waveHeight}
                />
                <LaneOfDraft
                  scroller={scroller}
                  viewport={viewport}
                  song={song}
                  scroll={gestures.scroll}
                />
                <FollowedPlayhead
                  scroller={scroller}
                  viewport={viewport}
                  playback={playback}
                />
              </Scrolled>
            </View>
          </GestureDetector>
          <Toolbar viewport={viewport} song={song} playback={playback} />
        </Card>
      </Draft>
    </View>
  );
};
