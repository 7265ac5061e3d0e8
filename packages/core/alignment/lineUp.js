import { danceOf } from '../dances/index.js';
import { measureFeatures, proposeMap } from '../listening/index.js';
import { mapOf, mayBeAnotherEdit, moveMap } from '../songs/index.js';
import { findShift } from './fit.js';
import { locateSignature } from './locate.js';
import { indexCopy } from './search.js';
import { makeSignature } from './signature.js';

/*
 * `audio` is { mono, durationMs }, with no `mono` if it could not be decoded.
 * A fitting is { fit, map }: the song's map on that audio, and how it fits.
 * - 'same': the signature was found, so the count is as right as it was.
 * - 'guessed': nothing speaks against this place, but someone should listen.
 * - 'edit': the same recording with parts added or taken out.
 * - 'other': another song or recording. The map has not moved.
 */

/** Whether the audio may be used without asking. */
export const isUsable = ({ fit }) => fit === 'same' || fit === 'guessed';

const unsure = (fit, map) => ({ fit, map: { ...map, oneStatus: 'unsure' } });

export function* fitBySignature(song, copy) {
  const found = yield* locateSignature(song.signature, copy);
  if (!found) return unsure('other', mapOf(song));
  // What was strange in the last copy need not be in this one.
  const own = song.doubts.filter(({ kind }) => kind !== 'otherEdit');
  const map = moveMap({ ...song, doubts: own }, song.signature, found.span);
  if (found.strangeSpans.length) {
    const doubts = found.strangeSpans
      .map((span) => ({ kind: 'otherEdit', ...span }))
      .concat(map.doubts)
      .sort((a, b) => a.startMs - b.startMs);
    return unsure('edit', { ...map, doubts });
  }
  return found.isAmbiguous ? unsure('guessed', map) : { fit: 'same', map };
}

const fitByLength = (song, audio) =>
  unsure(mayBeAnotherEdit(song, audio) ? 'edit' : 'guessed', mapOf(song));

function* fitByBeat(song, audio) {
  const features = yield* measureFeatures(audio.mono);
  // The map knows the tempo, so the sound need not choose between half and double.
  const { bpm } = song.beatMap;
  const dance = { ...danceOf(song.dance), usualBpm: [0.85 * bpm, 1.15 * bpm] };
  const proposal = yield* proposeMap(features, dance);
  const heard = { ...audio, onsets: features.onsets, proposal };
  const shiftMs = yield* findShift(song, heard);
  if (shiftMs === null) return unsure('other', mapOf(song));

  const at = (startMs) => ({ startMs, endMs: startMs + 1 });
  return unsure('guessed', {
    ...moveMap(song, at(0), at(shiftMs)),
    signature: yield* makeSignature(audio.mono),
  });
}

/** The fitting of a song on other audio. Any audio fits an unmapped song. */
export function* lineUp(song, audio) {
  if (!song.beatMap) return { fit: 'same', map: mapOf(song) };
  if (!audio.mono) return fitByLength(song, audio);
  if (!song.signature) return yield* fitByBeat(song, audio);
  return yield* fitBySignature(song, yield* indexCopy(audio.mono));
}

/**
 * Settles a clash in which their map is to replace mine, by moving it onto my
 * audio. One that is not for that audio replaces nothing.
 */
export function* replaceOnAudio({ mine, theirs }, audio) {
  const { fit, map } = yield* lineUp(theirs, audio);
  return isUsable({ fit })
    ? { mine, theirs: { ...theirs, ...map }, choice: 'replace', fit }
    : { mine, theirs, choice: 'keepBoth', fit: 'other' };
}

/** Why a fitting is not usable: 'other', its 'length', or an 'edit' from `atMs`. */
export const misfitOf = ({ fit, map }) => {
  const cut = map.doubts.find(({ kind }) => kind === 'otherEdit');
  return { cause: fit === 'edit' && !cut ? 'length' : fit, atMs: cut?.startMs };
};
