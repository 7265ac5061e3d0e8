import { DANCES } from '@unocho/core/dances';
import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { describe, test } from 'node:test';
import { eightsOf, lettersOf } from '@unocho/core/band';
import {
  beatLengthMs,
  beatOfEight,
  countsInEight,
  timeOfEight,
} from '@unocho/core/beats';
import { range, sum, wrap } from '@unocho/core/numbers';
import { mapOfScore, notesOfScore, pieceOf } from './arrange.js';
import { tuneOf } from './melody.js';
import { publishedSong } from './published.js';
import { SCORES } from './scores/index.js';

describe('the starter songs', () => {
  const songs = SCORES.map(publishedSong);

  test('are two for each dance, one of them free', () => {
    for (const dance of DANCES) {
      const own = songs.filter((song) => song.dance === dance);
      assert.deepEqual(
        own.map(({ premium }) => premium),
        [false, true],
      );
    }
  });

  test('weigh under 25 MB together', () => {
    assert.ok(
      sum(songs.map(({ audioFile }) => statSync(audioFile).size)) < 25e6,
    );
  });

  test('have one that speeds up and one with a four-beat phrase', () => {
    const idsWhere = (holds) =>
      songs.filter(({ beatMap }) => holds(beatMap)).map(({ id }) => id);
    assert.deepEqual(
      idsWhere((map) => beatLengthMs(map, 400) < 0.9 * beatLengthMs(map, 0)),
      ['se-calienta-el-solar'],
    );
    assert.deepEqual(
      idsWhere((map) =>
        range(40).some((eight) => countsInEight(map, eight) === 4),
      ),
      ['cuatro-de-mas'],
    );
  });
});

for (const score of SCORES) {
  describe(score.title, () => {
    const song = publishedSong(score);
    const eights = eightsOf(pieceOf(score));

    test('lasts two to three minutes', () => {
      assert.ok(song.durationMs >= 120_000 && song.durationMs <= 180_000);
    });

    test('is published with the map of its score', () => {
      const { beatMap, sections } = mapOfScore(score);
      const spans = (list) =>
        list.map((each) => [each.name, each.startCount, each.endCount]);
      assert.deepEqual(spans(song.sections), spans(sections));
      eights.forEach(({ firstBeat }, eight) => {
        const offMs =
          timeOfEight(song.beatMap, eight) - timeOfEight(beatMap, eight);
        assert.equal(beatOfEight(song.beatMap, eight), firstBeat);
        assert.ok(Math.abs(offMs) < 0.5);
      });
    });

    test('is published with the clave of every eight, if it has one', () => {
      const claveOf = (each) => [each.claveDirection, each.claveType];
      for (const eight of eights)
        assert.deepEqual(claveOf(song), claveOf(eight));
    });

    test('has a melody that fills its eights and dwells on no clash', () => {
      for (const { melody } of eights) {
        assert.ok([16, 32].includes(lettersOf(melody).length), melody);
      }
      for (const { beat, beats, pitch, chord } of tuneOf(eights)) {
        const isSemitoneAbove = chord.tones.includes(wrap(pitch - 1, 12));
        assert.ok(beats < 1 || !isSemitoneAbove, `beat ${beat}`);
      }
    });

    test('strikes its cymbal only on 1, whichever way the clave goes', () => {
      const ones = eights
        .filter((eight) => !eight.break)
        .map(({ firstBeat }) => firstBeat);
      const strays = notesOfScore(score).filter(
        ({ part, beat }) =>
          part === 'cymbal' &&
          beat < eights.at(-1).firstBeat &&
          !ones.includes(beat),
      );
      assert.deepEqual(strays, []);
    });
  });
}
