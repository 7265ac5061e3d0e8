// Makes the app's instrument samples and count voice. See docs/sounds.md.
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { encodeWav, SAMPLE_RATE, voiceInstrument } from '@unocho/core/audio';
import { CLAVE_DIRECTIONS, GROOVES, notesOf, TUNES } from '@unocho/core/band';
import { SOUNDS_FOLDER } from './bundled.js';
import { recordSoundsOf } from './instruments.js';
import { RECIPES } from './recipes.js';
import { concat } from './shaping.js';
import { openSoundFont } from './soundFont.js';
import { LANGUAGES, recordVoice } from './voice.js';
import { writeFormatted } from './writeFormatted.js';

const pieces = [
  ...Object.keys(GROOVES).map((dance) => ({ dance })),
  ...Object.entries(TUNES).flatMap(([dance, { line, home, away }]) =>
    [home, ...away].map((chords) => ({ dance, ...line, chords })),
  ),
];

// Every variant, on both sides of the clave, and a break's hit on every chord.
const everyNote = pieces.flatMap((piece) =>
  CLAVE_DIRECTIONS.flatMap((claveDirection) =>
    notesOf({
      ...piece,
      claveDirection,
      eights: [
        ...GROOVES[piece.dance].variants.map((variant) => ({ variant })),
        { break: 'XXXXXXXX' },
      ],
    }),
  ),
);

const writeWav = (file, takes) => {
  const samples = concat(Object.values(takes).map((take) => take.samples));
  const wav = encodeWav({ channels: [samples], sampleRate: SAMPLE_RATE });
  writeFileSync(join(SOUNDS_FOLDER, file), wav);
  let end = 0;
  const clips = Object.entries(takes).map(([name, take]) => {
    const start = end;
    end += take.samples.length;
    return [name, [start, end, take.attackFrames]];
  });
  return { [file]: Object.fromEntries(clips) };
};

const moduleFor = (index) => {
  const entries = Object.entries(index).map(([instrument, clipsByFile]) => {
    const files = Object.keys(clipsByFile).map(
      (file) =>
        `{ asset: require('./${file}'), clips: clips['${instrument}']['${file}'] }`,
    );
    return `'${instrument}': [${files}]`;
  });
  return `// Written by \`npm run sounds\`.
    import clips from './clips.json';

    /** Each instrument's files, for \`readInstrument\`. */
    export const SOUND_FILES = {${entries}};`;
};

const record = await openSoundFont();
const instruments = recordSoundsOf(everyNote, RECIPES, record);
const voices = LANGUAGES.map((language) => [language, recordVoice(language)]);

for (const file of readdirSync(SOUNDS_FOLDER, { recursive: true })) {
  if (file.endsWith('.wav')) rmSync(join(SOUNDS_FOLDER, file));
}

const index = {};
for (const [instrument, takes] of Object.entries(instruments)) {
  index[instrument] = writeWav(`band/${instrument}.wav`, takes);
}
// The words have a licence of their own, so each stays a plain file.
for (const [language, words] of voices) {
  const files = Object.entries(words).map(([name, take]) =>
    writeWav(`voice/${language}-${name}.wav`, { [name]: take }),
  );
  index[voiceInstrument(language)] = Object.assign(...files);
}

await writeFormatted(join(SOUNDS_FOLDER, 'clips.json'), JSON.stringify(index));
await writeFormatted(join(SOUNDS_FOLDER, 'index.js'), moduleFor(index));
