import { encodeWav } from '@unocho/core/audio';
import { makeSong } from '../support/madeSong.js';
import { holdDecoding, onesOf, tapOnMusic } from '../support/marking.js';
import { fileSong } from '../support/songs.js';
import { slideTo, tapEvenly } from '../support/taps.js';
import { BEATS, FILES, LIBRARY, LINKED, ownSong } from './content.js';

export const mapping = {
  'hearing a file': async ({ page, open, show, press, pick, see }) => {
    const catchUp = await holdDecoding(page);
    await open({ songs: [ownSong({ beatMap: null })], files: FILES });
    await press('songs.addMap');
    await show('marker-listening');
    await catchUp();
    await see('marker.hearing.hear');
    await show('marker-proposal');
    await press('marker.hearing.hear');
    await press('common.pause');
    await show('marker-check');
    await press('marker.faults.button');
    await show('marker-repairs');
    await pick('button', 'marker.faults.wrongBeat.title');
    await show('marker-wrong-beat');
    await press('common.done');
    await press('marker.faults.button');
    await pick('button', 'marker.faults.ones.title');
    await show('marker-every-one');
    await press('common.done');
    await pick('button', 'marker.slip.end');
    await show('marker-slip');
    await press('common.back');
    await show('unsaved');
  },

  'hearing a file whose 1 and 5 are alike': async ({ open, show, press }) => {
    const audio = makeSong();
    const song = fileSong({ beatMap: null });
    const wav = encodeWav({ ...audio, channels: [audio.samples] });
    await open({ songs: [song], files: { [song.fileUri]: wav } });
    await press('songs.addMap');
    await press('marker.hearing.hear');
    await show('marker-one-or-five');
  },

  'tapping a file': async ({ page, open, show, control, press, pick, see }) => {
    const late = (times) => times.map((ms) => ms + 140);
    const fromTheTop = () => slideTo(page.getByRole('slider'), 0.1);
    await open({ songs: [ownSong({ beatMap: null })], files: FILES });
    await press('songs.addMap');
    await see('marker.hearing.hear');
    await fromTheTop();
    await tapOnMusic(control('marker.tap.pad'), late(BEATS), { taps: 10 });
    await show('marker-tap');
    await fromTheTop();
    await tapOnMusic(control('marker.one.pad'), late(onesOf(BEATS.slice(6))));
    await see('marker.hearing.differs.title');
    await show('marker-marked');
    await pick('tab', 'marker.steps.one');
    await show('marker-one');
    await press('marker.steps.check');
    await show('marker-differs');
    await press('common.save');
    await see('songs.detail.noSections.title');
    await show('song-no-sections');
  },

  'checking a saved file': async ({ open, show, press, pick }) => {
    const song = ownSong({
      oneStatus: 'sure',
      beatMap: { ...ownSong().beatMap, restarts: [204] },
      doubts: [
        { kind: 'stop', startMs: 41_000, endMs: 44_000 },
        { kind: 'shortPhrase', startMs: BEATS[200], endMs: BEATS[204] },
      ],
    });
    await open({ songs: [song], files: FILES, path: '/songs/own' });
    await show('song-doubts');
    await pick('button', 'marker.doubts.kinds.stop', { time: '0:41' });
    await press('common.pause');
    await show('marker-doubt');
    await press('marker.faults.button');
    await pick('button', 'marker.faults.partway.title');
    await show('marker-partway');
    await press('common.done');
    await press('marker.faults.button');
    await pick('button', 'marker.faults.start.title');
    await press('marker.repairs.start');
    await press('common.save');
    await show('marker-displaced');
  },

  'marking a link': async ({ open, show, control, press, see }) => {
    const tap = (gapMs) =>
      tapEvenly(control('marker.tap.pad'), { taps: 9, gapMs });
    await open({ ...LIBRARY, path: '/songs/luna/beats' });
    await show('marker-link');
    await press('link.countdown.start');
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

  'editor, suggestions': async ({ open, show, press, control }) => {
    const song = { ...ownSong(), sections: [] };
    await open({ songs: [song], files: FILES, path: '/songs/own/map' });
    await show('editor-empty-file');
    await press('editor.suggest.action');
    await control('editor.suggest.decline').waitFor();
    await show('editor-suggested');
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
