import { timeOfBeat, timeOfEight } from '../beats/index.js';
import { areAlike } from '../storage/index.js';

const USUAL_SONG_MS = 5 * 60_000;
const SAME_EDIT_WITHIN_MS = 500;

/** An unmapped song. `fields` gives at least id, source, title and dance. */
export const createSong = (fields) => ({
  artist: null,
  link: null,
  fileUri: null,
  durationMs: null,
  bpm: null,
  firstBeatMs: null,
  beatsPerCount: 1,
  beatMap: null,
  sections: [],
  downloaded: Boolean(fields.fileUri),
  premium: false,
  createdAt: new Date().toISOString(),
  ...fields,
});

export const withBeatMap = (song, beatMap) => ({
  ...song,
  beatMap,
  bpm: beatMap.bpm,
  firstBeatMs: Math.round(timeOfBeat(beatMap, 0)),
});

export const withSections = (song, sections) => ({
  ...song,
  sections: sections
    .map((section) => ({ ...section, songId: song.id }))
    .sort((a, b) => a.startCount - b.startCount),
});

export const haveSameMap = (song, other) =>
  areAlike(song.beatMap, other.beatMap) &&
  areAlike(song.sections, other.sections);

export const mapStateOf = ({ beatMap, sections }) => {
  if (!beatMap) return 'unmapped';
  return sections.length ? 'mapped' : 'beatsMarked';
};

export const isOwnSong = ({ source }) => source !== 'catalogue';

export const sectionSpan = ({ beatMap }, { startCount, endCount }) => ({
  startMs: timeOfEight(beatMap, startCount),
  endMs: timeOfEight(beatMap, endCount),
});

/** How long to draw a song. A link does not tell, so its map stands in. */
export const songLengthMs = ({ durationMs, beatMap, sections }) => {
  if (durationMs) return durationMs;
  if (!beatMap) return USUAL_SONG_MS;
  const mappedMs = sections.length
    ? timeOfEight(beatMap, sections.at(-1).endCount)
    : USUAL_SONG_MS;
  return Math.max(mappedMs, beatMap.anchors.at(-1)[1]);
};

/** Whether other audio is too much longer or shorter to be the same edit. */
export const mayBeAnotherEdit = ({ durationMs, beatMap }, audio) =>
  Boolean(beatMap && durationMs) &&
  Math.abs(audio.durationMs - durationMs) > SAME_EDIT_WITHIN_MS;
