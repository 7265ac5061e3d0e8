import { timeOfEight } from '@unocho/core/beats';
import {
  MANIFEST_NAME,
  MAX_MANIFEST_BYTES,
  MAX_MANIFEST_SONGS,
  readManifest,
  writeManifest,
} from '@unocho/core/catalogue';
import { readSharedMaps } from '@unocho/core/sharing';
import {
  inspectAudio,
  mayBeAnotherEdit,
  MEGABYTE,
  plainText,
  readLink,
  withBeatMap,
} from '@unocho/core/songs';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

const demand = (condition, message) => {
  if (!condition) throw new Error(message);
};

const idOf = (title) =>
  (plainText(title).match(/[a-z0-9]+/g) ?? []).join('-').slice(0, 64);

// The server never sees half a file.
const writeWhole = async (path, content) => {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(`${path}.part`, content);
  await rename(`${path}.part`, path);
};

const describeAudio = (audio, song) => {
  const { extension, durationMs, codec } = audio;
  demand(
    /AAC|Layer 3|^PCM$/.test(codec),
    `Not every device plays ${codec}. Convert “${audio.name}” to AAC or mp3.`,
  );
  demand(
    !mayBeAnotherEdit(song, { durationMs }),
    `The map was made on ${song.durationMs / 1000} s of audio, and “${audio.name}” lasts ${durationMs / 1000} s. Give the file that was marked.`,
  );
  const lastEight = song.sections.at(-1)?.startCount ?? 0;
  demand(
    timeOfEight(song.beatMap, lastEight) < durationMs,
    `The map goes on after “${audio.name}” has ended.`,
  );
  const sha256 = createHash('sha256').update(audio.bytes).digest('hex');
  const url = `audio/${song.id}.${sha256.slice(0, 12)}.${extension}`;
  return {
    durationMs,
    download: { url, sizeBytes: audio.bytes.length, sha256 },
  };
};

const entryOf = ({ map, audio, link, id, premium, clave }) => {
  const [shared, ...others] = readSharedMaps(map);
  demand(
    !others.length,
    `“${map.name}” holds several songs. Share one from its own page.`,
  );
  demand(shared.beatMap, `“${shared.title}” has no beats marked.`);
  const song = {
    ...withBeatMap(shared, shared.beatMap),
    id: id ?? idOf(shared.title),
    link: link === undefined ? shared.link : readLink(link),
    premium: Boolean(premium),
    ...clave,
  };
  const draft = { ...song, ...(audio && describeAudio(audio, song)) };
  // Read back as the app will read it.
  const { songs, skipped } = readManifest(writeManifest([draft]));
  demand(songs.length, `${skipped[0]?.reason}.`);
  return songs[0];
};

const publishedIn = async (path) => {
  if (!existsSync(path)) return [];
  const manifest = readManifest(await readFile(path, 'utf8'));
  demand(manifest, `${path} is not a manifest. Repair it first.`);
  const [flaw] = manifest.skipped;
  demand(
    !flaw,
    `Song ${flaw?.index + 1} of ${path} would be lost (${flaw?.reason}). Repair it first.`,
  );
  return manifest.songs;
};

const addSong = async ({ folder, bundleInto, ...song }) => {
  // The mended bytes, since those are what the map was made on.
  const audio = song.audio && {
    ...song.audio,
    ...(await inspectAudio(song.audio)),
  };
  const entry = entryOf({ ...song, audio });
  const manifestPath = join(folder, MANIFEST_NAME);
  const published = await publishedIn(manifestPath);
  const replaced = published.find(({ id }) => id === entry.id);
  demand(
    !replaced || song.id,
    `There is a song “${entry.id}” already. Give --id ${entry.id} to replace it, or another id to keep both.`,
  );
  // Correcting a premium song must not give it away.
  entry.premium = song.premium ?? replaced?.premium ?? false;
  if (replaced?.claveType) {
    entry.claveDirection ??= replaced.claveDirection;
    entry.claveType ??= replaced.claveType;
  }
  demand(
    !bundleInto || (entry.download?.url.endsWith('.m4a') && !entry.premium),
    'The song inside the app must be free, with m4a audio.',
  );
  demand(
    entry.download || !replaced?.download,
    `“${entry.id}” has audio, which would be lost. Give it again with --audio.`,
  );
  const entries = replaced
    ? published.map((each) => (each === replaced ? entry : each))
    : [...published, entry];
  const text = writeManifest(entries);
  demand(
    entries.length <= MAX_MANIFEST_SONGS &&
      Buffer.byteLength(text) <= MAX_MANIFEST_BYTES,
    `A manifest holds up to ${MAX_MANIFEST_SONGS} songs and ${MAX_MANIFEST_BYTES / MEGABYTE} MB.`,
  );

  if (entry.download) {
    await writeWhole(join(folder, entry.download.url), audio.bytes);
  }
  await writeWhole(manifestPath, text);
  const oldUrl = replaced?.download?.url;
  const isUsed = entries.some(({ download }) => download?.url === oldUrl);
  if (oldUrl?.startsWith('audio/') && !isUsed) {
    await rm(join(folder, oldUrl), { force: true });
  }
  if (bundleInto) {
    await writeWhole(join(bundleInto, 'song.m4a'), audio.bytes);
    await writeWhole(join(bundleInto, 'song.json'), JSON.stringify(entry));
  }
  return entry;
};

/**
 * Adds a song to the catalogue in `folder`, or replaces the one whose `id` is
 * given. `map` and `audio` are `{ name, bytes }`. With `bundleInto`, it is also
 * the song that ships in the app. A refusal throws, and changes nothing.
 */
export const publishSong = async (song) => {
  // Two at once would each write a manifest without the other's song.
  const lock = join(song.folder, '.publishing');
  demand(
    await mkdir(lock, { recursive: true }),
    `Another song is being published. If none is, remove ${lock}.`,
  );
  return addSong(song).finally(() => rm(lock, { recursive: true }));
};
