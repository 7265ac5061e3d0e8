import { instrumentsOf, renderLoop } from '@unocho/core/band';
import { beatAtTime, COUNTS } from '@unocho/core/beats';
import { placeInNextLoop } from '@unocho/core/lab';
import { wrap } from '@unocho/core/numbers';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { afterPaint } from '../../device/afterPaint';
import { usePlayer } from '../../hooks/usePlayer';
import { loadBank } from '../../playback';

// A player's own looping leaves a gap, so each take hands over to the next.
// The first after a change is short, which is the quickest to load.
const FIRST_TAKE_MS = 20_000;
const LATER_TAKE_MS = 120_000;
const RENEW_WITH_MS_LEFT = 8000;
// A dragged slider would otherwise call off each change before it is heard.
const CHANGE_EVERY_MS = 300;

const switchTo = (player, piece, bank) => {
  const { source } = player.getState();
  const takeMs = source?.piece === piece ? LATER_TAKE_MS : FIRST_TAKE_MS;
  const { wav, ...take } = renderLoop(piece, bank, takeMs);
  const next = { piece, ...take };
  const playing = source ?? next;
  player.switchTo(
    { wav, ...next },
    { placeOf: (ms) => placeInNextLoop(playing, next, ms) },
  );
};

/** Plays an eight of a piece without end, and follows changes to it. */
export const useLoop = (piece) => {
  const { player, status, isPlaying, problem } = usePlayer();
  const [error, setError] = useState(null);
  const wanted = useRef();

  const renew = useThrottledCallback(() => {
    const asked = wanted.current;
    afterPaint()
      .then(() => loadBank(instrumentsOf(asked)))
      .then((bank) => {
        if (asked === wanted.current) switchTo(player, asked, bank);
        setError(null);
      })
      .catch(setError);
  }, CHANGE_EVERY_MS);
  useEffect(() => {
    wanted.current = piece;
    renew();
    return () => {
      wanted.current = null;
    };
  }, [piece, renew]);

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => {
      if (player.getState().durationMs - player.heardAt() < RENEW_WITH_MS_LEFT)
        renew();
    }, RENEW_WITH_MS_LEFT / 3);
    return () => clearInterval(timer);
  }, [isPlaying, player, renew]);

  /** How far the ear is through the eight, from 0 to 1, or null in silence. */
  const readShare = useCallback(() => {
    const now = player.getState();
    return now.status === 'playing'
      ? wrap(beatAtTime(now.source.beatMap, player.heardAt()) / COUNTS, 1)
      : null;
  }, [player]);

  return {
    isPlaying,
    isReady: !['empty', 'failed'].includes(status),
    toggle: player.toggle,
    readShare,
    renew,
    problem: error ?? problem,
  };
};
