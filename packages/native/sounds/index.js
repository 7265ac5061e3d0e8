// Written by `npm run sounds`.
import clips from './clips.json';

/** Each instrument's files, for `readInstrument`. */
export const SOUND_FILES = {
  clave: [
    {
      asset: require('./band/clave.wav'),
      clips: clips['clave']['band/clave.wav'],
    },
  ],
  conga: [
    {
      asset: require('./band/conga.wav'),
      clips: clips['conga']['band/conga.wav'],
    },
  ],
  bongo: [
    {
      asset: require('./band/bongo.wav'),
      clips: clips['bongo']['band/bongo.wav'],
    },
  ],
  timbales: [
    {
      asset: require('./band/timbales.wav'),
      clips: clips['timbales']['band/timbales.wav'],
    },
  ],
  piano: [
    {
      asset: require('./band/piano.wav'),
      clips: clips['piano']['band/piano.wav'],
    },
  ],
  bass: [
    {
      asset: require('./band/bass.wav'),
      clips: clips['bass']['band/bass.wav'],
    },
  ],
  guira: [
    {
      asset: require('./band/guira.wav'),
      clips: clips['guira']['band/guira.wav'],
    },
  ],
  segunda: [
    {
      asset: require('./band/segunda.wav'),
      clips: clips['segunda']['band/segunda.wav'],
    },
  ],
  requinto: [
    {
      asset: require('./band/requinto.wav'),
      clips: clips['requinto']['band/requinto.wav'],
    },
  ],
  tambora: [
    {
      asset: require('./band/tambora.wav'),
      clips: clips['tambora']['band/tambora.wav'],
    },
  ],
  kit: [
    { asset: require('./band/kit.wav'), clips: clips['kit']['band/kit.wav'] },
  ],
  sax: [
    { asset: require('./band/sax.wav'), clips: clips['sax']['band/sax.wav'] },
  ],
  keys: [
    {
      asset: require('./band/keys.wav'),
      clips: clips['keys']['band/keys.wav'],
    },
  ],
  cata: [
    {
      asset: require('./band/cata.wav'),
      clips: clips['cata']['band/cata.wav'],
    },
  ],
  trumpet: [
    {
      asset: require('./band/trumpet.wav'),
      clips: clips['trumpet']['band/trumpet.wav'],
    },
  ],
  'voice-en': [
    {
      asset: require('./voice/en-short-1.wav'),
      clips: clips['voice-en']['voice/en-short-1.wav'],
    },
    {
      asset: require('./voice/en-long-1.wav'),
      clips: clips['voice-en']['voice/en-long-1.wav'],
    },
    {
      asset: require('./voice/en-short-2.wav'),
      clips: clips['voice-en']['voice/en-short-2.wav'],
    },
    {
      asset: require('./voice/en-long-2.wav'),
      clips: clips['voice-en']['voice/en-long-2.wav'],
    },
    {
      asset: require('./voice/en-short-3.wav'),
      clips: clips['voice-en']['voice/en-short-3.wav'],
    },
    {
      asset: require('./voice/en-long-3.wav'),
      clips: clips['voice-en']['voice/en-long-3.wav'],
    },
    {
      asset: require('./voice/en-short-4.wav'),
      clips: clips['voice-en']['voice/en-short-4.wav'],
    },
    {
      asset: require('./voice/en-long-4.wav'),
      clips: clips['voice-en']['voice/en-long-4.wav'],
    },
    {
      asset: require('./voice/en-short-5.wav'),
      clips: clips['voice-en']['voice/en-short-5.wav'],
    },
    {
      asset: require('./voice/en-long-5.wav'),
      clips: clips['voice-en']['voice/en-long-5.wav'],
    },
    {
      asset: require('./voice/en-short-6.wav'),
      clips: clips['voice-en']['voice/en-short-6.wav'],
    },
    {
      asset: require('./voice/en-long-6.wav'),
      clips: clips['voice-en']['voice/en-long-6.wav'],
    },
    {
      asset: require('./voice/en-short-7.wav'),
      clips: clips['voice-en']['voice/en-short-7.wav'],
    },
    {
      asset: require('./voice/en-long-7.wav'),
      clips: clips['voice-en']['voice/en-long-7.wav'],
    },
    {
      asset: require('./voice/en-short-8.wav'),
      clips: clips['voice-en']['voice/en-short-8.wav'],
    },
    {
      asset: require('./voice/en-long-8.wav'),
      clips: clips['voice-en']['voice/en-long-8.wav'],
    },
  ],
  'voice-es': [
    {
      asset: require('./voice/es-short-1.wav'),
      clips: clips['voice-es']['voice/es-short-1.wav'],
    },
    {
      asset: require('./voice/es-long-1.wav'),
      clips: clips['voice-es']['voice/es-long-1.wav'],
    },
    {
      asset: require('./voice/es-short-2.wav'),
      clips: clips['voice-es']['voice/es-short-2.wav'],
    },
    {
      asset: require('./voice/es-long-2.wav'),
      clips: clips['voice-es']['voice/es-long-2.wav'],
    },
    {
      asset: require('./voice/es-short-3.wav'),
      clips: clips['voice-es']['voice/es-short-3.wav'],
    },
    {
      asset: require('./voice/es-long-3.wav'),
      clips: clips['voice-es']['voice/es-long-3.wav'],
    },
    {
      asset: require('./voice/es-short-4.wav'),
      clips: clips['voice-es']['voice/es-short-4.wav'],
    },
    {
      asset: require('./voice/es-long-4.wav'),
      clips: clips['voice-es']['voice/es-long-4.wav'],
    },
    {
      asset: require('./voice/es-short-5.wav'),
      clips: clips['voice-es']['voice/es-short-5.wav'],
    },
    {
      asset: require('./voice/es-long-5.wav'),
      clips: clips['voice-es']['voice/es-long-5.wav'],
    },
    {
      asset: require('./voice/es-short-6.wav'),
      clips: clips['voice-es']['voice/es-short-6.wav'],
    },
    {
      asset: require('./voice/es-long-6.wav'),
      clips: clips['voice-es']['voice/es-long-6.wav'],
    },
    {
      asset: require('./voice/es-short-7.wav'),
      clips: clips['voice-es']['voice/es-short-7.wav'],
    },
    {
      asset: require('./voice/es-long-7.wav'),
      clips: clips['voice-es']['voice/es-long-7.wav'],
    },
    {
      asset: require('./voice/es-short-8.wav'),
      clips: clips['voice-es']['voice/es-short-8.wav'],
    },
    {
      asset: require('./voice/es-long-8.wav'),
      clips: clips['voice-es']['voice/es-long-8.wav'],
    },
  ],
};
