import { en } from './en/index.js';
import { es } from './es/index.js';

/** The words of each lesson, by language and then by the lesson's id. */
export const LESSON_TEXTS = { en, es };
