import { range } from '@unocho/core/numbers';
import { button, expect, openApp, test } from './support/app.js';
import { saveBeats } from './support/marking.js';
import { linkSong } from './support/songs.js';
import { tapAt } from './support/taps.js';

test.use({ hasTouch: true });

const BEATS = range(17).map((beat) => 300 + beat * 300);

const countsShownAt = (page, epochTimesMs) =>
  page.getByRole('timer').evaluate(
    (timer, times) =>
      Promise.all(
        times.map(async (epochMs) => {
          await new Promise((wake) => setTimeout(wake, epochMs - Date.now()));
          return Number(timer.textContent);
        }),
      ),
    epochTimesMs,
  );

test(
  'a link is marked from taps, and counted from a tap on its 1',
  { tag: '@realtime' },
  async ({ page }) => {
    const songs = [linkSong({ beatMap: null })];
    await openApp(page, { path: '/songs/son/beats', songs });
    let zeroMs = Date.now() + 4000;
    const tapOn = (name, times) =>
      tapAt(
        button(page, name),
        times.map((ms) => zeroMs + ms),
      );
    await tapOn('Start', [-3000]);
    await tapOn('Tap every beat', BEATS.slice(0, 12));
    await tapOn('This is 1', [BEATS[16]]);
    expect((await saveBeats(page)).bpm).toBe(200);

    await button(page, 'Count along').click();
    zeroMs = Date.now() + 1500;
    await tapOn('Play in your music app, then tap when you hear the 1', [
      BEATS[0],
    ]);
    const midBeats = BEATS.slice(4, 12).map((ms) => zeroMs + ms + 150);
    expect(await countsShownAt(page, midBeats)).toEqual([
      5, 6, 7, 8, 1, 2, 3, 4,
    ]);
  },
);
