const queues = new Map();

/** Runs `job` once every earlier job under the same name has ended. */
export const withLock = (name, job) => {
  const done = (queues.get(name) ?? Promise.resolve()).then(job, job);
  queues.set(name, done);
  return done;
};
