import { eventTimeMs } from './eventTime';

test('a touch that is handled late keeps its own time', () => {
  const touchedMs = performance.now();
  jest.advanceTimersByTime(400);
  expect(eventTimeMs(touchedMs)).toBe(touchedMs);
});

test('stamps on another clock keep their gaps, once a prompt one is seen', () => {
  const SLEPT_MS = 3_600_000;
  const [, prompt, late] = [90, 5, 200].map((lagMs) => {
    const stampMs = performance.now() - SLEPT_MS;
    jest.advanceTimersByTime(lagMs);
    const timeMs = eventTimeMs(stampMs);
    jest.advanceTimersByTime(500 - lagMs);
    return timeMs;
  });
  expect(late - prompt).toBe(500);
  expect(performance.now() - late).toBe(495);
});
