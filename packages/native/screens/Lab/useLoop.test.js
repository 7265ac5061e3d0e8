import { act, renderHook } from '@testing-library/react-native';
import { pieceOfMix, usualMix, withSolo } from '@unocho/core/lab';
import { wrap } from '@unocho/core/numbers';
import { fakeAudio } from '../../testing/fakeAudio';
import { lockPhone } from '../../testing/phone';
import { passTime } from '../../testing/time';
import { useLoop } from './useLoop';

jest.mock('../../playback/soundBank', () => {
  const samples = new Int16Array(320).fill(9000);
  const strike = { samples, sampleRate: 32_000, attackFrames: 0 };
  return { loadBank: async () => ({ clave: { strike } }) };
});

// At this tempo each renewal begins just before the end of an eight.
const BPM = 121;
const EIGHT_MS = (8 * 60_000) / BPM;
const piece = pieceOfMix({ ...withSolo(usualMix('salsa'), 'clave'), bpm: BPM });

const wait = (ms) => act(() => passTime(ms));

const openLoop = async () => {
  const { result } = renderHook(() => useLoop(piece));
  await wait(500);
  return result;
};

const toggle = (loop) => act(async () => loop.current.toggle());

test.each([
  ['in front', () => {}],
  ['locked', lockPhone],
])(
  '%s, the pulse stays even as the loop renews on a slow phone',
  async (_, put) => {
    await toggle(await openLoop());
    await wait(1000);
    const slow = jest.replaceProperty(fakeAudio, 'seekMs', 70);
    put();
    const startMs = performance.now() - fakeAudio.audible()[0].positionMs;
    const files = new Set();
    for (let ms = 0; ms < 140_000; ms += 50) {
      await wait(50);
      const [{ positionMs, uri }, ...others] = fakeAudio.audible();
      const offMs = positionMs - (performance.now() - startMs);
      expect(others).toHaveLength(0);
      expect(Math.abs(wrap(offMs + 100, EIGHT_MS) - 100)).toBeLessThanOrEqual(
        16,
      );
      files.add(uri);
    }
    slow.restore();
    expect(files.size).toBe(3);
  },
);

test('many short plays do not run the loop out', async () => {
  const loop = await openLoop();
  for (let play = 0; play < 15; play++) {
    await toggle(loop);
    await wait(2000);
    expect(loop.current.isPlaying).toBe(true);
    await toggle(loop);
    await wait(200);
  }
});
