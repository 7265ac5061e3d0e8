import { LEVELS } from '../profile/index.js';
import { exampleOf } from './examples.js';
import { bachata } from './paths/bachata.js';
import { kizomba } from './paths/kizomba.js';
import { merengue } from './paths/merengue.js';
import { rumba } from './paths/rumba.js';
import { salsa } from './paths/salsa.js';

const PATHS = { salsa, bachata, merengue, kizomba, rumba };

const SLOWER_SHARE = 0.8;

export const LESSONS = Object.entries(PATHS).flatMap(
  ([pathId, { opensAt, freeLessons, lessons }]) =>
    lessons.map(({ name, ...lesson }, index) => {
      const order = index + 1;
      return {
        ...lesson,
        id: `${pathId}-${name}`,
        pathId,
        order,
        minLevel: LEVELS.filter((level) => opensAt[level] <= order).at(-1),
        premium: order > freeLessons,
      };
    }),
);

export const lessonById = (id) => LESSONS.find((lesson) => lesson.id === id);

export const lessonsOf = (dance) =>
  LESSONS.filter(({ pathId }) => pathId === dance);

export const lessonAfter = ({ pathId, order }) => lessonsOf(pathId)[order];

export const kindOf = ({ task }) => (task.quiz ? 'listening' : 'tapping');

const CARD_MINUTES = 0.5;
const TASK_MINUTES = { tapping: 1, listening: 2.5 };

export const minutesOf = (lesson) =>
  Math.ceil(lesson.cards.length * CARD_MINUTES + TASK_MINUTES[kindOf(lesson)]);

export const tempoOf = ({ pathId }, { level, isSlower }) =>
  Math.round(PATHS[pathId].bpm[level] * (isSlower ? SLOWER_SHARE : 1));

export const exampleOfCard = ({ pathId, cards }, index, bpm) =>
  exampleOf({ ...cards[index], dance: pathId, bpm });
