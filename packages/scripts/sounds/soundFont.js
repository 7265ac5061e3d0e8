import { readFileSync } from 'node:fs';
import { SoundBankLoader, SpessaSynthProcessor } from 'spessasynth_core';

// From Debian's fluid-soundfont-gm.
const FONT_FILE = '/usr/share/sounds/sf2/FluidR3_GM.sf2';
const FONT_RATE = 44_100;
const BLOCK_FRAMES = 128;
const DRUM_CHANNEL = 9;

/**
 * Loads the font, and gives a function that records MIDI notes struck together
 * on a General MIDI `program`, or on the drum kit without one.
 */
export const openSoundFont = async () => {
  const synth = new SpessaSynthProcessor(FONT_RATE, { effectsEnabled: false });
  const font = SoundBankLoader.fromArrayBuffer(readFileSync(FONT_FILE).buffer);
  synth.soundBankManager.addSoundBank(font, 'main');
  await synth.ready;

  return ({ program, notes, velocity = 100, lengthMs }) => {
    const channel = program === undefined ? DRUM_CHANNEL : 0;
    synth.stopAll(true);
    synth.programChange(channel, program ?? 0);
    for (const note of notes) synth.noteOn(channel, note, velocity);

    const blocks = Math.ceil((lengthMs * FONT_RATE) / 1000 / BLOCK_FRAMES);
    const left = new Float32Array(blocks * BLOCK_FRAMES);
    const right = new Float32Array(left.length);
    for (let frame = 0; frame < left.length; frame += BLOCK_FRAMES) {
      synth.process(left, right, frame, BLOCK_FRAMES);
    }
    // One microphone only: summed, the two cancel parts of some piano notes.
    return { channels: [left], sampleRate: FONT_RATE };
  };
};
