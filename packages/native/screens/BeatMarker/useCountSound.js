import { clickStrokes } from '@unocho/core/audio';
import { countedBeats } from '@unocho/core/counting';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useLocale } from '../../hooks/useTranslator';
import { loadVoiceStrokes } from '../../playback/voiceClip';

// A run of presses on ±10 ms mixes the song once.
const SETTLE_MS = 200;

// A count would pull taps towards the beats that they are to replace, and a
// voice would hide the 1 that the dancer is listening for.
const FIXED_SOUNDS = { tap: 'off', ones: 'off', one: 'click', slip: 'click' };

const strokesOf = ({ beatMap, sound, language }, endMs) => {
  const beats = countedBeats(beatMap, 0, endMs);
  if (sound === 'click') return clickStrokes(beats);
  return loadVoiceStrokes(beats, { language, pattern: 'all' });
};

/**
 * Keeps the marking's count mixed into the song. Gives the sound's `name`
 * ('voice', 'click' or 'off'), `onChoose` if the step or task leaves a choice,
 * `isMixed`, any `problem`, and `playFrom(ms)`, which waits for the mix so that
 * the dancer never judges an earlier count.
 */
export const useCountSound = (song, player, { beatMap, analysis }, task) => {
  const language = useLocale();
  const [chosen, choose] = useState('voice');
  const fixed = analysis.canMix ? FIXED_SOUNDS[task] : 'off';
  const sound = fixed ?? chosen;
  const wanted = useMemo(
    () => (sound === 'off' ? null : { beatMap, sound, language }),
    [beatMap, sound, language],
  );
  const [count] = useDebounce(wanted, SETTLE_MS);
  const [mixed, setMixed] = useState({ count: null });

  const mix = useEffectEvent(async (signal) => {
    if ((player.getState().source?.count ?? null) === count) return null;
    const strokes = count && (await strokesOf(count, song.durationMs));
    if (signal.aborted) return null;
    signal.addEventListener('abort', player.cancelSwitch);
    return player.switchTo({ song, ...(count && { strokes, count }) });
  });
  useEffect(() => {
    const mixing = new AbortController();
    const finish = (problem) =>
      mixing.signal.aborted || setMixed({ count, problem });
    mix(mixing.signal).then(finish, finish);
    return () => mixing.abort();
  }, [count]);

  const [request, setRequest] = useState(null);
  const served = useRef(null);
  const isMixed = mixed.count === wanted;
  useEffect(() => {
    if (!isMixed || served.current === request) return;
    served.current = request;
    player.play();
  }, [isMixed, request, player]);

  const playFrom = (ms) => {
    player.pause();
    player.seek(ms);
    setRequest({ ms });
  };
  const onChoose = !fixed && choose;
  return { name: sound, onChoose, isMixed, problem: mixed.problem, playFrom };
};
