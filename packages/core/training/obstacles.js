import { hasClave } from '../band/index.js';
import { availabilityOf } from '../catalogue/index.js';
import { comingEight } from '../counting/index.js';
import { needsAudio, trustedSpans } from '../songs/index.js';
import { isTooLongToDecode } from '../waveform/index.js';
import { passagesOf } from './drops.js';
import { fitsRound } from './plan.js';

export const suitsMode = (dance, mode) =>
  mode !== 'claveHits' || hasClave(dance);

const dropObstacleOf = (song) => {
  if (passagesOf(song).length) return null;
  if (!trustedSpans(song).length) return 'unconfirmed';
  return song.doubts.length ? 'doubtful' : 'tooShort';
};

/** Why a song cannot be used in a mode, or in 'findOne'. Null if it can. */
export const obstacleOf = (song, mode, isLocked) => {
  const availability = availabilityOf(song, { isLocked });
  if (needsAudio(song)) return 'noAudio';
  if (availability !== 'ready') return availability;
  if (isTooLongToDecode(song)) return 'tooLong';
  if (!suitsMode(song.dance, mode)) return 'noClave';
  if (!song.beatMap) return 'unmapped';
  if (mode === 'findOne') return dropObstacleOf(song);
  return fitsRound(song, comingEight(song.beatMap, 0)) ? null : 'tooShort';
};
