import { openingEndMs } from '@unocho/core/joining';
import { clamp } from '@unocho/core/numbers';
import { useEffect, useEffectEvent } from 'react';
import { ProgressBar } from '../../components/ProgressBar';
import { countdownPad } from '../../components/song/countdownPad';
import { RestartOrOpen } from '../../components/song/RestartOrOpen';
import { TapPad } from '../../components/TapPad';
import { GRADIENTS } from '../../config/theme';
import { useCountdown } from '../../hooks/useCountdown';
import { useTranslator } from '../../hooks/useTranslator';
import { closeCountAlong } from '../../stores/countAlong/session';

/** Takes a tap on every 1, and calls `onEnd(taps)` once the song is far enough on. */
export const OpeningPass = ({ song, onEnd, children }) => {
  const t = useTranslator();
  const countdown = useCountdown();
  const { ms, taps } = countdown;
  const endMs = openingEndMs(song);

  const start = (atMs) => {
    // A docked count would sound over the song.
    closeCountAlong();
    countdown.start(atMs);
  };
  const isOver = ms >= endMs;
  const end = useEffectEvent(() => {
    countdown.reset();
    onEnd(taps);
  });
  useEffect(() => {
    if (isOver) end();
  }, [isOver]);

  const stage = taps.length ? 'every' : 'first';
  const seconds = Math.ceil((endMs - ms) / 1000);
  return (
    <>
      <RestartOrOpen song={song} countdown={countdown} />
      {ms === null ? (
        children
      ) : (
        <ProgressBar
          label={t('link.opening.title')}
          share={clamp(ms / endMs, 0, 1)}
        />
      )}
      <TapPad
        gradient={GRADIENTS.bright}
        title={t(`link.opening.${stage}.pad`)}
        titleVariant="display"
        hint={t(`link.opening.${stage}.hint`, { seconds })}
        onTap={countdown.addTap}
        {...countdownPad(t, ms, start)}
      />
    </>
  );
};
