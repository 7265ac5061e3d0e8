import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as v from 'valibot';
import {
  BeatMapSchema,
  beatLengthMs,
  countOfBeat,
  timeOfBeat,
} from '../beats/index.js';
import { DANCES } from '../dances/index.js';
import { range } from '../numbers/index.js';
import {
  claveBeats,
  GROOVES,
  instrumentsOf,
  layoutOf,
  notesOf,
  rowsOf,
} from './index.js';

const NOTE_NAMES = 'C C# D D# E F F# G G# A A# B'.split(' ');

const beatsOf = (piece) =>
  notesOf(piece)
    .map(({ beat }) => beat)
    .sort((a, b) => a - b);

const namesOf = (notes) =>
  notes.map(({ sound }) => NOTE_NAMES[sound % 12]).join(' ');

describe('the clave', () => {
  for (const [claveType, claveDirection, beats] of [
    ['son', '2-3', [1, 2, 4, 5.5, 7]],
    ['son', '3-2', [0, 1.5, 3, 5, 6]],
    ['rumba', '2-3', [1, 2, 4, 5.5, 7.5]],
    ['rumba', '3-2', [0, 1.5, 3.5, 5, 6]],
  ]) {
    test(`${claveType} ${claveDirection} is the same in salsa and rumba`, () => {
      const clave = { claveType, claveDirection };
      assert.deepEqual(claveBeats(clave), beats);
      assert.deepEqual(
        beatsOf({ dance: 'rumba', parts: ['clave'], ...clave }),
        beats,
      );
    });
  }

  test('turns the whole band with it', () => {
    const rowsIn = (claveDirection) =>
      rowsOf({ dance: 'salsa', variant: 'bells', claveDirection }).map(
        ({ slots }) => slots,
      );
    assert.deepEqual(
      rowsIn('3-2'),
      rowsIn('2-3').map((slots) => [...slots.slice(8), ...slots.slice(0, 8)]),
    );
  });

  test('leaves the chords starting on 1', () => {
    for (const claveDirection of ['2-3', '3-2']) {
      const piano = notesOf({
        dance: 'salsa',
        parts: ['piano'],
        claveDirection,
      });
      const namesFrom = (start) =>
        new Set(
          namesOf(
            piano.filter(({ beat }) => start <= beat && beat < start + 3.5),
          ).split(' '),
        );
      assert.deepEqual(namesFrom(0), new Set(['A', 'C', 'E']));
      assert.deepEqual(namesFrom(4), new Set(['G#', 'B', 'D']));
    }
  });

  test('means nothing to a dance without one', () => {
    assert.deepEqual(
      notesOf({ dance: 'kizomba', claveDirection: '3-2', claveType: 'rumba' }),
      notesOf({ dance: 'kizomba' }),
    );
  });
});

describe('the grooves', () => {
  test('fill an eight for every part of every dance and variant', () => {
    for (const dance of DANCES) {
      for (const variant of GROOVES[dance].variants) {
        for (const { part, slots } of rowsOf({ dance, variant })) {
          assert.ok([16, 32].includes(slots.length), `${dance} ${part}`);
          assert.deepEqual(
            slots.flatMap((slot, at) =>
              slot ? [(at * 8) / slots.length] : [],
            ),
            [...new Set(beatsOf({ dance, variant, parts: [part] }))],
          );
        }
      }
    }
  });

  test('are drawn with their quiet strokes soft, even when switched off', () => {
    const [clave, conga] = rowsOf({ dance: 'salsa', parts: ['clave'] });
    assert.deepEqual([clave.isOn, conga.isOn], [true, false]);
    assert.equal(
      conga.slots.slice(0, 8).join(' '),
      'soft soft strong soft soft soft strong strong',
    );
  });

  test('give the salsa bass the coming root on 4 and 8, held over the bar', () => {
    const eights = [{ chords: 'Am Dm' }, { chords: 'E7 Am' }];
    const bass = notesOf({
      dance: 'salsa',
      parts: ['bass'],
      eights: [...eights, ...eights],
    });
    assert.equal(namesOf(bass.slice(8)), 'E D A E B A E A');
    assert.deepEqual([bass[3].beat, bass[3].holdBeats], [7, 2.5]);
  });
});

describe('a piece', () => {
  test('changes its parts from one eight to the next', () => {
    const piece = {
      dance: 'rumba',
      parts: ['tresDos'],
      eights: [{}, { parts: [] }, { parts: ['salidor'] }],
    };
    assert.deepEqual(beatsOf(piece), [4, 5.5, 17.5, 19, 23]);
  });

  test('stops everyone for a break, whatever their subdivision', () => {
    const notes = notesOf({
      dance: 'merengue',
      eights: [{ break: '======== X..X....' }],
    });
    const early = ({ beat }) => beat < 4;
    assert.deepEqual(
      notes.filter(early),
      notesOf({ dance: 'merengue' }).filter(early),
    );
    const hits = notes.filter((note) => !early(note));
    assert.deepEqual(new Set(hits.map(({ beat }) => beat)), new Set([4, 5.5]));
    assert.equal(new Set(hits.map(({ part }) => part)).size, 6);
  });

  test('restarts the count after a short phrase', () => {
    const piece = {
      dance: 'merengue',
      parts: ['kick'],
      eights: [{ counts: 4 }, {}],
    };
    const { beatMap, endBeat } = layoutOf(piece);
    assert.equal(
      range(endBeat)
        .map((beat) => countOfBeat(beatMap, beat))
        .join(''),
      '123412345678',
    );
    assert.deepEqual(beatsOf(piece), range(12));
  });

  test('maps a change of tempo', () => {
    const { beatMap } = layoutOf({
      dance: 'salsa',
      eights: [{ bpm: 100 }, { bpm: 200 }],
    });
    assert.ok(v.is(BeatMapSchema, beatMap));
    assert.deepEqual(
      [7, 8].map((beat) => beatLengthMs(beatMap, beat)),
      [600, 300],
    );
  });

  test('opens on its count-in, or where it is entered', () => {
    for (const [opening, beat] of [
      [{ countIn: 8 }, -8],
      [{ enterAtBeat: 5 }, 5],
    ]) {
      const { beatMap, firstBeat } = layoutOf({
        dance: 'salsa',
        bpm: 120,
        ...opening,
      });
      assert.deepEqual([firstBeat, timeOfBeat(beatMap, beat)], [beat, 200]);
    }
  });

  test('asks only for the instruments that it plays', () => {
    const voice = { language: 'es', pattern: 'one' };
    assert.deepEqual(
      instrumentsOf({ dance: 'rumba', parts: ['salidor', 'tresDos'], voice }),
      ['conga', 'voice-es'],
    );
  });

  test('is refused with a part or variant of another dance', () => {
    assert.throws(
      () => notesOf({ dance: 'bachata', parts: ['clave'] }),
      /bachata has no part "clave"/,
    );
    assert.throws(
      () => notesOf({ dance: 'salsa', variant: 'majao' }),
      /salsa has no variant "majao"/,
    );
  });
});
