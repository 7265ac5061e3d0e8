import {
  planRound,
  progressBarOf,
  resultOfRound,
  shownCountAt,
  stageAt,
} from '@unocho/core/training';
import Ear from 'lucide-react-native/icons/ear';
import Pointer from 'lucide-react-native/icons/pointer';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { createStore } from 'zustand';
import { useFrameValue } from '../../hooks/useFrameValue';
import { usePracticeTime } from '../../hooks/usePracticeTime';
import { useLocale, useTranslator } from '../../hooks/useTranslator';
import { CountDots } from '../CountDots';
import { HeaderAction } from '../IconButton';
import { Screen } from '../Screen';
import { TapPad } from '../TapPad';
import { LiveMeter } from './LiveMeter';
import { PlayedBar } from './PlayedBar';
import { loadRoundWav } from './roundWav';
import { usePlayThrough } from './usePlayThrough';

const PAD_ICONS = { countIn: Ear, muted: VolumeX };

const LiveCount = ({ plan, timeAt }) => (
  <CountDots count={useFrameValue(() => shownCountAt(plan, timeAt()))} />
);

/**
 * A whole screen that plays a round from the moment it is mounted, and saves
 * nothing. `onFinish` gets the score, or why there is none.
 */
export const Round = ({ round, title, onFinish }) => {
  const t = useTranslator();
  const language = useLocale();
  const [plan] = useState(() => planRound(round));
  // Outside this component's state, so that a tap renders only the meter.
  const [taps] = useState(() => createStore(() => ({ tapsMs: [] })));
  const { player, isLoading, stop } = usePlayThrough({
    makeWav: () => loadRoundWav(plan, language),
    rate: plan.rate,
    onEnd: (ending) =>
      onFinish(resultOfRound(plan, taps.getState().tapsMs, ending)),
  });
  usePracticeTime(!isLoading);

  const timeAt = () => player.heardAt() / plan.rate;
  const addTap = (atMs) =>
    taps.setState(({ tapsMs }) => ({
      tapsMs: [...tapsMs, player.tappedAt(atMs) / plan.rate],
    }));
  const stage = useFrameValue(() => stageAt(plan, timeAt()));
  const { fromMs, parts } = progressBarOf(plan);

  return (
    <Screen
      title={title}
      hasBack={false}
      hasDock={false}
      actions={
        <HeaderAction icon={X} label={t('trainer.round.stop')} onPress={stop} />
      }>
      <PlayedBar
        parts={parts}
        readShare={() => (timeAt() - fromMs) / (plan.endMs - fromMs)}
      />
      {plan.helps.numbers && <LiveCount plan={plan} timeAt={timeAt} />}
      <LiveMeter
        plan={plan}
        taps={taps}
        stage={isLoading ? 'loading' : stage}
      />
      <TapPad
        icon={PAD_ICONS[stage] ?? Pointer}
        title={t(`trainer.pad.${plan.mode}`)}
        buzzes={stage !== 'muted'}
        onTap={addTap}
      />
    </Screen>
  );
};
