import * as v from 'valibot';
import { colorSections } from '../sections/index.js';
import { createSong, withBeatMap, withSections } from '../songs/index.js';
import { onOneLine } from './schema.js';

const UuidSchema = v.pipe(v.string(), v.uuid());

/** What leaves the device, field by field, so that nothing else ever does. */
export const sharedPartOf = ({ beatMap, ...song }) => ({
  id: v.is(UuidSchema, song.id) ? song.id : null,
  title: onOneLine(song.title),
  artist: onOneLine(song.artist),
  dance: song.dance,
  link: song.link,
  durationMs: song.durationMs,
  beatMap: beatMap && {
    bpm: beatMap.bpm,
    anchors: beatMap.anchors,
    restarts: beatMap.restarts,
  },
  sections: song.sections.map(({ name, startCount, endCount }) => ({
    name: onOneLine(name),
    startCount,
    endCount,
  })),
});

/** A shared song as an own song. Without a link, it waits for its audio. */
export const songFromShared = ({ id, beatMap, sections, ...fields }, newId) => {
  const song = createSong({
    id: id ?? newId(),
    source: fields.link ? 'link' : 'file',
    ...fields,
  });
  if (!beatMap) return song;
  return withSections(
    withBeatMap(song, beatMap),
    colorSections(sections.map((section) => ({ id: newId(), ...section }))),
  );
};
