import { range } from '../numbers/index.js';
import { BAR, BEAT } from './lengths.js';
import { likenessByLag, onlyRepeats } from './repetition.js';
import { concatenated, distance, meanVector } from './vectors.js';

// Over two minutes each way, which keeps the work in step with the length.
const REACH_BARS = 96;
const REPEAT_SHARE = 0.1;
// Any cycle of chords has come round in this many bars.
const PASSAGE_BARS = 8;
const LEAST_VARIETY = 0.5;

// How far any passage sounds from the song as a whole.
const varietyOf = (sounds) => {
  const passages = range(sounds.length / PASSAGE_BARS).map((index) =>
    meanVector(sounds.slice(index * PASSAGE_BARS, (index + 1) * PASSAGE_BARS)),
  );
  const usual = meanVector(sounds);
  return Math.max(0, ...passages.map((passage) => distance(passage, usual)));
};

/**
 * Compares the bars that begin at the half beats `firsts`. `isVaried` is false
 * for one vamp or a click, whose ripples are no phrases. For each bar:
 *
 * - `timesMs`: when it begins
 * - `timbres` and `tones`, and `sounds`, which is both together
 * - `tune` and `groove`: its `likeness` to the bars around it, in notes and in
 *   rhythm, and the `repeats` among those
 */
export function* compareBars(halves, firsts) {
  const bars = { timesMs: [], timbres: [], tones: [] };
  const patterns = { tune: [], groove: [] };
  for (const first of firsts) {
    const all = (name) =>
      range(BAR).map((place) => (halves[first + place] ?? halves.at(-1))[name]);
    const tones = all('tones');
    const beatTones = range(BAR / BEAT).map((beat) =>
      meanVector(tones.slice(beat * BEAT, (beat + 1) * BEAT)),
    );
    patterns.tune.push(concatenated(beatTones));
    patterns.groove.push(concatenated([...all('attacks'), ...all('timbre')]));
    bars.timesMs.push(halves[first].ms);
    bars.timbres.push(meanVector(all('timbre')));
    bars.tones.push(meanVector(beatTones));
    yield;
  }
  const reach = Math.min(REACH_BARS, firsts.length);
  for (const [name, vectors] of Object.entries(patterns)) {
    const likeness = yield* likenessByLag(vectors, 1, reach);
    const repeats = yield* onlyRepeats(likeness, REPEAT_SHARE);
    bars[name] = { likeness, repeats };
  }
  const sounds = bars.timbres.map((timbre, bar) =>
    concatenated([timbre, bars.tones[bar]]),
  );
  return { ...bars, sounds, isVaried: varietyOf(sounds) >= LEAST_VARIETY };
}
