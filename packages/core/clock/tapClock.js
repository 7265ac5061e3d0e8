/** The clock of a song in another app: a tap says where the song is. */
export const createTapClock = () => {
  let songMs = 0;
  let startedAtMs = null;

  const timeAt = (atMs) =>
    startedAtMs === null ? songMs : songMs + (atMs - startedAtMs);

  return {
    timeAt,
    isRunning: () => startedAtMs !== null,
    /** The song was at `ms` at that instant, and is playing on. */
    start: (ms, atMs) => {
      songMs = ms;
      startedAtMs = atMs;
    },
    stopAt: (ms) => {
      songMs = ms;
      startedAtMs = null;
    },
  };
};
