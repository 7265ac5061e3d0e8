import { button, expect } from './app.js';
import { beatsOffCount } from './onCount.js';
import { playbackEpochMs } from './sound.js';
import { storedSongs } from './storage.js';
import { tapAt } from './taps.js';

const TAP_LEAD_MS = 30;
const NOTICE_MS = 1000;

/**
 * Taps a control on some of the playing song's `times`, a little early as
 * people do, beginning with the first that there is time to reach.
 */
export const tapOnMusic = async (control, times, { taps = 1 } = {}) => {
  await expect(control).toBeEnabled();
  const zeroMs = await playbackEpochMs(control.page());
  const coming = times
    .map((ms) => zeroMs + ms - TAP_LEAD_MS)
    .filter((epochMs) => epochMs > Date.now() + NOTICE_MS);
  await tapAt(control, coming.slice(0, taps));
};

/** The 1s among beats whose first is a 1. */
export const onesOf = (beats) => beats.filter((_, beat) => beat % 8 === 0);

export const markShortWay = async (page, beats, taps = 8) => {
  await tapOnMusic(button(page, 'Tap every beat'), beats, { taps });
  await tapOnMusic(button(page, 'This is 1'), onesOf(beats));
};

/** Opens the repair for what the dancer notices. */
export const openRepair = async (page, noticed) => {
  await button(page, 'Something is off').click();
  await page.getByRole('button', { name: noticed }).click();
};

/** Keeps the browser from decoding any song, until the result is called. */
export const holdDecoding = async (page) => {
  await page.addInitScript(() => {
    const { prototype } = BaseAudioContext;
    const { decodeAudioData } = prototype;
    const held = new Promise((resolve) => (window.catchUp = resolve));
    prototype.decodeAudioData = function decodeLater(bytes) {
      return held.then(() => decodeAudioData.call(this, bytes));
    };
  });
  return () => page.evaluate(() => window.catchUp());
};

/** Presses Save, and gives the song as it was stored. */
export const saveBeats = async (page) => {
  await button(page, 'Save').click();
  await expect(button(page, 'Count along')).toBeVisible();
  return (await storedSongs(page))[0];
};

/** The beats that a song does not count as `counts` says, give or take 70 ms. */
export const offCount = ({ beatMap }, beats, counts) =>
  beatsOffCount(beatMap, beats, {
    countOf: counts && ((beat) => counts[beat]),
  });
