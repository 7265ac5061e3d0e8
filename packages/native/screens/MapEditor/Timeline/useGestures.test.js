import { renderHook } from '@testing-library/react-native';
import { passTime } from '../../../testing/time';
import { useGestures } from './useGestures';
import { useScroller } from './useScroller';
import { createViewport } from './viewport';

// On a phone's UI thread a worklet is a copy, which the library cannot send back.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  scheduleOnRN: (work, ...values) => {
    if (work.__workletHash) throw new Error('Locally defined function passed');
    work(...values);
  },
}));

test('a drag on the UI thread holds the timeline, moves it and lets it go', async () => {
  const viewport = createViewport({ startMs: 0, endMs: 240_000, eights: 60 });
  viewport.change({ width: 300 });
  const { result } = renderHook(() =>
    useGestures(viewport, useScroller(viewport), () => {}),
  );
  const { onBegin, onStart, onUpdate, onEnd } = result.current.scroll.handlers;

  onBegin({ absoluteX: 200 });
  onStart();
  onUpdate({ absoluteX: 120, numberOfPointers: 1 });
  await passTime(100);
  expect(viewport.getState()).toMatchObject({ isHeld: true, scrollPx: 80 });

  onEnd({ velocityX: 0 });
  await passTime(100);
  expect(viewport.getState()).toMatchObject({ isHeld: false, scrollPx: 80 });
});
