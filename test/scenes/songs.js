import { pickWith, text } from '../support/app.js';
import { AUDIO, LIBRARY, LINKED, ownSong, UNMAPPED, WORDY } from './content.js';

const FREE = 'Cuatro de Más';
const PREMIUM = 'Campana de Medianoche';

const openSong = (page, title) => text(page, title).first().click();

export const songs = {
  library: async ({ page, open, show, type, see }) => {
    await open({ ...LIBRARY, path: '/library' });
    await text(page, PREMIUM).waitFor();
    await show('library');
    await type('songs.library.search', 'polka');
    await see('songs.library.noMatch.title');
    await show('library-no-match');
  },

  'add a song': async ({ page, t, open, show, press, pick, type, see }) => {
    await open({ path: '/add' });
    await show('add-empty');
    await press('songs.add.save');
    await show('add-errors');
    await pickWith(page.getByRole('button', { name: t('songs.add.choose') }), {
      name: '03 calle ocho.m4a',
      bytes: AUDIO,
    });
    await see('songs.add.change');
    await show('add-file');
    await pick('radio', 'songs.add.link');
    await type('songs.add.linkLabel', LINKED.link);
    await show('add-link');
  },

  'own songs': async ({ page, open, show, press, type }) => {
    await open({ ...LIBRARY, path: '/library' });
    await openSong(page, UNMAPPED.title);
    await show('song-unmapped');
    await press('common.back');
    await openSong(page, LINKED.title);
    await show('song');
    await press('sharing.share.title');
    await show('song-share');
    await press('common.close');
    await press('common.back');
    await openSong(page, WORDY.title);
    await show('song-wordy');
    await press('common.more');
    await show('song-menu');
    await press('songs.delete.action');
    await show('song-delete');
    await press('common.cancel');
    await press('common.more');
    await press('songs.detail.editDetails');
    await type('songs.fields.title', WORDY.title.repeat(2));
    await show('song-details');
  },

  'missing file': async ({ open, show, press, see }) => {
    await open({ songs: [ownSong({ sections: [] })], path: '/songs/own' });
    await see('songs.missing.lost.action');
    await show('song-missing');
    await press('songs.countAlong');
    await see('count.useMusicApp');
    await show('count-missing');
  },

  catalogue: async ({ page, open, show, press, see }) => {
    await page.route('**/catalogue/audio/*', () => {});
    await open({ path: '/library' });
    await openSong(page, FREE);
    await show('catalogue-song');
    await press('songs.countAlong');
    await show('catalogue-downloading');
    await press('common.cancel');
    await press('common.back');
    await openSong(page, PREMIUM);
    await page.goto('/songs/campana-de-medianoche');
    await see('catalogue.locked');
    await show('catalogue-locked');
  },

  offline: async ({ page, open, show, press, see }) => {
    await open({ path: '/library' });
    await text(page, FREE).waitFor();
    await page.route('/catalogue/**', (route) => route.abort());
    await openSong(page, FREE);
    await press('songs.countAlong');
    await see('catalogue.notDownloaded');
    await show('offline-download');
    await page.goto('/library');
    await see('catalogue.offline.library');
    await show('offline-library');
    await openSong(page, FREE);
    await show('offline-song');
  },
};
