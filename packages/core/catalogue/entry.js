import * as v from 'valibot';
import { CLAVE_DIRECTIONS, CLAVE_TYPES } from '../band/index.js';
import { BpmSchema, LONGEST_SONG_MS, steadyBeatMap } from '../beats/index.js';
import { colorSections } from '../sections/index.js';
import { BASIC_FIELDS, SharedSongSchema } from '../sharing/index.js';
import {
  createSong,
  MAX_AUDIO_BYTES,
  MAX_LINK_TEXT_LENGTH,
  withBeatMap,
  withSections,
} from '../songs/index.js';

// An id goes into addresses and file names.
const ID = /^[a-z0-9][a-z0-9-]{0,63}$/;
const PATH_UNDER_MANIFEST = /^\w[\w.-]*(\/\w[\w.-]*)*$/;
const AUDIO_EXTENSION = /\.(mp3|m4a|wav)$/;

const DownloadSchema = v.object({
  url: v.pipe(
    v.string(),
    v.maxLength(MAX_LINK_TEXT_LENGTH),
    v.regex(AUDIO_EXTENSION),
    v.check(
      (url) => url.startsWith('https://') || PATH_UNDER_MANIFEST.test(url),
      'The audio must be under the manifest, or at an https address',
    ),
  ),
  sizeBytes: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(1),
    v.maxValue(MAX_AUDIO_BYTES),
  ),
  sha256: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
});

/** One song of a manifest. With no `download`, it plays in a music app only. */
export const EntrySchema = v.pipe(
  v.object({
    // A published map is checked, and comes with its own audio.
    ...v.pick(v.object(SharedSongSchema.entries), ['id', ...BASIC_FIELDS])
      .entries,
    id: v.pipe(
      v.string(),
      v.regex(ID, 'An id is up to 64 small letters, digits and hyphens'),
    ),
    bpm: BpmSchema,
    firstBeatMs: v.pipe(
      v.number(),
      v.minValue(-LONGEST_SONG_MS),
      v.maxValue(LONGEST_SONG_MS),
    ),
    claveDirection: v.optional(v.picklist(CLAVE_DIRECTIONS)),
    claveType: v.optional(v.picklist(CLAVE_TYPES)),
    premium: v.boolean(),
    download: v.nullish(DownloadSchema, null),
  }),
  v.check(
    ({ download, link }) => Boolean(download ?? link),
    'A song needs audio or a link',
  ),
  v.check(
    ({ download, durationMs }) => !download || durationMs !== null,
    'A song with audio needs its durationMs',
  ),
  v.check(
    ({ claveDirection, claveType }) => !claveDirection === !claveType,
    'A clave needs both its direction and its type',
  ),
);

/** Where an entry's audio is kept on the device. Other audio, other file. */
export const audioPathOf = ({ id, download: { url, sha256 } }) =>
  `catalogue/${id}.${sha256.slice(0, 12)}${url.match(AUDIO_EXTENSION)[0]}`;

export const haveSameAudio = (a, b) =>
  Boolean(a?.download) && a.download.sha256 === b?.download?.sha256;

/** An entry as an ordinary song, which keeps the entry's `download`. */
export const songOfEntry = (entry) => {
  const { id, bpm, firstBeatMs, beatMap, sections } = entry;
  const song = createSong({
    ...entry,
    source: 'catalogue',
    oneStatus: 'confirmed',
  });
  return withSections(
    withBeatMap(song, beatMap ?? steadyBeatMap(bpm, firstBeatMs)),
    colorSections(
      sections.map((section, index) => ({ id: `${id}/${index}`, ...section })),
    ),
  );
};
