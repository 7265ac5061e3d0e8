import * as v from 'valibot';
import { DANCES } from '../dances/index.js';

export const LEVELS = ['beginner', 'improver', 'advanced'];

export const ProfileSchema = v.object({
  // The anonymous install id. There is none until onboarding is finished.
  id: v.nullable(v.string()),
  level: v.picklist(LEVELS),
  danceFocus: v.pipe(v.array(v.picklist(DANCES)), v.nonEmpty()),
  latencyMs: v.pipe(v.number(), v.integer()),
  voiceOn: v.boolean(),
  // The counts that the voice says, by dance.
  voicePatterns: v.record(v.string(), v.string()),
  hapticOnOne: v.boolean(),
  keepPlaying: v.boolean(),
  locale: v.picklist(['en', 'es']),
});

export const newProfile = (locale) => ({
  id: null,
  level: 'beginner',
  danceFocus: ['salsa'],
  latencyMs: 0,
  voiceOn: false,
  voicePatterns: {},
  hapticOnOne: false,
  keepPlaying: false,
  locale,
});

export const voicePatternOf = ({ voicePatterns }, dance) =>
  voicePatterns[dance] ?? 'all';

export const PROFILE_MIGRATIONS = [
  // Version 1 had one pattern for all dances.
  ({ voicePattern = 'all', ...profile }) => ({
    voicePatterns: Object.fromEntries(DANCES.map((id) => [id, voicePattern])),
    keepPlaying: false,
    ...profile,
  }),
];
