import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { test } from 'node:test';
import { loadBundledBank } from '../../scripts/sounds/bundled.js';
import { LANGUAGES } from '../../translations/index.js';
import { readWav } from '../audio/index.js';
import { instrumentsOf, renderPiece } from '../band/index.js';
import { readManifest } from '../catalogue/index.js';
import { seededRandom } from '../numbers/index.js';
import { planRound } from '../training/index.js';
import {
  drawingsOf,
  drawQuiz,
  exampleOfCard,
  GUIDES,
  LESSONS,
  pieceOfExample,
  roundOfLesson,
  spanOfExcerpt,
  tempoOf,
} from './index.js';

const CONTENT = new URL('../../catalogue/content/', import.meta.url);
// A tenth of full scale, or 20 dB down.
const LEAST_PEAK = 3277;

const bundled = await loadBundledBank();

const assertAudible = (piece, name) => {
  const bank = Object.fromEntries(
    instrumentsOf(piece).map((each) => [each, bundled[each]]),
  );
  const { samples } = readWav(renderPiece(piece, bank).wav);
  assert.ok(
    samples.some((sample) => Math.abs(sample) > LEAST_PEAK),
    name,
  );
};

const assertHeardAndSeen = (example, name) => {
  assertAudible({ ...example, voice: null, click: false, countIn: 0 }, name);
  for (const language of Object.keys(LANGUAGES)) {
    assertAudible(pieceOfExample(example, language), name);
  }
  const rows = drawingsOf(example).flatMap((drawing) => drawing.rows);
  for (const part of example.shows ?? [rows[0].part]) {
    assert.ok(
      rows.some((row) => row.part === part && row.slots.some(Boolean)),
      `${name}: ${part}`,
    );
  }
};

const GUIDE_EXAMPLES = GUIDES.flatMap(({ id, examples }) =>
  Object.entries(examples).map(([name, example]) => [
    example,
    `${id}: ${name}`,
  ]),
);

test('every card and task plays from the bundled sounds', () => {
  for (const lesson of LESSONS) {
    const { id, cards, task } = lesson;
    const bpm = tempoOf(lesson, { level: 'advanced' });
    cards.forEach((_, index) =>
      assertHeardAndSeen(exampleOfCard(lesson, index, bpm), id),
    );
    if (task.mode)
      assertAudible(planRound(roundOfLesson(lesson, bpm)).source.piece, id);
    for (const wanted of task.answers ?? []) {
      const { replay } = drawQuiz(lesson, bpm, seededRandom(1)).find(
        ({ answer }) => answer === wanted,
      );
      assertHeardAndSeen(replay, id);
    }
  }
});

test("every guide's pattern plays from the bundled sounds", () => {
  for (const [example, name] of GUIDE_EXAMPLES.filter(([{ dance }]) => dance)) {
    assertHeardAndSeen(example, name);
  }
});

test("every guide's excerpt lies within a free song of the catalogue", () => {
  const { songs } = readManifest(
    readFileSync(new URL('manifest.json', CONTENT), 'utf8'),
  );
  for (const [{ songId, section }, name] of GUIDE_EXAMPLES.filter(
    ([{ dance }]) => !dance,
  )) {
    const song = songs.find(({ id }) => id === songId);
    assert.equal(song?.premium, false, name);
    assert.ok(spanOfExcerpt(song, section).endMs <= song.durationMs, name);
    assert.ok(statSync(new URL(song.download.url, CONTENT)).size, name);
  }
});
