import {
  calibrationWav,
  clickAtTime,
  LISTENING_CLICKS,
  measureLatency,
  TAPPED_CLICKS,
} from '@unocho/core/calibration';
import Ear from 'lucide-react-native/icons/ear';
import Pointer from 'lucide-react-native/icons/pointer';
import { useRef } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Note } from '../../components/Note';
import { PlayedBar } from '../../components/round/PlayedBar';
import { usePlayThrough } from '../../components/round/usePlayThrough';
import { TapPad } from '../../components/TapPad';
import { useFrameValue } from '../../hooks/useFrameValue';
import { useTranslator } from '../../hooks/useTranslator';
import { CalibrationPage } from './CalibrationPage';

/** Nothing here moves with the click, or the eye would be measured instead. */
export const Measuring = ({ onFinish }) => {
  const t = useTranslator();
  const tapsMs = useRef([]);
  const { player, stop } = usePlayThrough({
    makeWav: calibrationWav,
    onEnd: ({ status, problem }) => {
      if (status === 'ended') onFinish(measureLatency(tapsMs.current));
      else
        onFinish(status === 'interrupted' ? { refusal: status } : { problem });
    },
  });
  const clickNow = () => clickAtTime(player.clock.timeAt(performance.now()));
  const stage = useFrameValue(() =>
    clickNow() < LISTENING_CLICKS - 0.5 ? 'listen' : 'tap',
  );
  return (
    <CalibrationPage closeLabel={t('trainer.calibration.stop')} onClose={stop}>
      <PlayedBar
        readShare={() => clickNow() / (LISTENING_CLICKS + TAPPED_CLICKS - 1)}
      />
      <Card gap={0}>
        <AppText variant="title" isCentred>
          {t(`trainer.calibration.${stage}.title`)}
        </AppText>
        <Note isCentred>{t(`trainer.calibration.${stage}.note`)}</Note>
      </Card>
      <TapPad
        icon={stage === 'listen' ? Ear : Pointer}
        title={t('trainer.calibration.pad')}
        onTap={(atMs) => tapsMs.current.push(player.clock.timeAt(atMs))}
      />
    </CalibrationPage>
  );
};
