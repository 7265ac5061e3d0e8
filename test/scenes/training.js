import { steadyBeatMap } from '@unocho/core/beats';
import { publishedSong } from '@unocho/scripts/songs/published.js';
import {
  planFor,
  tapPadAt,
  timesOfCount,
  trainerWith,
} from '../support/rounds.js';
import { clicksFor, fileSong } from '../support/songs.js';
import { playbackEpochMs, skipTo } from '../support/sound.js';
import { HISTORY, LIBRARY, WORDY } from './content.js';

const ERRORS_MS = [-12, -31, -20, -58, -26, 8, -49, -22];

const tapsFor = (trainer) =>
  planFor(trainer).targets.map(({ ms }, index) => ms + ERRORS_MS[index]);

const CLICKS = fileSong({
  id: 'clicks',
  oneStatus: 'confirmed',
  beatMap: steadyBeatMap(150, 500),
  sections: [
    ['intro', 0, 2],
    ['cuerpo', 2, 8],
    ['coro', 8, 13],
    ['mambo', 13, 18],
  ],
});

// Takes the song inside the app out of the drill, which it is otherwise always in.
const lockStarter = async (page) => {
  await page.route('**/catalogue/**', (route) => route.abort());
  const starter = { ...publishedSong({ id: 'calle-ocho' }), premium: true };
  return { catalogue: { entries: [starter] } };
};

export const training = {
  trainer: async ({ page, open, show, pick }) => {
    await open({ ...LIBRARY, path: '/train/tap' });
    await show('trainer');
    await pick('radio', 'trainer.modes.claveHits.name');
    await pick('radio', 'trainer.setup.song');
    await show('trainer-songs');
    await page.getByRole('button', { name: WORDY.title }).click();
    await show('trainer-song');
    await page.getByRole('button', { name: WORDY.title }).click();
    await page.getByRole('button', { name: 'Calle Ocho' }).click();
    await show('trainer-known-clave');
  },

  round: async ({ page, open, show, control, press, see }) => {
    const trainer = trainerWith({ mode: 'on2', bpm: 60 });
    await open({ path: '/train/tap/round', stores: { trainer } });
    await show('round-ready');
    await press('trainer.setup.start');
    const [firstMs] = tapsFor(trainer);
    await skipTo(page, firstMs - 1500);
    await tapPadAt(page, [firstMs]);
    await show('round');
    // On a slow machine it is over by now.
    if (await control('trainer.round.stop').isVisible())
      await press('trainer.round.stop');
    await see('trainer.incomplete.title');
    await show('round-incomplete');
  },

  'round result': async ({ page, open, show, press, see }) => {
    const trainer = trainerWith({ mode: 'on2', bpm: 220 });
    await open({ path: '/train/tap', stores: { ...HISTORY, trainer } });
    await press('trainer.setup.start');
    await tapPadAt(page, tapsFor(trainer));
    await see('trainer.result.eachTap');
    await show('round-result');
  },

  'round result, a beat off': async ({ page, open, show, press, see }) => {
    const trainer = trainerWith({ songId: CLICKS.id, rate: 1.25 });
    await open({
      songs: [CLICKS],
      files: clicksFor(CLICKS),
      stores: { trainer },
      path: '/train/tap',
    });
    await press('trainer.setup.start');
    const { targets } = planFor(trainer, CLICKS);
    await tapPadAt(
      page,
      targets.map(({ ms, beatMs }) => ms - beatMs),
    );
    await see('trainer.checkOne.action');
    await show('round-check-song');
  },

  'find the 1': async ({ page, open, show, press, pick }) => {
    const songs = [CLICKS, ...LIBRARY.songs];
    await open({ songs, files: clicksFor(CLICKS), path: '/train/find' });
    await show('find-one');
    await pick('radio', 'findOne.music.one');
    await page.getByRole('button', { name: CLICKS.title }).click();
    const answer = async (count, lateMs = 0) => {
      await tapPadAt(page, [(await timesOfCount(page, count))[0] + lateMs]);
      await press('findOne.listening.reveal');
    };
    await press('findOne.delay.skip');
    await answer(1);
    await press('findOne.next');
    await answer(1, 260);
    await show('find-one-delay');
    await press('findOne.next');
    await answer(5);
    await press('common.pause');
    await show('find-one-finding');
    for (let drop = 4; drop <= 5; drop++) {
      await press('findOne.next');
      await press('findOne.listening.reveal');
    }
    await press('findOne.seeResult');
    await show('find-one-result');
  },

  'find the 1, interrupted': async ({ page, open, show, press, see }) => {
    const slow = {
      ...CLICKS,
      beatMap: steadyBeatMap(60, 500),
      durationMs: 140_000,
    };
    const trainer = { setup: null, isCalibrated: true };
    await open({
      songs: [slow],
      files: clicksFor(slow),
      stores: { trainer, ...(await lockStarter(page)) },
      path: '/train/find',
    });
    await press('trainer.setup.start');
    await playbackEpochMs(page);
    await show('find-one-listening');
    await page.evaluate(() => window.audiblePlayers()[0].pause());
    await see('findOne.interrupted.title');
    await show('find-one-interrupted');
  },

  'find the 1, no songs': async ({ page, open, show, see }) => {
    await open({
      ...LIBRARY,
      stores: await lockStarter(page),
      path: '/train/find',
    });
    await see('findOne.empty.title');
    await show('find-one-empty');
  },

  calibration: async ({ page, open, show, press }) => {
    await open({ path: '/calibration' });
    await show('calibration');
    await press('trainer.calibration.start');
    await playbackEpochMs(page);
    await show('calibration-measuring');
  },

  lab: async ({ page, open, show, press, pick }) => {
    await open({ path: '/train/lab' });
    await pick('switch', 'band.parts.bongo');
    await press('common.play');
    await playbackEpochMs(page);
    await show('lab');
    await press('common.pause');
    await press('common.dances.salsa');
    await show('lab-dances');
    await press('common.dances.bachata');
    await show('lab-bachata');
    await press('lab.presets.title');
    await press('lab.presets.save');
    await press('lab.presets.title');
    await show('lab-presets');
  },

  'lab, no sounds': async ({ page, open, show, see }) => {
    await page.route('**/*.wav', (route) => route.abort());
    await open({ path: '/train/lab' });
    await see('playback.problems.soundsMissing');
    await show('lab-error');
  },
};
