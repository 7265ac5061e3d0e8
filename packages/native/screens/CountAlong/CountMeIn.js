import { firstJoinMs, SETTLING_TAPS, settlePulse } from '@unocho/core/joining';
import { formatTime } from '@unocho/core/songs';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pointer from 'lucide-react-native/icons/pointer';
import { PillButton } from '../../components/PillButton';
import { ProgressBar } from '../../components/ProgressBar';
import { countdownPad } from '../../components/song/countdownPad';
import { RestartOrOpen } from '../../components/song/RestartOrOpen';
import { TapPad } from '../../components/TapPad';
import { GRADIENTS } from '../../config/theme';
import { useCountdown } from '../../hooks/useCountdown';
import { useTranslator } from '../../hooks/useTranslator';
import { countInAt } from '../../stores/countAlong/join';

/** Joins a song without a 1: by a countdown, and then taps on any beats. */
export const CountMeIn = ({ song, onCancel }) => {
  const t = useTranslator();
  const countdown = useCountdown();
  const { ms, taps } = countdown;
  const fromMs = firstJoinMs(song);
  const seconds = Math.floor((fromMs - ms) / 1000);

  const tap = (atMs) => {
    const tapMs = countdown.timeAt(atMs);
    const aheadMs = settlePulse(song.beatMap, [...taps, tapMs]);
    if (aheadMs === null) countdown.addTap(atMs);
    else countInAt(tapMs - aheadMs, atMs);
  };
  const waiting = seconds > 0 && {
    icon: Hourglass,
    title: t('link.countIn.wait', { seconds }),
    hint: t('link.countIn.waitHint', { time: formatTime(fromMs) }),
    onTap: () => {},
  };

  return (
    <>
      <RestartOrOpen song={song} countdown={countdown} />
      <TapPad
        gradient={GRADIENTS.deep}
        icon={Pointer}
        title={t('link.countIn.pad')}
        hint={t(
          `link.countIn.${taps.length < SETTLING_TAPS ? 'hint' : 'uneven'}`,
        )}
        onTap={tap}
        {...(countdownPad(t, ms, countdown.start) ?? waiting)}
      />
      <ProgressBar
        label={t('link.countIn.pad')}
        parts={SETTLING_TAPS}
        share={Math.min(taps.length, SETTLING_TAPS - 1) / SETTLING_TAPS}
      />
      <PillButton
        kind="outline"
        label={t('link.countIn.cancel')}
        onPress={onCancel}
      />
    </>
  );
};
