import { planFor, tapPadAt, trainerWith } from '../support/rounds.js';
import { playbackEpochMs } from '../support/sound.js';
import { HISTORY, LIBRARY, WORDY } from './content.js';

const ERRORS_MS = [-12, -31, -20, -58, -26, 8, -49, -22];

const tapsFor = (trainer) =>
  planFor(trainer).targets.map(({ ms }, index) => ms + ERRORS_MS[index]);

export const training = {
  trainer: async ({ page, open, show, pick }) => {
    await open({ ...LIBRARY, path: '/train/tap' });
    await show('trainer');
    await pick('radio', 'trainer.modes.claveHits.name');
    await pick('radio', 'trainer.setup.song');
    await show('trainer-songs');
    await page.getByRole('button', { name: WORDY.title }).click();
    await show('trainer-song');
  },

  round: async ({ page, open, show, control, press, see }) => {
    const trainer = trainerWith({ mode: 'on2', bpm: 60 });
    await open({ path: '/train/tap/round', stores: { trainer } });
    await show('round-ready');
    await press('trainer.setup.start');
    await tapPadAt(page, tapsFor(trainer).slice(0, 1));
    await show('round');
    // On a slow machine it is over by now.
    if (await control('trainer.round.stop').isVisible())
      await press('trainer.round.stop');
    await see('trainer.incomplete.title');
    await show('round-incomplete');
  },

  'round result': async ({ page, open, show, press, see }) => {
    const trainer = trainerWith({ mode: 'on2', bpm: 200 });
    await open({ path: '/train/tap', stores: { ...HISTORY, trainer } });
    await press('trainer.setup.start');
    await tapPadAt(page, tapsFor(trainer));
    await see('trainer.result.eachTap');
    await show('round-result');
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
