import { timeOfEight } from '@unocho/core/beats';
import { joinFacts } from '@unocho/core/songs';
import { roundOf, tipFor } from '@unocho/core/training';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { AgainOrDone } from '../../components/round/AgainOrDone';
import { CheckOneNotice } from '../../components/round/CheckOneNotice';
import { Round } from '../../components/round/Round';
import { RoundResult } from '../../components/round/RoundResult';
import { Screen } from '../../components/Screen';
import { isFileMissing, MissingFile } from '../../components/song/MissingFile';
import { useTranslator } from '../../hooks/useTranslator';
import { saveRound } from '../../stores/sessions';
import { useSetup } from './useSetup';

export const RoundScreen = ({ navigation }) => {
  const t = useTranslator();
  const { setup, song } = useSetup();
  // Opened by its address, it waits: a browser makes no sound before a press.
  const [hasStarted, setHasStarted] = useState(() =>
    navigation.getState().routes.some(({ name }) => name === 'Trainer'),
  );
  const [result, setResult] = useState(null);
  const round = roundOf({ setup, song });
  const title = joinFacts(
    t(`trainer.modes.${setup.mode}.name`),
    song?.title ?? t('common.bpm', { bpm: setup.bpm }),
  );

  const finish = (finished) => {
    if (finished.status === 'complete') saveRound(round, finished);
    setResult({ ...finished, fileUri: song?.fileUri });
  };
  // The song has its audio back, so the round that failed can begin.
  if (result?.problem && result.fileUri !== song?.fileUri) {
    setResult(null);
    setHasStarted(false);
  }

  if (!hasStarted) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={Target}
          title={t('trainer.round.ready')}
          text={t(`trainer.modes.${setup.mode}.line`)}
          action={{
            label: t('trainer.setup.start'),
            onPress: () => setHasStarted(true),
          }}
        />
      </Screen>
    );
  }
  if (!result) return <Round round={round} title={title} onFinish={finish} />;
  return (
    <RoundResult
      result={result}
      title={title}
      tip={
        <Notice icon={Lightbulb} text={t(`trainer.tips.${tipFor(round)}`)} />
      }
      footer={<AgainOrDone onAgain={() => setResult(null)} />}>
      {song && isFileMissing(result.problem) && <MissingFile song={song} />}
      {song && result.suspectsMap && (
        <CheckOneNotice
          song={song}
          atMs={timeOfEight(song.beatMap, setup.fromEight)}
        />
      )}
    </RoundResult>
  );
};
