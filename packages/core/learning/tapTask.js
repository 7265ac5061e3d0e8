// Help fades in this order along every path.
const HELPS = {
  voice: { numbers: true, dot: true, voice: 'all' },
  guide: { numbers: false, dot: true, voice: null },
  band: { numbers: false, dot: true, voice: null },
  arrangement: { numbers: false, dot: false, voice: null },
};

/** The trainer's round for a lesson. */
export const roundOfLesson = ({ pathId, help, task }, bpm) => ({
  mode: task.mode,
  eights: task.eights,
  piece: { ...task.piece, dance: pathId, bpm },
  helps: { ...HELPS[help], voice: task.voice ?? HELPS[help].voice },
  entersAtRandom: help === 'arrangement',
});

/**
 * Beginners tap early and unevenly, so only the right beat counts while they
 * have help, and wherever the point is to find the 1.
 */
export const gradingOf = ({ help, skill }) =>
  ['voice', 'guide'].includes(help) || skill === 'beat1'
    ? 'accuracy'
    : 'timing';
