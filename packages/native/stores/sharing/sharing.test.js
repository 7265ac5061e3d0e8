import { fireEvent, screen } from '@testing-library/react-native';
import { makeSignature } from '@unocho/core/alignment';
import { writeSharedMaps } from '@unocho/core/sharing';
import { finish } from '@unocho/core/slices';
import {
  copyOf,
  makeRecording,
  wavOf,
} from '../../../../test/support/recordings';
import { trainerWith } from '../../../../test/support/rounds';
import { fileSong } from '../../../../test/support/songs';
import { documents } from '../../device/files';
import { fakeAudio } from '../../testing/fakeAudio';
import { slowDownNextDecode } from '../../testing/fakeDecoder';
import { offerFile } from '../../testing/fakePicker';
import { launch, press, wait } from '../../testing/launch';
import { ownSongById, useSongs } from '../songs';

const { samples, beatMap, durationMs } = makeRecording({ durationMs: 20_000 });
const unsigned = fileSong({ beatMap, durationMs, oneStatus: 'confirmed' });
const song = { ...unsigned, signature: finish(makeSignature(samples)) };
const FILES = { [song.fileUri]: wavOf(samples) };
const LATER = { name: 'mine.wav', bytes: wavOf(copyOf(samples, 1000, [0])) };
const OTHER = {
  name: 'other.wav',
  bytes: wavOf(makeRecording({ seed: 9, bpm: 150, durationMs }).samples),
};

const choose = async (control, file) => {
  offerFile(file);
  await press(control);
  await wait(3000);
};

const openSong = async (app) => {
  await launch(app);
  await press('Library', 'tab');
  await press(/^Son del Puerto/);
};

const expectFirstOneAt = (ms) =>
  expect(Math.abs(ownSongById('son').firstBeatMs - ms)).toBeLessThan(10);

const expectSound = async () => {
  await wait(1000);
  expect(fakeAudio.audible()).not.toEqual([]);
};

test('a re-import from Count-Along plays, with the map on the new copy', async () => {
  await openSong({ songs: [song] });
  await press('Count along');
  await choose('Re-import', LATER);
  await expectSound();
  expectFirstOneAt(1500);
});

test('a re-import in Map Editor plays, and keeps the sections not yet saved', async () => {
  await openSong({ songs: [song] });
  await press('Edit map');
  await press('Add section');
  await choose('Re-import', LATER);
  await press('Play');
  await expectSound();
  await press('Save map');
  expect(ownSongById('son').sections).toHaveLength(1);
  expectFirstOneAt(1500);
});

test('a re-import in Beat Marker plays, and Save keeps the moved map', async () => {
  await openSong({ songs: [song] });
  await press('More');
  await press('Check or redo the beats');
  await choose('Re-import', LATER);
  await press('Play');
  await expectSound();
  await press('Save');
  await wait(3000);
  expectFirstOneAt(1500);
  expect(ownSongById('son').signature).toMatchObject({ startMs: 0 });
});

test('a re-import in the trainer leads on to the round', async () => {
  await launch({
    songs: [song],
    stores: { trainer: trainerWith({ songId: 'son' }) },
  });
  await press('Train', 'tab');
  await press('Open the Tap Trainer');
  await press('Start');
  await choose('Re-import', LATER);
  expect(screen.queryByText(/audio file is missing/)).toBeNull();
  await press('Start');
  await expectSound();
});

test('a song from before signatures refuses other music, and moves onto another copy', async () => {
  await openSong({ songs: [unsigned], files: FILES });
  await press('More');
  await choose('Change the audio', OTHER);
  expect(screen.getByText('This sounds like another song')).toBeOnTheScreen();
  await press('Close');
  expect(ownSongById('son')).toMatchObject({ beatMap, fileUri: song.fileUri });

  await press('More');
  await choose('Change the audio', LATER);
  expectFirstOneAt(1500);
  expect(await documents.list('songs')).toMatchObject([
    { path: ownSongById('son').fileUri },
  ]);
});

test('listening that was stopped does not hold up the next picker', async () => {
  await openSong({ songs: [song], files: FILES });
  await press('More');
  slowDownNextDecode(20_000);
  await choose('Change the audio', OTHER);
  await press('Close');
  await press('More');
  await choose('Change the audio', LATER);
  expect(screen.getByText(/mine\.wav/)).toBeOnTheScreen();
  await wait(20_000);
  expectFirstOneAt(1500);
  expect(await documents.list('songs')).toHaveLength(1);
});

test('a song goes from audio to a link and back with its map', async () => {
  await openSong({ songs: [unsigned], files: FILES });
  await press('More');
  await press('Use a link instead');
  fireEvent.changeText(
    screen.getByLabelText('Link to the song'),
    'https://youtu.be/abc',
  );
  await press('Save');
  await wait(3000);
  expect(screen.getByText('Open in YouTube')).toBeOnTheScreen();
  expect(await documents.list('songs')).toEqual([]);

  await press('More');
  await choose('Use an audio file instead', LATER);
  expect(ownSongById('son')).toMatchObject({
    source: 'file',
    oneStatus: 'confirmed',
  });
  expectFirstOneAt(1500);
});

test('a map with no signature is fitted, and leads to Check', async () => {
  await openSong({ songs: [{ ...unsigned, fileUri: null }] });
  await press('Count along');
  await choose('Choose the audio', {
    name: 'son.wav',
    bytes: wavOf(copyOf(samples, 50, [0])),
  });
  await press('Check now');
  expect(
    screen.getByRole('tab', { name: /Check/, selected: true }),
  ).toBeOnTheScreen();
  expect(ownSongById('son').oneStatus).toBe('unsure');
  expect(fakeAudio.audible()).toEqual([]);
  expectFirstOneAt(550);
});

describe('Replace mine', () => {
  const mine = fileSong({ sections: [['giro', 0, 2]] });
  const replaceOn = async ({ bytes }) => {
    await launch({ songs: [mine], files: { [mine.fileUri]: bytes } });
    await press('Settings', 'tab');
    await choose(/^Import maps/, {
      name: 'a.json',
      bytes: writeSharedMaps([song]),
    });
    await press(/^Replace mine/);
    await wait(3000);
  };

  test('moves their map onto my audio', async () => {
    await replaceOn(LATER);
    expectFirstOneAt(1500);
  });

  test('keeps mine when their map is for another recording', async () => {
    await replaceOn(OTHER);
    expect(screen.getByText(/so both are kept/)).toBeOnTheScreen();
    expect(useSongs.getState().songs).toMatchObject([
      { title: 'Son del Puerto (imported)', fileUri: null },
      mine,
    ]);
  });
});

test('a new song is not hidden by the dance filter', async () => {
  await launch({
    songs: [fileSong({ id: 'luna', title: 'Luna', dance: 'bachata' })],
  });
  await press('Library', 'tab');
  await press('Bachata', 'radio');
  const set = writeSharedMaps([song, { ...song, title: 'Otro son' }]);
  await choose('Import maps', { name: 'a.json', bytes: set });
  expect(screen.getAllByText('Needs audio')).toHaveLength(2);
});
