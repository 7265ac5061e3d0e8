import { sessionOf, TrainingSessionSchema } from '@unocho/core/training';
import * as v from 'valibot';
import { newId } from '../device/ids';
import { createSavedStore } from './savedStore';

/** The complete rounds of the Tap Trainer and "Find the 1", oldest first. */
export const useSessions = createSavedStore({
  name: 'sessions',
  schema: v.object({ sessions: v.array(TrainingSessionSchema) }),
  // Version 2 adds "Find the 1", whose rounds version 1 would drop as damaged.
  migrations: [(state) => state],
  initial: () => ({ sessions: [] }),
});

/** Adds a session, in place of an earlier save of the same one. */
export const saveSession = (session) => {
  const others = useSessions
    .getState()
    .sessions.filter(({ id }) => id !== session.id);
  return useSessions.setState({ sessions: [...others, session] });
};

export const saveRound = (round, result) =>
  saveSession(sessionOf(round, result, { id: newId(), now: Date.now() }));
