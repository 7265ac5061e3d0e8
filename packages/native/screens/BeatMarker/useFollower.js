import { followBeats, measureOnsets } from '@unocho/core/following';
import { Problem } from '@unocho/core/problems';
import { runInSlices } from '@unocho/core/slices';
import { MONO_RATE_HZ } from '@unocho/core/waveform';
import { useEffect, useMemo, useState } from 'react';
import { afterPaint } from '../../device/afterPaint';
import { useSongOutline } from '../../hooks/useSongOutline';

// Each step of progress draws the screen again.
const PROGRESS_STEPS = 8;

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
        (error) => tell({ error, isDone: true }),
      );
    return () => running.abort();
  }, [start]);
  return { progress: 0, ...(job.start === start && job) };
};

/**
 * Listens to a file song at once, and follows its beat from the `marks` when
 * there are some. `stage` is listening, ready, following, followed or failed.
 */
export const useFollower = (song, marks) => {
  const { mono, peaks, problem: unread } = useSongOutline(song);
  const listening = useSlices(
    useMemo(() => mono && (() => measureOnsets(mono, MONO_RATE_HZ)), [mono]),
  );
  const onsets = listening.result;
  const following = useSlices(
    useMemo(
      () => onsets && marks && (() => followBeats(onsets, marks)),
      [onsets, marks],
    ),
  );
  const followed = following.result;
  const problem =
    unread ??
    listening.error ??
    following.error ??
    (following.isDone && !followed ? NO_PULSE : null);

  const stageOf = () => {
    if (!song.fileUri) return null;
    if (problem) return 'failed';
    if (!onsets) return 'listening';
    if (!marks) return 'ready';
    return followed ? 'followed' : 'following';
  };
  const stage = stageOf();
  return {
    stage,
    isBusy: stage === 'listening' || stage === 'following',
    progress: (onsets ? following : listening).progress,
    problem,
    peaks,
    onsets,
    followed,
  };
};
