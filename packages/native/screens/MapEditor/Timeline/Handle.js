import { nearestEight, timeOfEight } from '@unocho/core/beats';
import { clamp } from '@unocho/core/numbers';
import { lengthOf } from '@unocho/core/sections';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { adjustable } from '../../../components/adjustable';
import { AppText } from '../../../components/AppText';
import { PILL, TOUCH } from '../../../config/theme';
import { themedStyles } from '../../../hooks/useTheme';
import { useTranslator } from '../../../hooks/useTranslator';
import { LANE_HEIGHT } from './sizes';
import { useSteadyHandler } from './useSteadyHandler';
import { isInView, pxOf } from './viewport';

const GRIP_PX = 12;
// Held this near a side, a handle scrolls the timeline, faster the nearer it is.
const SIDE_PX = 24;
const FASTEST_PX_PER_MS = 0.35;

const useStyles = themedStyles(({ colors }) => ({
  target: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: TOUCH,
    zIndex: 3,
    justifyContent: 'center',
  },
  unseen: { display: 'none' },
  marks: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  grip: {
    width: GRIP_PX,
    height: 28,
    borderRadius: PILL,
    backgroundColor: colors.onColor,
    boxShadow: `0 0 0 1.5px ${colors.text}`,
  },
  flag: {
    position: 'absolute',
    bottom: LANE_HEIGHT + 4,
    width: TOUCH,
    paddingVertical: 2,
    borderRadius: PILL,
    backgroundColor: colors.text,
  },
}));

/** One edge of the selected section, to drag from eight to eight. */
export const Handle = ({
  viewport,
  scroll,
  song,
  section,
  edge,
  eights,
  onStep,
  onDrag,
  onDrop,
}) => {
  const t = useTranslator();
  const styles = useStyles();
  const eight = section[edge];
  const ms = timeOfEight(song.beatMap, eight);
  const px = useStore(viewport, (view) => pxOf(view, ms));
  const isSeen = useStore(viewport, (view) => isInView(view, ms));
  // The two targets of a narrow section move apart, and keep their size.
  const apartPx = useStore(
    viewport,
    ({ eightPx }) => Math.max(0, TOUCH - lengthOf(section) * eightPx) / 2,
  );
  const shiftPx = edge === 'endCount' ? apartPx : -apartPx;

  const [isDragged, setDragged] = useState(false);
  const finger = useRef({});
  const edgeX = () => finger.current.absoluteX + finger.current.offsetPx;
  const eightHeld = () =>
    nearestEight(
      song.beatMap,
      viewport.msAt(clamp(edgeX(), 0, viewport.getState().width)),
    );

  const grab = useSteadyHandler(({ absoluteX }) => {
    finger.current = {
      absoluteX,
      offsetPx: px - viewport.getState().scrollPx - absoluteX,
    };
  });
  const follow = useSteadyHandler((elapsedMs) => {
    const x = edgeX();
    const pastPx = x - clamp(x, SIDE_PX, viewport.getState().width - SIDE_PX);
    if (pastPx)
      viewport.scrollBy(
        clamp(pastPx / SIDE_PX, -1, 1) * FASTEST_PX_PER_MS * elapsedMs,
      );
    if (eightHeld() === finger.current.eight) return;
    finger.current.eight = eightHeld();
    onDrag(finger.current.eight);
  });
  const drop = useSteadyHandler(() => {
    setDragged(false);
    onDrop(eightHeld());
  });

  const pan = useMemo(() => {
    const move = ({ absoluteX }) => {
      finger.current.absoluteX = absoluteX;
    };
    return Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-3, 3])
      .blocksExternalGesture(scroll)
      .onBegin(grab)
      .onStart((touch) => {
        move(touch);
        setDragged(true);
      })
      .onUpdate(move)
      .onEnd(drop);
  }, [scroll, grab, drop]);

  useEffect(() => {
    if (!isDragged) return;
    viewport.change({ isHeld: true });
    let lastMs = performance.now();
    let frame;
    const onFrame = () => {
      const nowMs = performance.now();
      follow(nowMs - lastMs);
      lastMs = nowMs;
      frame = requestAnimationFrame(onFrame);
    };
    onFrame();
    return () => {
      cancelAnimationFrame(frame);
      viewport.change({ isHeld: false });
    };
  }, [isDragged, viewport, follow]);

  return (
    <GestureDetector gesture={pan}>
      <View
        {...adjustable({
          label: t(`editor.timeline.${edge}`, { name: section.name }),
          max: eights,
          now: eight,
          text: t('count.eight', { eight }),
          onStep,
        })}
        style={[
          styles.target,
          { left: px - TOUCH / 2 + shiftPx },
          !isSeen && !isDragged && styles.unseen,
        ]}>
        <View style={[styles.marks, { left: -shiftPx }]}>
          <View style={styles.grip} />
          {isDragged && (
            <View style={styles.flag}>
              <AppText
                variant="label"
                tone="page"
                isCentred
                allowFontScaling={false}>
                {eight}
              </AppText>
            </View>
          )}
        </View>
      </View>
    </GestureDetector>
  );
};
