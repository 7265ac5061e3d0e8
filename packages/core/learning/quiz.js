import { COUNTS } from '../beats/index.js';
import { range } from '../numbers/index.js';
import {
  calling,
  COUNTED_IN,
  exampleOf,
  STOP_COUNTS,
  STOPS,
} from './examples.js';
import { PASS_MARK } from './results.js';

// The fewest two-way questions that a coin passes less than one time in twenty.
export const QUESTIONS = 13;
export const ANSWERS_TO_PASS = Math.ceil((QUESTIONS * PASS_MARK) / 100);

const TEMPO_SPREAD = 0.08;
const LEAST_BEATS_BEFORE_STOP = 14;
const EIGHTS_BEFORE_STOP = 3;

const drawBelow = (limit, random) => Math.floor(random() * limit);

// Independent draws, but never a set that one button alone would pass.
const drawAnswers = (answers, random) => {
  const drawn = range(QUESTIONS).map(
    () => answers[drawBelow(answers.length, random)],
  );
  const isLopsided = answers.some(
    (answer) =>
      drawn.filter((each) => each === answer).length >= ANSWERS_TO_PASS,
  );
  return isLopsided ? drawAnswers(answers, random) : drawn;
};

// The entry is counted back from the stop, so the clip's length tells nothing.
const stopClip = (answer, random) => {
  const stopBeat = EIGHTS_BEFORE_STOP * COUNTS + STOP_COUNTS[answer] - 1;
  return {
    eights: [...range(EIGHTS_BEFORE_STOP).map(() => ({})), STOPS[answer]],
    enterAtBeat: stopBeat - LEAST_BEATS_BEFORE_STOP - drawBelow(COUNTS, random),
    marks: [STOP_COUNTS[answer]],
  };
};

// A pattern has no direction by itself: the count-in or the chords place the 1.
const settingClip = ({ help, task }, answer, random) => ({
  [task.quiz]: answer,
  ...(help === 'arrangement'
    ? { eights: 5, enterAtBeat: drawBelow(COUNTS, random) }
    : { eights: 2, ...COUNTED_IN }),
});

/**
 * A fresh set of `{ answer, clip, replay }`. The replay is the clip with a
 * voice on 1 and 5.
 */
export const drawQuiz = (lesson, bpm, random = Math.random) =>
  drawAnswers(lesson.task.answers, random).map((answer) => {
    const clip = exampleOf({
      ...lesson.task.piece,
      dance: lesson.pathId,
      bpm: Math.round(bpm * (1 + TEMPO_SPREAD * (random() - 0.5))),
      ...(lesson.task.quiz === 'stop'
        ? stopClip(answer, random)
        : settingClip(lesson, answer, random)),
    });
    const { voice } = calling('oneFive');
    return { answer, clip, replay: { ...clip, voice } };
  });
