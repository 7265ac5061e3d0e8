import { nearestEight, timeOfEight } from '@unocho/core/beats';
import { clamp } from '@unocho/core/numbers';
import { formatTime, joinFacts } from '@unocho/core/songs';
import { useDeferredValue, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { adjustable } from '../../../components/adjustable';
import { SectionBands } from '../../../components/SectionBands';
import { GAP, TOUCH } from '../../../config/theme';
import { useFrameValue } from '../../../hooks/useFrameValue';
import { themedStyles } from '../../../hooks/useTheme';
import { useTranslator } from '../../../hooks/useTranslator';
import { useSteadyHandler } from './useSteadyHandler';

const useStyles = themedStyles(({ colors }) => ({
  overview: {
    height: TOUCH,
    marginTop: -GAP,
    justifyContent: 'center',
    cursor: 'pointer',
  },
  frame: {
    position: 'absolute',
    height: 24,
    minWidth: 8,
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.note,
  },
  place: {
    position: 'absolute',
    width: 4,
    height: 20,
    marginLeft: -2,
    borderRadius: 2,
    backgroundColor: colors.text,
  },
}));

const percentOf = (ms, lengthMs) => clamp(ms / lengthMs, 0, 1) * 100;

const Frame = ({ viewport }) => {
  const styles = useStyles();
  const { width, endMs } = useStore(viewport);
  const [from, to] = [0, width].map((x) => percentOf(viewport.msAt(x), endMs));
  return (
    <View
      style={[styles.frame, { left: `${from}%`, width: `${to - from}%` }]}
    />
  );
};

/** The whole song, with a frame on what the timeline shows. A press goes there. */
export const Overview = ({ song: { beatMap }, draft, player, viewport }) => {
  const t = useTranslator();
  const styles = useStyles();
  const { eights, endMs } = draft.extent;
  // A long song has many bands here, and a press need not wait for them.
  const sections = useDeferredValue(draft.sections);
  const map = useMemo(() => ({ beatMap, sections }), [beatMap, sections]);
  const eight = useFrameValue(
    () => clamp(nearestEight(beatMap, player.track.heardAt()), 0, eights),
    player.isPlaying,
  );
  const ms = timeOfEight(beatMap, eight);

  const width = useRef(1);
  const msAt = ({ x }) => clamp(x / width.current, 0, 1) * endMs;
  const look = useSteadyHandler((touch) => viewport.centreOn(msAt(touch)));
  const go = useSteadyHandler((touch) => {
    look(touch);
    player.seek(msAt(touch));
  });
  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Pan()
          .runOnJS(true)
          .activeOffsetX([-3, 3])
          .onUpdate(look)
          .onEnd(go),
        Gesture.Tap().runOnJS(true).onStart(go),
      ),
    [look, go],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...adjustable({
          label: t('count.place'),
          max: eights,
          now: eight,
          text: joinFacts(t('count.eight', { eight }), formatTime(ms)),
          onStep: (step) => player.seek(timeOfEight(beatMap, eight + step)),
        })}
        onLayout={({ nativeEvent }) =>
          (width.current = nativeEvent.layout.width)
        }
        style={styles.overview}>
        <SectionBands song={map} lengthMs={endMs} height={13} />
        <Frame viewport={viewport} />
        <View style={[styles.place, { left: `${percentOf(ms, endMs)}%` }]} />
      </View>
    </GestureDetector>
  );
};
