import { range } from '@unocho/core/numbers';
import { button, expect, openApp, test, text } from './support/app.js';
import { saveBeats } from './support/marking.js';
import { linkSong } from './support/songs.js';
import { tapAt } from './support/taps.js';

// From 0:21 of a band that is speeding up, and cuts one eight short.
const BEATS = range(61).map((beat) => 21_400 + beat * (300 - beat * 0.12));
const COUNTS = range(61).map((beat) => ((beat < 44 ? beat : beat + 4) % 8) + 1);
const ONES = BEATS.filter((_, beat) => COUNTS[beat] === 1);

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
  'a link that is marked from 0:21 counts right in Count-Along',
  { tag: '@realtime' },
  async ({ page }) => {
    test.slow();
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
    await tapOn('This is 1', [ONES[2]]);
    await tapOn('Tap every 1', ONES.slice(3));
    await saveBeats(page);
    await expect(button(page, 'Tap the opening')).toBeVisible();

    await button(page, 'Count along').click();
    await expect(text(page, 'The 1 at 0:26')).toBeVisible();
    zeroMs = Date.now() + 2000 - ONES[2];
    await tapOn('Play in your music app, then tap when you hear the 1', [
      ONES[2],
    ]);
    const midBeats = BEATS.slice(20).map((ms) => zeroMs + ms + 150);
    expect(await countsShownAt(page, midBeats)).toEqual(COUNTS.slice(20));
  },
);
