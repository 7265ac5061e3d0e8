import { publishSong } from '@unocho/catalogue/publishing.js';
import { steadyBeatMap } from '@unocho/core/beats';
import { MANIFEST_NAME, writeManifest } from '@unocho/core/catalogue';
import { writeSharedMaps } from '@unocho/core/sharing';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { clicksFor, fileSong } from './songs.js';

/** What publishing takes: a shared map, and clicks on its beats. */
export const sharedWithAudio = ({ bpm = 120, ...fields } = {}) => {
  const song = fileSong({
    durationMs: 20_000,
    beatMap: steadyBeatMap(bpm, 500),
    sections: [
      ['intro', 0, 1],
      ['coro', 1, 4],
    ],
    ...fields,
  });
  return {
    map: { name: 'map.json', bytes: Buffer.from(writeSharedMaps([song])) },
    audio: { name: 'song.wav', bytes: clicksFor(song)[song.fileUri] },
  };
};

/** A temporary catalogue of a free song, a premium one and a link. */
export const makeCatalogue = async () => {
  const folder = mkdtempSync(join(tmpdir(), 'unocho-catalogue-'));
  const manifestPath = join(folder, MANIFEST_NAME);
  const publish = (song, options) =>
    publishSong({ folder, ...sharedWithAudio(song), ...options });
  const entries = () => JSON.parse(readFileSync(manifestPath)).songs;

  const { download } = await publish({ title: 'Tambora', dance: 'merengue' });
  await publish({ title: 'Maré', dance: 'kizomba' }, { premium: true });
  await publish(
    { title: 'Solar', dance: 'rumba' },
    { audio: undefined, link: 'https://open.spotify.com/track/abc' },
  );
  return {
    folder,
    manifestPath,
    tamboraPath: join(folder, download.url),
    publish,
    entries,
    rewrite: (change) =>
      writeFileSync(manifestPath, writeManifest(change(entries()))),
    remove: () => rmSync(folder, { recursive: true }),
  };
};
