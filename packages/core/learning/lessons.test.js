import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as v from 'valibot';
import {
  chordAtBeat,
  eightsOf,
  layoutOf,
  notesOf,
  TUNES,
} from '../band/index.js';
import { drawNormal, mean, range, seededRandom } from '../numbers/index.js';
import { LEVELS } from '../profile/index.js';
import { planRound, scoreRound } from '../training/index.js';
import {
  drawQuiz,
  LessonResultSchema,
  LESSONS,
  lessonById,
  gradingOf,
  markQuiz,
  markRound,
  roundOfLesson,
  tempoOf,
} from './index.js';

const TRIES = 200;

const tapper = (leadMs, spreadMs) => (plan, random) =>
  plan.targets.map(({ ms }) => ms - leadMs + spreadMs * drawNormal(random));

const good = tapper(10, 15);
const ordinaryBeginner = tapper(40, 30);

// With a target on every count, the only wrong beat is the "and".
const onWrongBeat = (plan, random) => {
  const beats = { everyBeat: 0.5, silent: 0.5, onlyOne: 4 }[plan.mode] ?? 1;
  return good(plan, random).map((ms) => ms + beats * plan.targets[0].beatMs);
};

const tappingAnywhere = ({ targets, startMs, endMs }, random) =>
  targets
    .map(() => startMs + random() * (endMs - startMs))
    .sort((a, b) => a - b);

const drumming = ({ endMs }) =>
  range(Math.floor(endMs / 100)).map((tap) => tap * 100);

const stopOf = (clip) => Math.max(...notesOf(clip).map(({ beat }) => beat));

const LEADS = { salsa: 'trumpet', bachata: 'requinto', merengue: 'sax' };

// The beats on which the tune is heard to come back after a breath.
const lineStartsOf = (piece) =>
  notesOf(piece)
    .filter(
      ({ part, beat }) =>
        part === LEADS[piece.dance] && beat >= piece.enterAtBeat,
    )
    .filter(({ beat }, at, line) => beat - line[at - 1]?.beat > 2)
    .map(({ beat }) => beat);

const isHomeAt = (piece, beat) =>
  chordAtBeat(eightsOf(piece), beat).name === TUNES[piece.dance].home;

// Takes the home chord for the 1.
const trustingTheChord = ({ task }, clip) => {
  if (task.quiz === 'stop')
    return isHomeAt(clip, stopOf(clip)) ? 'one' : 'five';
  return isHomeAt(clip, 0) === (clip.claveDirection === '2-3') ? '2-3' : '3-2';
};

// Answers from the notes that sound, by the cue that the lesson teaches.
const listening = ({ task }, clip) => {
  const notes = notesOf(clip).filter(
    ({ beat }) => beat >= (clip.enterAtBeat ?? 0),
  );
  const plays = (part, count) =>
    notes.some((note) => note.part === part && note.beat % 8 === count - 1);
  const stop = stopOf(clip);
  const soundsFinished = () =>
    clip.dance === 'rumba'
      ? notes.some(({ part, beat }) => part === 'tresDos' && beat === stop - 4)
      : lineStartsOf(clip).includes(stop);
  const cues = {
    one: soundsFinished,
    '2-3': () => !plays('clave', 1),
    son: () => plays('clave', 4),
    derecho: () => plays('guira', 1.5),
    straight: () => plays('kick', 2),
  };
  const [first, second] = task.answers;
  return cues[first]() ? first : second;
};

const tossingACoin = ({ task }, _, random) =>
  task.answers[Math.floor(random() * 2)];

const play = (lesson, level, { tap, choose }, random) => {
  const bpm = tempoOf(lesson, { level });
  if (lesson.task.quiz) {
    const questions = drawQuiz(lesson, bpm, random);
    const right = questions.filter(
      ({ answer, clip }) => choose(lesson, clip, random) === answer,
    ).length;
    return markQuiz(lesson, { right, total: questions.length, durationMs: 1 });
  }
  const plan = planRound(roundOfLesson(lesson, bpm), random);
  const round = scoreRound(plan, tap(plan, random));
  return round.status === 'complete'
    ? markRound(lesson, round)
    : { passed: false };
};

const assertPassRates = (lessons, learner, isExpected, tries = TRIES) => {
  assert.ok(lessons.length);
  for (const lesson of lessons) {
    for (const level of LEVELS) {
      const random = seededRandom(lesson.order);
      const rate = mean(
        range(tries).map(() =>
          Number(play(lesson, level, learner, random).passed),
        ),
      );
      assert.ok(isExpected(rate), `${lesson.id}, ${level}: ${rate} pass`);
    }
  }
};

const QUIZZES = LESSONS.filter(({ task }) => task.quiz);
const TAP_TASKS = LESSONS.filter(({ task }) => task.mode);
const never = (rate) => rate === 0;

describe('every lesson at every level', () => {
  test('a good learner always passes', () =>
    assertPassRates(
      LESSONS,
      { tap: good, choose: listening },
      (rate) => rate === 1,
      5,
    ));

  test('tapping anywhere, all the time or on the wrong beat never passes', () => {
    for (const tap of [tappingAnywhere, drumming, onWrongBeat]) {
      assertPassRates(TAP_TASKS, { tap }, never, 20);
    }
  });

  test('tossing a coin passes about one quiz in twenty', () =>
    assertPassRates(
      QUIZZES,
      { choose: tossingACoin },
      (rate) => rate < 0.07,
      1000,
    ));

  test('taking the home chord for the 1 never passes, nor taking it for the 5', () => {
    const byEar = QUIZZES.filter(
      ({ pathId, help, task }) =>
        TUNES[pathId] && (task.quiz === 'stop' || help === 'arrangement'),
    );
    const opposite = (lesson, clip) =>
      lesson.task.answers.find(
        (each) => each !== trustingTheChord(lesson, clip),
      );
    for (const choose of [trustingTheChord, opposite]) {
      assertPassRates(byEar, { choose }, never, 30);
    }
  });

  test('always pressing the same answer never passes', () => {
    for (const side of [0, 1]) {
      assertPassRates(
        QUIZZES,
        { choose: ({ task }) => task.answers[side] },
        never,
      );
    }
  });

  test('a beginner who is 40 ms early with a 30 ms spread passes the early lessons', () => {
    const early = TAP_TASKS.filter(
      (lesson) => gradingOf(lesson) === 'accuracy',
    );
    assert.deepEqual(
      early,
      TAP_TASKS.filter(({ premium }) => !premium),
    );
    assertPassRates(early, { tap: ordinaryBeginner }, (rate) => rate >= 0.95);
  });
});

test('a result can be stored, with the tallies that its lesson trains', () => {
  const learner = { tap: good, choose: listening };
  for (const lesson of LESSONS) {
    const { tallies, timingScore } = v.parse(LessonResultSchema, {
      ...play(lesson, 'beginner', learner, seededRandom(1)),
      completedAt: new Date().toISOString(),
    });
    assert.equal('claveEar' in tallies, lesson.skill === 'claveDirection');
    assert.equal('silence' in tallies, lesson.skill === 'silence');
    assert.ok(lesson.skill !== 'beat1' || tallies.beatOne, lesson.id);
    assert.equal(timingScore === null, QUIZZES.includes(lesson));
  }
});

test('70 passes and 69 does not', () => {
  const passedWith = (beatAccuracyPct) =>
    markRound(lessonById('salsa-pulse'), { beatAccuracyPct, score: 0 }).passed;
  assert.deepEqual([69, 70].map(passedWith), [false, true]);
});

describe('a quiz', () => {
  test('is drawn afresh', () => {
    for (const lesson of QUIZZES) {
      const answersOf = (seed) =>
        drawQuiz(lesson, 120, seededRandom(seed)).map(({ answer }) => answer);
      assert.notDeepEqual(answersOf(1), answersOf(2));
    }
  });

  test('gives nothing away by the length of a clip, or by where it starts', () => {
    for (const lesson of QUIZZES) {
      const random = seededRandom(1);
      const questions = range(40).flatMap(() => drawQuiz(lesson, 120, random));
      const [first, second] = lesson.task.answers.map((wanted) => {
        const layouts = questions
          .filter(({ answer }) => answer === wanted)
          .map(({ clip }) => layoutOf(clip));
        return {
          lengths: new Set(
            layouts.map(({ firstBeat, endBeat }) => endBeat - firstBeat),
          ),
          starts: new Set(layouts.map(({ firstBeat }) => firstBeat % 8)),
        };
      });
      assert.deepEqual(first, second, lesson.id);
    }
  });

  test('about direction has a count-in or a tune to place the 1', () => {
    for (const lesson of QUIZZES.filter(
      ({ skill }) => skill === 'claveDirection',
    )) {
      for (const { clip } of drawQuiz(lesson, 120)) {
        assert.ok(clip.countIn || lineStartsOf(clip).length);
      }
    }
  });
});

test('in a full band the tune starts again on every 1, and the home chord is on half of them', () => {
  for (const dance of Object.keys(TUNES)) {
    const round = roundOfLesson(lessonById(`${dance}-mid-song`), 120);
    const { source, targets } = planRound(round);
    const ones = targets.map(({ beat }) => beat);
    const starts = lineStartsOf(source.piece);
    assert.deepEqual(
      starts.filter((beat) => beat >= ones[0] && beat <= ones.at(-1)),
      ones,
    );
    assert.equal(
      ones.filter((beat) => isHomeAt(source.piece, beat)).length,
      ones.length / 2,
    );
  }
});
