import { reporting } from '../slices/index.js';
import { hear } from './hearing.js';
import { sectionsOf } from './sections.js';
import { findTempos } from './tempo.js';

export function* proposeMap(features, dance) {
  const tempos = yield* reporting(
    () => 0,
    findTempos(features.onsets, dance.usualBpm),
  );
  const heard = yield* hear(features, tempos, dance);
  if (!heard) return null;
  const { hearing, halves } = heard;
  const sections = yield* reporting(
    () => 1,
    sectionsOf(halves, hearing.beatMap, dance),
  );
  return { ...hearing, sections };
}
