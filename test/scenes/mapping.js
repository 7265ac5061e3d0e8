import { onesOf, tapOnMusic } from '../support/marking.js';
import { slideTo, tapEvenly } from '../support/taps.js';
import { BEATS, FILES, LIBRARY, LINKED, ownSong } from './content.js';

export const mapping = {
  'marking a file': async ({
    page,
    t,
    open,
    show,
    control,
    press,
    pick,
    see,
  }) => {
    const songs = [ownSong({ beatMap: null })];
    const fromTheTop = () => slideTo(page.getByRole('slider'), 0.1);
    await open({ songs, files: FILES });
    await press('songs.addMap');
    await see('marker.follow.ready');
    await show('marker-empty');
    await fromTheTop();
    await tapOnMusic(control('marker.tap.pad'), BEATS, { taps: 10 });
    await show('marker-tap');
    await fromTheTop();
    await tapOnMusic(control('marker.one.pad'), onesOf(BEATS));
    await see('marker.follow.followed');
    await show('marker-one');
    await press('marker.steps.check');
    await slideTo(
      page.getByRole('slider', { name: t('marker.check.tempo') }),
      0.42,
    );
    await show('marker-check');
    await page.getByText(t('marker.startOver')).scrollIntoViewIfNeeded();
    await show('marker-repairs');
    await press('marker.repairs.ones');
    await show('marker-every-one');
    await press('common.done');
    await pick('button', 'marker.slip.end');
    await show('marker-slip');
    await press('common.back');
    await show('unsaved');
  },

  'marking a link': async ({ open, show, control, press, see }) => {
    const tap = (gapMs) =>
      tapEvenly(control('marker.tap.pad'), { taps: 9, gapMs });
    await open({ ...LIBRARY, path: '/songs/luna/beats' });
    await show('marker-link');
    await press('marker.link.start');
    await tap(240);
    await show('marker-too-fast');
    await press('marker.tempo.half.label');
    await press('marker.one.pad');
    await see('marker.ones.why');
    await show('marker-link-ones');
    await press('marker.steps.check');
    await press('marker.link.stop');
    await show('marker-link-check');
  },

  editor: async ({ page, t, open, show, press, pick }) => {
    await open({ songs: [ownSong()], files: FILES, path: '/songs/own/map' });
    await slideTo(page.getByRole('slider', { name: t('count.place') }), 0.46);
    await press('editor.timeline.section', {
      name: 'coro',
      start: 20,
      end: 28,
    });
    await page.locator('svg[preserveAspectRatio]').first().waitFor();
    await show('editor');
    await press('common.raise', { label: t('editor.edges.endCount') });
    await show('editor-overlap');
    await press('common.undo');
    await pick('radio', 'editor.name.own');
    await show('editor-own-name');
  },

  'editor, long names': async ({ t, open, show, press }) => {
    await open({ ...LIBRARY, path: '/songs/wordy/map' });
    await press('common.raise', { label: t('editor.edges.endCount') });
    await show('editor-wordy');
  },

  'editor, link': async ({ open, show, press }) => {
    await open({
      songs: [{ ...LINKED, sections: [] }],
      path: '/songs/son/map',
    });
    await show('editor-empty');
    await press('editor.link.join');
    await press('editor.cut');
    await show('editor-link');
  },
};
