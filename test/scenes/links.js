import { steadyBeatMap } from '@unocho/core/beats';
import { range } from '@unocho/core/numbers';
import { linkSong } from '../support/songs.js';
import { tapAt, tapEvenly } from '../support/taps.js';

const EIGHT_MS = 2400;

const tappedFrom = (startMs) =>
  linkSong({
    beatMap: steadyBeatMap(200, 300),
    sections: [
      ['intro', 0, 8],
      ['cuerpo', 8, 30],
      ['coro', 30, 60],
    ],
    tappedSpans: [{ startMs, endMs: 140_000 }],
  });

export const links = {
  'count me in': async ({ open, show, control, press, see }) => {
    await open({ songs: [tappedFrom(0)], path: '/songs/son/count' });
    await press('link.countIn.action');
    await show('count-in-start');
    await press('link.countdown.start');
    await control('link.countIn.pad').waitFor();
    await show('count-in-tap');
    await tapEvenly(control('link.countIn.pad'), { taps: 8, gapMs: 300 });
    await see('link.countIn.mayBeOut');
    await show('count-in-counting');
  },

  'a link with a guessed opening': async ({ open, show, press, see }) => {
    await open({ songs: [tappedFrom(21_000)], path: '/songs/son' });
    await show('song-guessed-opening');
    await press('songs.countAlong');
    await show('count-join-late');
    await press('link.countIn.action');
    await press('link.countdown.start');
    await see('link.countIn.waitHint', { time: '0:21' });
    await show('count-in-wait');
  },

  'tapping the opening': async ({ open, show, control, see }) => {
    await open({ songs: [tappedFrom(5000)], path: '/songs/son/opening' });
    await show('opening');
    const zeroMs = Date.now() + 3300;
    const ones = range(5).map((eight) => zeroMs + 300 + (eight + 1) * EIGHT_MS);
    await tapAt(control('link.countdown.start'), [zeroMs - 3000]);
    await tapAt(control('link.opening.first.pad'), ones);
    await show('opening-tapping');
    await see('link.opening.foundText');
    await show('opening-found');
  },
};
