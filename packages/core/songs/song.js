import { timeOfBeat, timeOfEight } from '../beats/index.js';
import { areAlike } from '../storage/index.js';
import { emptyMap, mapOf, moveMap } from './map.js';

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
  ...emptyMap(),
  importedAs: null,
  downloaded: Boolean(fields.fileUri),
  premium: false,
  createdAt: new Date().toISOString(),
  ...fields,
});

// A signature is of the audio under the old beats. A song with a file is signed again.
const keepsSignature = (song, { anchors }) =>
  song.signature && !song.fileUri && areAlike(song.beatMap?.anchors, anchors);

export const withBeatMap = (song, beatMap) => ({
  ...song,
  beatMap,
  signature: keepsSignature(song, beatMap) ? song.signature : null,
  bpm: beatMap.bpm,
  firstBeatMs: Math.round(timeOfBeat(beatMap, 0)),
});

/** The song with its beats `leadMs` earlier, and the rest of its map as it is. */
export const withoutLead = (song, leadMs) => {
  const from = (startMs) => ({ startMs, endMs: startMs + 1000 });
  return withBeatMap(song, moveMap(song, from(leadMs), from(0)).beatMap);
};

export const withSections = (song, sections) => ({
  ...song,
  sections: sections
    .map((section) => ({ ...section, songId: song.id }))
    .sort((a, b) => a.startCount - b.startCount),
});

/** The song with another whole map, such as `mapOf` gives, in place of its own. */
export const withMap = (song, map) =>
  withSections(
    {
      ...(map.beatMap ? withBeatMap(song, map.beatMap) : song),
      ...emptyMap(),
      ...map,
    },
    map.sections ?? [],
  );

// The signature is the audio's, and may be added to a map at any time.
const handworkOf = (song) => ({ ...mapOf(song), signature: null });

export const haveSameMap = (song, other) =>
  areAlike(handworkOf(song), handworkOf(other));

export const mapStateOf = ({ beatMap, sections }) => {
  if (!beatMap) return 'unmapped';
  return sections.length ? 'mapped' : 'beatsMarked';
};

export const isOwnSong = ({ source }) => source !== 'catalogue';

/** Whether a song came from a shared map, and has neither audio nor a link yet. */
export const needsAudio = ({ source, fileUri }) =>
  source === 'file' && !fileUri;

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

/** The `{ startMs, endMs }` stretches whose count is confirmed or sure. */
export const trustedSpans = (song) => {
  if (!song.beatMap || !['confirmed', 'sure'].includes(song.oneStatus))
    return [];
  return song.doubts.reduce(
    (spans, doubt) =>
      spans
        .flatMap(({ startMs, endMs }) => [
          { startMs, endMs: Math.min(endMs, doubt.startMs) },
          { startMs: Math.max(startMs, doubt.endMs), endMs },
        ])
        .filter(({ startMs, endMs }) => startMs < endMs),
    [{ startMs: Math.max(0, song.firstBeatMs), endMs: songLengthMs(song) }],
  );
};

/** Whether other audio is too much longer or shorter to be the same edit. */
export const mayBeAnotherEdit = ({ durationMs, beatMap }, audio) =>
  Boolean(beatMap && durationMs) &&
  Math.abs(audio.durationMs - durationMs) > SAME_EDIT_WITHIN_MS;
