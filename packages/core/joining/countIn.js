import {
  beatAtTime,
  beatLengthMs,
  timeOfBeat,
  timeOfEight,
  withoutBounces,
} from '../beats/index.js';
import { mean } from '../numbers/index.js';
import { joinEightFrom } from './joinPlaces.js';

/*
 * "Count me in" joins a song without a 1. The countdown gives the place in the
 * song to within a beat or so, and taps on any beats put it on the pulse.
 */

/** Time enough to reach the phone's own play button. */
export const COUNTDOWN_MS = 3000;

export const SETTLING_TAPS = 8;
// Of 1 for taps that all fall on the same part of their beats. Taps that
// scatter by an eighth of a beat come to 0.73.
const LEAST_AGREEMENT = 0.7;

/** From when in the song the map has beats that taps can settle on. */
export const firstJoinMs = (song) =>
  timeOfEight(song.beatMap, joinEightFrom(song, 0));

/**
 * How far the countdown's clock runs ahead of the music, by the latest taps,
 * which are times on that clock. Null until enough of them agree on a pulse.
 */
export const settlePulse = (map, touches) => {
  const taps = withoutBounces(touches).slice(-SETTLING_TAPS);
  if (taps.length < SETTLING_TAPS) return null;
  // A mean of angles, as just before a beat is close to just after it.
  const angles = taps.map((ms) => 2 * Math.PI * beatAtTime(map, ms));
  const [x, y] = [Math.cos, Math.sin].map((part) => mean(angles.map(part)));
  if (Math.hypot(x, y) < LEAST_AGREEMENT) return null;
  const beatMs = beatLengthMs(map, beatAtTime(map, mean(taps)));
  return (Math.atan2(y, x) / (2 * Math.PI)) * beatMs;
};

/** The time that is some whole beats on in a map, or back. */
export const beatsFrom = (map, ms, beats) =>
  timeOfBeat(map, beatAtTime(map, ms) + beats);
