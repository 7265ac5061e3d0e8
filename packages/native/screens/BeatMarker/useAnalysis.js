import { danceOf } from '@unocho/core/dances';
import {
  followTaps,
  measureFeatures,
  proposeMap,
} from '@unocho/core/listening';
import { Problem } from '@unocho/core/problems';
import { runInSlices } from '@unocho/core/slices';
import { useEffect, useMemo, useState } from 'react';
import { afterPaint } from '../../device/afterPaint';
import { logError } from '../../device/errorLog';
import { useSongOutline } from '../../hooks/useSongOutline';

// Each step of progress draws the screen again.
const PROGRESS_STEPS = 4;

const NO_PULSE = new Problem('marker.follow.noPulse');

// Runs the generator that `start` gives, and tells only of the latest.
const useSlices = (start) => {
  const [job, setJob] = useState({});
  useEffect(() => {
    if (!start) return;
    const running = new AbortController();
    const { signal } = running;
    const tell = (news) => signal.aborted || setJob({ start, ...news });
    let shown = 0;
    const onProgress = (share) => {
      const progress = Math.floor(share * PROGRESS_STEPS) / PROGRESS_STEPS;
      if (progress > shown) tell({ progress: (shown = progress) });
    };
    afterPaint()
      .then(() => runInSlices(start(), { signal, onProgress }))
      .then(
        (result) => tell({ result, isDone: true }),
        (error) => {
          logError(error);
          tell({ error, isDone: true });
        },
      );
    return () => running.abort();
  }, [start]);
  return { progress: 0, ...(job.start === start && job) };
};

/**
 * Listens to a file song at once, and follows the user's `marks` when there are
 * some. It gives the analysis that `markingOf` takes, the `peaks` to draw, and
 * `isBusy`, `progress` and any `problem`.
 */
export const useAnalysis = (song, marks) => {
  const dance = danceOf(song.dance);
  const { mono, peaks, problem: unread } = useSongOutline(song);
  const measuring = useSlices(
    useMemo(() => mono && (() => measureFeatures(mono)), [mono]),
  );
  const features = measuring.result;
  const proposing = useSlices(
    useMemo(
      () => features && (() => proposeMap(features, dance)),
      [features, dance],
    ),
  );
  const { result: proposal = null, isDone: hasListened } = proposing;
  const following = useSlices(
    useMemo(
      () =>
        hasListened &&
        marks &&
        (() => followTaps(features, marks, { dance, proposal })),
      [hasListened, features, marks, dance, proposal],
    ),
  );
  const followed = following.result;
  const last = marks ? following : proposing;
  const problem =
    unread ??
    measuring.error ??
    last.error ??
    (following.isDone && !followed ? NO_PULSE : null);

  return {
    onsets: features?.onsets,
    proposal,
    followed,
    peaks,
    canMix: Boolean(song.fileUri) && !unread,
    isBusy: Boolean(song.fileUri) && !problem && !last.isDone,
    progress: hasListened
      ? following.progress
      : ((features ? 1 : measuring.progress) + proposing.progress) / 2,
    problem,
  };
};
