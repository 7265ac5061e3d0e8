import { instrumentsOf, renderLoop } from '@unocho/core/band';
import { beatAtTime, COUNTS } from '@unocho/core/beats';
import { placeInNextLoop } from '@unocho/core/lab';
import { wrap } from '@unocho/core/numbers';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { afterPaint } from '../../device/afterPaint';
import { usePlayer } from '../../hooks/usePlayer';
import { loadBank } from '../../playback';
import { whenHeard } from '../../playback/whenHeard';

// A player's own looping leaves a gap, so each take hands over to the next.
// The first after a change is short, which is the quickest to load.
const FIRST_TAKE_MS = 20_000;
const LATER_TAKE_MS = 120_000;
const RENEW_WITH_MS_LEFT = 8000;
const LAST_TRIES_MS = 1000;
// A dragged slider would otherwise call off each change before it is heard.
const CHANGE_EVERY_MS = 300;

const switchTo = (player, piece, bank) => {
  const { source } = player.getState();
  const isRenewal = source?.piece === piece;
  const takeMs = isRenewal ? LATER_TAKE_MS : FIRST_TAKE_MS;
  const { wav, ...take } = renderLoop(piece, bank, takeMs);
  const next = { piece, ...take };
  return player.switchTo(
    { wav, ...next },
    {
      placeOf: (ms) => (source ? placeInNextLoop(source, next, ms) : 0),
      // Nobody waits for a renewal, so it can take its time to be in step.
      byMs: isRenewal ? source.durationMs - LAST_TRIES_MS : undefined,
    },
  );
};

/** Plays an eight of a piece without end, and follows changes to it. */
export const useLoop = (piece) => {
  const { player, source, status, isPlaying, problem } = usePlayer();
  const [error, setError] = useState(null);
  const wanted = useRef();

  const renew = useThrottledCallback(() => {
    const asked = wanted.current;
    afterPaint()
      .then(() => loadBank(instrumentsOf(asked)))
      .then((bank) => asked === wanted.current && switchTo(player, asked, bank))
      .then((failure) => setError(failure || null), setError);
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
    return whenHeard(player, source.durationMs - RENEW_WITH_MS_LEFT, renew);
  }, [isPlaying, source, player, renew]);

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
