import { Problem } from '@unocho/core/problems';
import { MAX_SHARED_BYTES } from '@unocho/core/sharing';
import { checkFileSize, MAX_AUDIO_BYTES } from '@unocho/core/songs';
import { translatorFor } from '@unocho/translations';
import { readFileSync, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { BUNDLED_FOLDER, CONTENT_FOLDER } from './folders.js';
import { publishSong } from './publishing.js';

const USAGE = `Usage: npm run catalogue:publish -- MAP.unocho.json [options]

  --audio FILE       the mp3, m4a or wav that the map was made on
  --link URL         where the song is in a music app (default: the map's link)
  --id ID            its id (default: from its title); an id in use is replaced
  --premium, --free  whether it is locked (default: as before, or free)
  --clave CLAVE      its clave, such as 2-3,son or 3-2,rumba (default: as before)
  --bundle           also make it the song that ships inside the app
  --folder FOLDER    the catalogue to add it to (default: packages/catalogue/content)`;

const TEXT = { type: 'string' };
const SWITCH = { type: 'boolean' };
const OPTIONS = {
  audio: TEXT,
  link: TEXT,
  id: TEXT,
  clave: TEXT,
  folder: TEXT,
  premium: SWITCH,
  free: SWITCH,
  bundle: SWITCH,
  help: SWITCH,
};

const fileAt = (path, maxBytes) => {
  const name = basename(path);
  checkFileSize(name, statSync(path).size, maxBytes);
  return { name, bytes: readFileSync(path) };
};

const publish = async () => {
  const { values, positionals } = parseArgs({
    options: OPTIONS,
    allowPositionals: true,
  });
  const { audio, link, id, folder, premium, free, bundle, help } = values;
  if (help) return USAGE;
  if (positionals.length !== 1 || (premium && free)) throw new Error(USAGE);
  const [claveDirection, claveType] = values.clave?.split(',') ?? [];
  const entry = await publishSong({
    map: fileAt(positionals[0], MAX_SHARED_BYTES),
    audio: audio && fileAt(audio, MAX_AUDIO_BYTES),
    link,
    id,
    clave: { claveDirection, claveType },
    premium: free ? false : premium,
    folder: resolve(folder ?? CONTENT_FOLDER),
    bundleInto: bundle && BUNDLED_FOLDER,
  });
  const access = entry.premium ? 'premium' : 'free';
  return `Published “${entry.title}” as ${entry.id} (${access}).`;
};

await publish().then(console.log, (error) => {
  const t = translatorFor('en');
  console.error(
    error instanceof Problem ? t(error.code, error.details) : error.message,
  );
  process.exitCode = 1;
});
