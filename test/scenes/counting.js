import { tapOnMusic } from '../support/marking.js';
import { playbackEpochMs } from '../support/sound.js';
import { slideTo } from '../support/taps.js';
import { BEATS, FILES, LIBRARY, ownSong, STARTER_ID } from './content.js';

export const counting = {
  'count along': async ({ page, open, show, press, pick, see }) => {
    await open({ path: `/songs/${STARTER_ID}` });
    await press('songs.countAlong');
    await playbackEpochMs(page);
    await press('common.pause');
    await press('count.nextSection');
    await press('count.nextSection');
    await page.getByRole('slider').press('ArrowRight');
    await page.getByRole('heading', { level: 1 }).click();
    await show('count');
    await pick('radio', 'count.loop.lastEights', { eights: 4 });
    await show('count-loop');
    await press('count.speed.label', { percent: 100 });
    await show('count-speed');
    await press('common.close');
    await press('count.options');
    await show('count-voice');
    await press('common.close');
    await press('common.play');
    await playbackEpochMs(page);
    await press('common.back');
    await see('songs.detail.sections');
    await show('count-docked');
  },

  'count, start to end': async ({ page, open, show, press, see }) => {
    const { beatMap } = ownSong();
    const anchors = beatMap.anchors.map(([beat, ms]) => [beat, ms + 6000]);
    const song = ownSong({
      title: 'Son del Puerto',
      beatMap: { ...beatMap, anchors, restarts: [12] },
    });
    await open({ songs: [song], files: FILES, path: '/songs/own' });
    await press('songs.countAlong');
    await press('common.pause');
    await slideTo(page.getByRole('slider'), 0.003);
    await show('count-before');
    await slideTo(page.getByRole('slider'), 0.055);
    await show('count-short-phrase');
    await slideTo(page.getByRole('slider'), 0.99);
    await press('common.play');
    await see('count.end.playNext');
    await show('count-end');
    await press('count.end.playNext');
    await playbackEpochMs(page);
    await slideTo(page.getByRole('slider'), 0.975);
    await press('common.back');
    await see('count.ended');
    await show('count-docked-end');
  },

  'count, long names': async ({
    page,
    open,
    show,
    control,
    press,
    pick,
    see,
  }) => {
    await open({ ...LIBRARY, path: '/songs/wordy' });
    await press('songs.countAlong');
    await tapOnMusic(
      control('count.resync.label'),
      BEATS.filter((_, beat) => beat % 4 === 2),
    );
    await see('count.resync.moved');
    await press('common.pause');
    await slideTo(page.getByRole('slider'), 0.02);
    await show('count-wordy');
    await press('count.resync.keep');
    await show('count-keep');
    // A message would be gone before its last picture.
    await page.evaluate(() => {
      const wait = setTimeout;
      window.setTimeout = (run, ms) => wait(run, ms > 2500 ? 600_000 : ms);
    });
    await pick('button', 'count.resync.throughout.title');
    await show('message');
  },

  'count, link': async ({ page, open, show, press }) => {
    await open({ ...LIBRARY, path: '/songs/son/count' });
    await show('count-join');
    await page.getByRole('radio', { name: 'cuerpo' }).click();
    await press('link.join.prompt');
    await show('count-link');
  },

  watch: async ({ page, open, show, control, press, see }) => {
    const watch = await page.context().newPage();
    await watch.goto('/watch');
    await watch.getByRole('heading').waitFor();
    await show('watch-paused', watch);
    await open({ ...LIBRARY, path: '/songs/son/count' });
    await press('link.join.prompt');
    await control('watch.following').waitFor();
    await watch.getByRole('timer').waitFor();
    await show('watch', watch);
    await watch.close();
    await see('watch.lost');
    await show('watch-lost');
  },
};
