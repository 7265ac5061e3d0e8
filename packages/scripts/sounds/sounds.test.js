// The band with the sounds that ship, judged by its mixed audio.
import { DANCES } from '@unocho/core/dances';
import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { readWav, voiceInstrument } from '@unocho/core/audio';
import { GROOVES, partsOf, renderLoop, renderPiece } from '@unocho/core/band';
import { beatMsOf, MAX_BPM, timeOfBeat } from '@unocho/core/beats';
import { range, sum } from '@unocho/core/numbers';
import { loadBundledBank, SOUNDS_FOLDER } from './bundled.js';
import { centsOff, hzOfNote, powerAt, worstOffsetMs } from './listening.js';
import { framesOf, peakOf, rmsOf } from './shaping.js';
import { LANGUAGES } from './voice.js';

const bank = await loadBundledBank();

/** A function from a stretch of beats to its samples. */
const listenTo =
  ({ wav, beatMap }) =>
  (fromBeat, toBeat) =>
    readWav(wav).samples.subarray(
      ...[fromBeat, toBeat].map((beat) => framesOf(timeOfBeat(beatMap, beat))),
    );

const play = (piece) => listenTo(renderPiece(piece, bank));

// Four poles at 200 Hz, which leave little under 400.
const throughPhone = (samples) =>
  range(4).reduce((signal) => {
    let low = 0;
    return signal.map((value) => value - (low += 0.039 * (value - low)));
  }, Float32Array.from(samples));

describe('the bundled sounds', () => {
  test('weigh under 4 MB', () => {
    const sizes = readdirSync(SOUNDS_FOLDER, { recursive: true }).map(
      (file) => statSync(join(SOUNDS_FOLDER, file)).size,
    );
    assert.ok(sum(sizes) < 4e6);
  });

  test('are in tune', () => {
    for (const name of [
      'bass',
      'piano',
      'requinto',
      'segunda',
      'sax',
      'trumpet',
      'keys',
    ]) {
      for (const [note, { samples }] of Object.entries(bank[name])) {
        const cents = centsOff(
          samples.subarray(0, framesOf(500)),
          Number(note),
        );
        assert.ok(Math.abs(cents) <= 10, `${name} ${note}: ${cents}`);
      }
    }
  });

  test('have words that fit the fastest beat, voiced from their attack', () => {
    for (const language of LANGUAGES) {
      for (const beat of range(8)) {
        const { samples, attackFrames } =
          bank[voiceInstrument(language)][`short-${beat + 1}`];
        const vowel = samples.subarray(
          attackFrames,
          attackFrames + framesOf(25),
        );
        assert.ok(samples.length <= framesOf(beatMsOf(MAX_BPM)));
        assert.ok(
          peakOf(vowel) > 0.5 * peakOf(samples),
          `${language} ${beat + 1}`,
        );
      }
    }
  });
});

for (const dance of DANCES) {
  describe(`the ${dance} band`, () => {
    const eights = GROOVES[dance].variants.map((variant) => ({ variant }));

    test('strikes within 1 ms of the grid', () => {
      for (const part of partsOf(dance)) {
        for (const bpm of [70, 173, 220]) {
          const offsetMs = worstOffsetMs(
            { dance, bpm, eights, parts: [part] },
            bank,
          );
          assert.ok(offsetMs <= 1, `${part} at ${bpm}: ${offsetMs} ms`);
        }
      }
    });

    test('does not clip with every part and the voice', () => {
      for (const language of LANGUAGES) {
        for (const claveDirection of ['2-3', '3-2']) {
          const samples = play({
            dance,
            bpm: MAX_BPM,
            claveDirection,
            eights: [...eights, { break: 'X.X.X.X. X.X.X.X.' }],
            voice: { language, pattern: 'all' },
          })(0, Infinity);
          assert.ok(peakOf(samples) < 32_500);
          const nearTop = samples.filter((value) => Math.abs(value) > 30_000);
          assert.ok(nearTop.length / samples.length < 0.005);
        }
      }
    });

    test('has every note for short phrases and breaks anywhere', () => {
      const changes = range(16).map((slot) => ({
        ...eights[slot % eights.length],
        counts: slot % 3 ? 8 : 4,
        break: `${'='.repeat(slot)}X`.padEnd(16, '.'),
      }));
      for (const claveDirection of ['2-3', '3-2']) {
        assert.doesNotThrow(() =>
          play({ dance, claveDirection, eights: changes }),
        );
      }
    });

    test('sounds different from 1 than from 5', () => {
      const heard = listenTo(renderLoop({ dance, bpm: 120 }, bank, 1));
      const fromFive = heard(4, 8);
      const change = Float32Array.from(
        heard(0, 4),
        (value, at) => value - fromFive[at],
      );
      assert.ok(rmsOf(change) > 0.5 * rmsOf(fromFive));
    });

    if (partsOf(dance).includes('bass')) {
      test('has a bass that a phone speaker can play', () => {
        const levelOf = (parts) =>
          rmsOf(throughPhone(play({ dance, parts, eights: 2 })(8, 16)));
        assert.ok(levelOf(['bass']) > 0.25 * levelOf(partsOf(dance)));
      });
    }
  });
}

describe('a mixed piece', () => {
  const struckSlots = (heard, fromBeat, toBeat) =>
    range(2 * (toBeat - fromBeat))
      .map((slot) => fromBeat + slot / 2)
      .map((beat) => (peakOf(heard(beat, beat + 0.1)) > 3000 ? 'x' : '.'))
      .join('');

  test('has three clave strokes in the first bar of 3-2, on every turn', () => {
    const piece = {
      dance: 'salsa',
      parts: ['clave'],
      claveDirection: '3-2',
      bpm: 173,
    };
    const heard = listenTo(renderLoop(piece, bank, 120_000));
    assert.equal(struckSlots(heard, 0, 8), 'x..x..x...x.x...');
    assert.equal(struckSlots(heard, 320, 328), 'x..x..x...x.x...');
  });

  test('loops as if the band had played on', () => {
    const piece = {
      dance: 'salsa',
      bpm: 120,
      voice: { language: 'en', pattern: 'all' },
    };
    const looped = listenTo(renderLoop(piece, bank, 12_000));
    assert.deepEqual(looped(12, 20), play({ ...piece, eights: 3 })(12, 20));
  });

  test('has the home chord on 1 and its dominant on 5', () => {
    const heard = play({ dance: 'salsa', parts: ['piano'] });
    const leansHome = (bar) =>
      powerAt(bar, hzOfNote(69)) > powerAt(bar, hzOfNote(68));
    assert.deepEqual([heard(0, 3), heard(4, 7)].map(leansHome), [true, false]);
  });

  test('counts in with clicks, then leaves them out', () => {
    const heard = play({ dance: 'salsa', parts: [], countIn: 4 });
    assert.equal(struckSlots(heard, -4, 2), 'x.x.x.x.....');
  });

  test('can keep the voice to the count-in', () => {
    const voice = { language: 'es', pattern: 'all', untilBeat: 0 };
    const heard = play({
      dance: 'salsa',
      bpm: 100,
      parts: [],
      countIn: 8,
      voice,
    });
    assert.ok(rmsOf(heard(-0.9, -0.6)) > 1000);
    assert.equal(peakOf(heard(0, 8)), 0);
  });

  test('gives nothing away before it is entered', () => {
    const heard = play({ dance: 'salsa', enterAtBeat: 5 });
    assert.equal(peakOf(heard(4.5, 4.9)), 0);
    assert.ok(peakOf(heard(5, 5.1)) > 3000);
  });

  test('is silent in muted bars, held notes and voice included', () => {
    const voice = { language: 'en', pattern: 'all' };
    const heard = play({ dance: 'salsa', eights: 3, mutedBars: [2, 3], voice });
    assert.equal(peakOf(heard(8.15, 15.65)), 0);
    assert.ok(rmsOf(heard(7, 8)) > 1000 && rmsOf(heard(16, 17)) > 1000);
  });
});
