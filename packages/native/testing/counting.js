import { steadyBeatMap } from '@unocho/core/beats';
import { countOf } from '@unocho/core/counting';
import { newProfile } from '@unocho/core/profile';
import { clicksFor } from '../../../test/support/songs';
import { documents } from '../device/files';
import { silenceAll } from '../playback';
import { onCountedBeat } from '../stores/countAlong/beats';
import { goToSection } from '../stores/countAlong/controls';
import { openCountAlong } from '../stores/countAlong/session';
import { useCountAlong } from '../stores/countAlong/state';
import { updateProfile } from '../stores/profile';
import { saveSong } from '../stores/songs';
import { fakeAudio } from './fakeAudio';
import { ONE_LEVEL } from './fakeVoice';
import { passTime } from './time';

/** A beat is 500 ms and an eight 4 s, from a first 1 at 1 s. */
export const MAP = {
  beatMap: steadyBeatMap(120, 1000),
  sections: [
    ['intro', 0, 2],
    ['mambo', 4, 6],
    ['coro', 6, 12],
  ],
};

export const wait = passTime;

export const session = useCountAlong.getState;

/** Starts each test afresh, with a log of counts shown and announced. */
export const watchCounts = () => {
  const log = { shown: [], announced: [] };
  const clear = () => Object.assign(log, { shown: [], announced: [] });
  onCountedBeat((beat) => log.announced.push(beat && beat.count));
  useCountAlong.subscribe((state, before) => {
    if (countOf(state) === countOf(before)) return;
    // No number is drawn until the song has loaded.
    if (state.playback.status === 'loading') log.shown = [];
    log.shown.push(countOf(state));
  });
  beforeEach(() => {
    updateProfile(newProfile('en'));
    clear();
  });
  afterEach(async () => {
    silenceAll();
    await wait(3000);
  });
  return Object.assign(log, { clear });
};

export const addSong = async (song) => {
  if (song.fileUri) {
    await documents.write(song.fileUri, clicksFor(song)[song.fileUri]);
  }
  saveSong(song);
};

/** Starts counting a song, from the 1 of a section if one is given. */
export const countAlong = async (song, section) => {
  await addSong(song);
  openCountAlong(song, { via: song.fileUri ? 'app' : 'link' });
  if (section) goToSection(section);
  await wait(300);
};

export const voices = () =>
  fakeAudio.audible().filter(({ uri }) => uri.includes('rendered'));

/** The time that the song will have reached when the voice next says "one". */
export const nextOneMs = () => {
  expect(voices()).toHaveLength(1);
  const [{ wav, positionMs }] = voices();
  const frame = wav.samples.indexOf(ONE_LEVEL, Math.round(positionMs * 32));
  const { player, playback } = session();
  return player.heardAt() + (frame / 32 - positionMs) * playback.rate;
};
