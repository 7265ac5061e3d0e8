import { eightAtTime, nearestEight } from '@unocho/core/beats';
import { clamp } from '@unocho/core/numbers';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { onEveryFrame } from '../../../device/frames';
import { useSteadyHandler } from '../../../hooks/useSteadyHandler';
import { msOf } from './viewport';

// Held this near a side, an edge scrolls the timeline, faster the nearer it is.
const SIDE_PX = 16;
const FASTEST_PX_PER_MS = 0.35;

/**
 * The gesture of an edge that lies at `edgePx`, on a target that starts at
 * `targetPx`. Its handlers are each given an eight.
 */
export const useEdgeDrag = ({
  viewport,
  scroll,
  beatMap,
  edgePx,
  targetPx,
  onTap,
  onDrag,
  onDrop,
}) => {
  const [isDragged, setDragged] = useState(false);
  const held = useRef({});
  const eightHeld = () =>
    nearestEight(
      beatMap,
      viewport.msAt(clamp(held.current.x, 0, viewport.getState().width)),
    );

  const grab = useSteadyHandler(({ absoluteX }) => {
    const x = edgePx - viewport.getState().scrollPx;
    held.current = { x, offsetPx: x - absoluteX };
  });
  const follow = useSteadyHandler((elapsedMs) => {
    const { x, isDropped } = held.current;
    // A frame can come between the drop and the render that stops the frames.
    if (isDropped) return;
    const pastPx = x - clamp(x, SIDE_PX, viewport.getState().width - SIDE_PX);
    if (pastPx)
      viewport.scrollBy(
        clamp(pastPx / SIDE_PX, -1, 1) * FASTEST_PX_PER_MS * elapsedMs,
      );
    const eight = eightHeld();
    if (eight !== held.current.eight) onDrag(eight);
    held.current.eight = eight;
  });
  const drop = useSteadyHandler(() => {
    held.current.isDropped = true;
    setDragged(false);
    onDrop(eightHeld());
  });
  const tap = useSteadyHandler(({ x }) =>
    onTap(eightAtTime(beatMap, msOf(viewport.getState(), targetPx + x))),
  );

  const gesture = useMemo(() => {
    const move = ({ absoluteX }) => {
      held.current.x = absoluteX + held.current.offsetPx;
    };
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-3, 3])
        .blocksExternalGesture(scroll)
        .onBegin(grab)
        .onStart(() => setDragged(true))
        .onUpdate(move)
        .onEnd(drop),
      Gesture.Tap().runOnJS(true).onStart(tap),
    );
  }, [scroll, grab, drop, tap]);

  useEffect(() => {
    if (!isDragged) return;
    viewport.change({ isHeld: true });
    let lastMs = performance.now();
    const stop = onEveryFrame(() => {
      const nowMs = performance.now();
      follow(nowMs - lastMs);
      lastMs = nowMs;
    });
    return () => {
      stop();
      viewport.change({ isHeld: false });
    };
  }, [isDragged, viewport, follow]);

  return { gesture, isDragged };
};
