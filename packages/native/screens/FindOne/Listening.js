import { hasSettled } from '@unocho/core/training';
import Ear from 'lucide-react-native/icons/ear';
import { useEffect, useEffectEvent, useState } from 'react';
import { loadRoundWav } from '../../components/round/roundWav';
import { usePlayThrough } from '../../components/round/usePlayThrough';
import { TapPad } from '../../components/TapPad';
import { usePracticeTime } from '../../hooks/usePracticeTime';
import { useTranslator } from '../../hooks/useTranslator';
import { DropPage } from './DropPage';

// The music plays on for a moment, so that the last tap does not cut it off.
const PLAY_ON_MS = 700;

/** Plays a drop. Nothing here moves with the music, or it would show the 1. */
export const Listening = ({ drop, answers, onAnswer, onMishap }) => {
  const t = useTranslator();
  const [tapsMs, setTapsMs] = useState([]);
  const { player, isLoading, stop } = usePlayThrough({
    makeWav: () => loadRoundWav(drop),
    onEnd: (ending) =>
      ['ended', 'stopped'].includes(ending.status)
        ? onAnswer(tapsMs)
        : onMishap(ending),
  });
  usePracticeTime(!isLoading);

  const isSettled = hasSettled(drop, tapsMs);
  const finish = useEffectEvent(stop);
  useEffect(() => {
    if (!isSettled) return;
    const timer = setTimeout(() => finish(), PLAY_ON_MS);
    return () => clearTimeout(timer);
  }, [isSettled]);

  const addTap = (atMs) => {
    const ms = player.clock.timeAt(atMs);
    setTapsMs((earlier) => [...earlier, ms]);
  };

  return (
    <DropPage
      answers={answers}
      number={answers.length + 1}
      title={t('findOne.listening.title')}
      text={t('findOne.listening.text')}
      action={{
        kind: 'outline',
        label: t('findOne.listening.reveal'),
        isDisabled: isLoading,
        onPress: stop,
      }}>
      <TapPad
        icon={Ear}
        title={t('trainer.pad.onlyOne')}
        hint={t(
          isLoading ? 'trainer.stages.loading.note' : 'findOne.listening.hint',
        )}
        isDisabled={isLoading}
        onTap={addTap}
      />
    </DropPage>
  );
};
