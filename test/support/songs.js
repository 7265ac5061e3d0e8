import { clickStrokes, mixWav } from '@unocho/core/audio';
import { beatsBetween, steadyBeatMap } from '@unocho/core/beats';
import { colorSections } from '@unocho/core/sections';
import { createSong, withBeatMap, withSections } from '@unocho/core/songs';

/** A stored link song. Its `sections` are given as [name, start, end]. */
export const linkSong = ({
  beatMap = steadyBeatMap(120, 500),
  sections = [],
  ...fields
} = {}) => {
  const song = createSong({
    id: 'son',
    source: 'link',
    title: 'Son del Puerto',
    dance: 'salsa',
    link: 'https://open.spotify.com/track/abc',
    ...fields,
  });
  if (!beatMap) return song;
  return withSections(
    withBeatMap(song, beatMap),
    colorSections(
      sections.map(([name, startCount, endCount], index) => ({
        id: `${song.id}-${index}`,
        name,
        startCount,
        endCount,
      })),
    ),
  );
};

export const fileSong = ({ id = 'son', ...fields } = {}) =>
  linkSong({
    id,
    source: 'file',
    link: null,
    fileUri: `songs/${id}.wav`,
    durationMs: 60_000,
    ...fields,
  });

/** The stored audio of a file song: a click on each beat of its map. */
export const clicksFor = ({ fileUri, beatMap, durationMs }) => {
  const beats = beatsBetween(beatMap ?? steadyBeatMap(120, 500), 0, durationMs);
  return { [fileUri]: mixWav(clickStrokes(beats), durationMs) };
};

/** A playable mp3 of silence: 128 kbit/s frames with nothing in them. */
export const silentMp3 = (size) => {
  const FRAME_BYTES = 384;
  const bytes = new Uint8Array(size - (size % FRAME_BYTES));
  for (let at = 0; at < bytes.length; at += FRAME_BYTES)
    bytes.set([0xff, 0xfb, 0x94, 0x00], at);
  return bytes;
};
