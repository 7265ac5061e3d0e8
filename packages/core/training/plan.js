import { eightsOf, layoutOf } from '../band/index.js';
import {
  beatAtTime,
  beatLengthMs,
  beatOfEight,
  bpmOf,
  countOfBeat,
  COUNTS,
  timeOfBeat,
} from '../beats/index.js';
import { range, roundToTenth } from '../numbers/index.js';
import { targetCounts } from './modes.js';

/*
 * A round is plain data.
 *
 *   mode            picks the targets
 *   piece           what the band plays. Its `eights` repeat to fill the round
 *   song            in place of a piece, with fromEight, rate and clave
 *   eights          how many are scored
 *   helps           { numbers, dot, voice }, where voice names a pattern
 *   entersAtRandom  the band comes in on any count, and nobody counts it in
 */

const USUAL_EIGHTS = 4;
// With one target in each, it takes this many to forgive two missed taps.
const ONLY_ONE_EIGHTS = 10;
const LISTENING_EIGHTS = 3;
const LEAD_IN_MS = 600;
// Longer than any latency, so that the file outlasts the last tap.
const RING_OUT_MS = 1100;
const LAST_HIT = { counts: 4, break: 'X---.... ........' };

const bandMusic = ({ piece, entersAtRandom }, scoredEights, random) => {
  const fromEight = entersAtRandom ? LISTENING_EIGHTS : 1;
  const changes = Array.isArray(piece.eights) ? piece.eights : [{}];
  const eights = range(fromEight + scoredEights).map(
    (index) => changes[index % changes.length],
  );
  const arranged = {
    ...piece,
    eights: [...eights, { ...eights.at(-1), ...LAST_HIT }],
    enterAtBeat: entersAtRandom ? 1 + Math.floor(random() * (COUNTS - 1)) : 0,
  };
  const { beatMap, firstBeat } = layoutOf(arranged);
  return {
    source: { piece: arranged },
    beatMap,
    clave: eightsOf(arranged)[fromEight],
    firstBeat,
    startBeat: beatOfEight(beatMap, fromEight),
    endBeat: beatOfEight(beatMap, eights.length),
  };
};

const songMusic = ({ song, fromEight = 0, clave }, scoredEights) => {
  const startBeat = beatOfEight(song.beatMap, fromEight);
  return {
    source: { song },
    beatMap: song.beatMap,
    clave,
    firstBeat: startBeat - COUNTS,
    startBeat,
    endBeat: startBeat + scoredEights * COUNTS,
  };
};

/** Whether a song goes on for a whole round after the 1 of an eight. */
export const fitsRound = (song, fromEight) => {
  const { endBeat } = songMusic({ song, fromEight }, USUAL_EIGHTS);
  return timeOfBeat(song.beatMap, endBeat - 1) < song.durationMs;
};

/** A song's beat map in the time of a passage that starts at `fromMs`. */
export const asHeard = ({ bpm, anchors, restarts }, fromMs, rate) => ({
  bpm: bpm * rate,
  anchors: anchors.map(([beat, ms]) => [beat, (ms - fromMs) / rate]),
  restarts,
});

/** Silent count mutes the last two bars of every four. */
export const isMutedBeat = ({ mode, startBeat, endBeat }, beat) =>
  mode === 'silent' &&
  beat < endBeat &&
  Math.floor((beat - startBeat) / COUNTS) % 2 === 1;

/** The count of a beat, or of the "and" halfway to the next. */
export const countOfPlace = (beatMap, place) =>
  countOfBeat(beatMap, Math.floor(place)) + place - Math.floor(place);

const targetsOf = (frame) => {
  const { beatMap, counts, startBeat, endBeat } = frame;
  return range(2 * (endBeat - startBeat))
    .map((halves) => startBeat + halves / 2)
    .map((beat) => ({
      beat,
      count: countOfPlace(beatMap, beat),
      ms: timeOfBeat(beatMap, beat),
      beatMs: beatLengthMs(beatMap, Math.floor(beat)),
      isMuted: isMutedBeat(frame, beat),
    }))
    .filter(({ count }) => counts.includes(count));
};

/**
 * Lays a round out. Times are those of a clock on the wall, from the start of
 * the round's audio: at half speed, a second of the song takes two.
 */
export const planRound = (round, random = Math.random) => {
  const { mode, rate = 1, entersAtRandom = false } = round;
  const eights =
    round.eights ?? (mode === 'onlyOne' ? ONLY_ONE_EIGHTS : USUAL_EIGHTS);
  const music = (round.song ? songMusic : bandMusic)(round, eights, random);
  const { firstBeat, startBeat, endBeat } = music;
  const fromMs = timeOfBeat(music.beatMap, firstBeat) - LEAD_IN_MS * rate;
  const beatMap = asHeard(music.beatMap, fromMs, rate);
  const counts = targetCounts({ mode, clave: music.clave });
  const frame = { mode, counts, beatMap, firstBeat, startBeat, endBeat };
  const targets = targetsOf(frame);
  const msOf = (beat) => timeOfBeat(beatMap, beat);
  const [startMs, endMs] = [msOf(startBeat), msOf(endBeat)];
  return {
    ...frame,
    source: { ...music.source, fromMs },
    rate,
    isCountedIn: !entersAtRandom,
    helps: { numbers: !entersAtRandom, dot: true, voice: null, ...round.helps },
    bpm: roundToTenth(bpmOf((endMs - startMs) / (endBeat - startBeat))),
    targets,
    startMs,
    endMs,
    opensMs: msOf(targets[0].beat - 0.5),
    closesMs: msOf(Math.max(endBeat - 1, targets.at(-1).beat) + 0.5),
    durationMs: endMs + RING_OUT_MS,
  };
};

/**
 * 'countIn', 'tapping', 'muted' or 'over'. With no count-in it is 'finding'
 * throughout, since a change on the screen would show where the 1 is.
 */
export const stageAt = (plan, ms) => {
  if (ms >= plan.endMs) return 'over';
  if (isMutedBeat(plan, beatAtTime(plan.beatMap, ms))) return 'muted';
  if (!plan.isCountedIn) return 'finding';
  return ms < Math.min(plan.opensMs, plan.startMs) ? 'countIn' : 'tapping';
};
