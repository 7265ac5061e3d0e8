import { reporting } from '../slices/index.js';
import { hear } from './hearing.js';
import { sectionsOf } from './sections.js';
import { sureness } from './sureness.js';
import { findTempos } from './tempo.js';

/**
 * A song's count from its sound and its dance alone: a hearing, with suggested
 * `sections`. Null when there is no pulse. Yields its progress from 0 to 1.
 */
export function* proposeMap(features, dance) {
  const tempos = yield* reporting(
    () => 0,
    findTempos(features.onsets, dance.usualBpm),
  );
  const heard = yield* hear(features, tempos, dance);
  if (!heard) return null;
  const { beatMap } = heard.hearing;
  const [leastBpm, mostBpm] = dance.usualBpm;
  // Dancers may well count such a song at half or twice this tempo.
  const isUnusual = beatMap.bpm < leastBpm || beatMap.bpm > mostBpm;
  return {
    ...heard.hearing,
    ...(isUnusual && sureness()),
    sections: sectionsOf(heard, beatMap, dance),
  };
}
