import { clickStrokes, mixOverWavInSteps } from '@unocho/core/audio';
import { beatsBetween } from '@unocho/core/beats';
import { runInSlices } from '@unocho/core/slices';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { loadSongWav } from '../../playback';

// A run of presses on ±10 ms mixes the song once.
const SETTLE_MS = 200;

const withClick = async (song, beatMap, signal) => {
  const plain = await loadSongWav(song);
  const clicks = clickStrokes(beatsBetween(beatMap, 0, song.durationMs));
  return runInSlices(mixOverWavInSteps(plain, clicks), { signal });
};

/**
 * Keeps a click on the beats of `beatMap` mixed into the player, or none for
 * null. Gives what went wrong, if the song could not be mixed.
 */
export const useClick = (song, player, beatMap) => {
  const [clicked] = useDebounce(beatMap, SETTLE_MS);
  const [problem, setProblem] = useState(null);

  const mix = useEffectEvent(async (signal) => {
    if ((player.getState().source?.clicked ?? null) === clicked) return;
    const wav = clicked && (await withClick(song, clicked, signal));
    if (signal.aborted) return;
    setProblem(null);
    signal.addEventListener('abort', player.cancelSwitch);
    await player.switchTo({ song, wav, clicked });
  });
  useEffect(() => {
    const mixing = new AbortController();
    mix(mixing.signal).catch(setProblem);
    return () => mixing.abort();
  }, [clicked]);

  return clicked && problem;
};
