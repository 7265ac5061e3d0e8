import { makeSignature } from '@unocho/core/alignment';
import { writeSharedMaps } from '@unocho/core/sharing';
import { finish } from '@unocho/core/slices';
import { pickWith, text } from '../support/app.js';
import { copyOf, makeRecording, wavOf } from '../support/recordings.js';
import { fileSong, linkSong } from '../support/songs.js';
import { LIBRARY, LINKED, WORDY } from './content.js';

const waitingSong = (title, seed) => {
  const { samples, beatMap, durationMs } = makeRecording({
    seed,
    durationMs: 40_000,
  });
  const song = fileSong({
    id: `${seed}`,
    title,
    beatMap,
    durationMs,
    fileUri: null,
  });
  return {
    song: { ...song, signature: finish(makeSignature(samples)) },
    samples,
  };
};

const fileOf = (name, { samples }, ...parts) => ({
  name,
  bytes: wavOf(copyOf(samples, ...parts)),
});

export const sharing = {
  'maps in and out': async ({ page, open, show, control, press, see }) => {
    const importMaps = (bytes) =>
      pickWith(control('sharing.import.action'), { name: 'maps.json', bytes });
    await open({ ...LIBRARY, path: '/library' });
    await importMaps('[]');
    await see('sharing.import.failed');
    await show('import-failed');
    await press('common.close');
    await importMaps(
      writeSharedMaps([
        { ...WORDY, dance: 'rumba' },
        linkSong({ sections: [['coro', 2, 9]] }),
      ]),
    );
    await see('sharing.clash.title');
    await show('import-clash');
    await press('common.close');
    await press('sharing.set.action');
    await page.getByRole('checkbox', { name: LINKED.title }).click();
    await show('class-set');
    await page.goto('/songs/wordy/link');
    await see('songs.source.keepsMap');
    await show('change-link');
  },

  'audio for a class set': async ({
    page,
    open,
    show,
    control,
    press,
    see,
  }) => {
    const [son, luna, calle] = [
      'Son del Puerto',
      'Luna de Marzo',
      'Calle Sol',
    ].map(waitingSong);
    const edit = fileOf('Luna (radio).wav', luna, [0, 22_000], [24_500]);
    await open({
      path: '/library',
      songs: [son.song, luna.song, { ...calle.song, signature: null }],
    });
    await see('songs.state.needsAudio');
    await show('library-needs-audio');
    await pickWith(
      control('sharing.needed.action', { count: 3 }),
      fileOf('Track 01.wav', son, 300, [0]),
      edit,
      fileOf('Calle Sol.wav', calle, [0]),
      { name: 'Letra.mp3', bytes: 'Oye cómo va' },
    );
    await see('sharing.found.title', { count: 2 });
    await show('audio-found');
    await press('common.done');
    await text(page, luna.song.title).click();
    await pickWith(control('songs.missing.shared.action'), edit);
    await see('songs.audio.edit.title');
    await show('audio-other-edit');
  },
};
