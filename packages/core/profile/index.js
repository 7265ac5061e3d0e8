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
  voicePattern: v.string(),
  hapticOnOne: v.boolean(),
  locale: v.picklist(['en', 'es']),
});

export const newProfile = (locale) => ({
  id: null,
  level: 'beginner',
  danceFocus: ['salsa'],
  latencyMs: 0,
  voiceOn: false,
  voicePattern: 'all',
  hapticOnOne: false,
  locale,
});
