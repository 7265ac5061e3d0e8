import { sessionOf, TrainingSessionSchema } from '@unocho/core/training';
import * as v from 'valibot';
import { newId } from '../device/ids';
import { createSavedStore } from './savedStore';

/** The Tap Trainer's complete rounds, oldest first. */
export const useSessions = createSavedStore({
  name: 'sessions',
  schema: v.object({ sessions: v.array(TrainingSessionSchema) }),
  initial: () => ({ sessions: [] }),
});

export const saveSession = (round, result) => {
  const session = sessionOf(round, result, { id: newId(), now: Date.now() });
  const { sessions } = useSessions.getState();
  return useSessions.setState({ sessions: [...sessions, session] });
};
