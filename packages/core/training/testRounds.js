// Rounds and taps for this folder's tests.
import { planRound, scoreRound } from './index.js';

export const planOf = (mode, bpm = 120, rest = {}) =>
  planRound({ mode, piece: { dance: 'salsa', bpm }, ...rest });

export const tapsOn = ({ targets }, errorOf = () => 0) =>
  targets.map((target, index) => target.ms + errorOf(target, index));

export const play = (plan, errorOf) => scoreRound(plan, tapsOn(plan, errorOf));

export const byBeats = (beats) => (target) => beats * target.beatMs;
