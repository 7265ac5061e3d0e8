import { TUNES } from '../band/index.js';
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

// One draw for each question, but never so many alike that they make a pass.
const drawEvenly = (options, random) => {
  const drawn = range(QUESTIONS).map(
    () => options[drawBelow(options.length, random)],
  );
  const isLopsided = options.some(
    (option) =>
      drawn.filter((each) => each === option).length >= ANSWERS_TO_PASS,
  );
  return isLopsided ? drawEvenly(options, random) : drawn;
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

// A pattern has no direction by itself: the count-in or the tune places the 1.
const settingClip = ({ help, task }, answer, random) => ({
  [task.quiz]: answer,
  ...(help === 'arrangement'
    ? { eights: 5, enterAtBeat: drawBelow(COUNTS, random) }
    : { eights: 2, ...COUNTED_IN }),
});

// The home chord is on 1 or on 5 by lot, so only the tune shows which is which.
const tuneOf = ({ pathId }, homeCount, random) => {
  const { line, home, away } = TUNES[pathId];
  const other = away[drawBelow(away.length, random)];
  const chords = homeCount === 1 ? `${home} ${other}` : `${other} ${home}`;
  return { ...line, chords };
};

/**
 * A fresh set of `{ answer, clip, replay }`. The replay is the clip with a
 * voice on 1 and 5.
 */
export const drawQuiz = (lesson, bpm, random = Math.random) => {
  const { task } = lesson;
  const homeCounts = drawEvenly([1, 5], random);
  return drawEvenly(task.answers, random).map((answer, index) => {
    const clip = exampleOf({
      ...(task.hasTune && tuneOf(lesson, homeCounts[index], random)),
      ...task.piece,
      dance: lesson.pathId,
      bpm: Math.round(bpm * (1 + TEMPO_SPREAD * (random() - 0.5))),
      ...(task.quiz === 'stop'
        ? stopClip(answer, random)
        : settingClip(lesson, answer, random)),
    });
    const { voice } = calling('oneFive');
    return { answer, clip, replay: { ...clip, voice } };
  });
};
