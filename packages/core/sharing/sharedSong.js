import * as v from 'valibot';
import { colorSections } from '../sections/index.js';
import { createSong, mapOf, withMap } from '../songs/index.js';
import { asName, onOneLine } from './schema.js';

const UuidSchema = v.pipe(v.string(), v.uuid());

/** What leaves the device: these details and the map, and nothing else. */
export const sharedPartOf = (song) => ({
  id: v.is(UuidSchema, song.id) ? song.id : null,
  importedAs: song.importedAs,
  title: asName(song.title),
  artist: onOneLine(song.artist) || null,
  dance: song.dance,
  link: song.link,
  durationMs: song.durationMs,
  ...mapOf(song),
  sections: song.sections.map(({ name, startCount, endCount, color }) => ({
    name: asName(name),
    startCount,
    endCount,
    color,
  })),
});

/** A shared song as an own song. Without a link, it waits for its audio. */
export const songFromShared = (shared, newId) => {
  const song = createSong({
    ...shared,
    id: shared.id ?? newId(),
    source: shared.link ? 'link' : 'file',
  });
  const sections = shared.sections.map((each) => ({ id: newId(), ...each }));
  const colored = sections.filter(({ color }) => color);
  return withMap(song, {
    ...mapOf(shared),
    sections: colorSections(sections, colored),
  });
};
