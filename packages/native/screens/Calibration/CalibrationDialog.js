import { useNavigation } from '@react-navigation/native';
import {
  LEAST_CALIBRATION_TAPS,
  MAX_LATENCY_MS,
  MIN_LATENCY_MS,
} from '@unocho/core/calibration';
import { clamp } from '@unocho/core/numbers';
import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { ChipChoice } from '../../components/Chip';
import { Group, GroupTitle } from '../../components/Group';
import { Column, Row } from '../../components/Layout';
import { Notice, ProblemNotice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { Stepper } from '../../components/Stepper';
import { useTranslator } from '../../hooks/useTranslator';
import { useProfile } from '../../stores/profile';
import { setLatency } from '../../stores/trainer';
import { CalibrationPage } from './CalibrationPage';
import { FlashCheck } from './FlashCheck';
import { Measuring } from './Measuring';

const STEP_MS = 10;
const SHORTCUTS_MS = [0, 150, 300];
const LIMITS = {
  least: LEAST_CALIBRATION_TAPS,
  min: MIN_LATENCY_MS,
  max: MAX_LATENCY_MS,
};

const Outcome = ({ latencyMs, refusal, problem }) => {
  const t = useTranslator();
  if (problem) return <ProblemNotice error={problem} />;
  if (refusal) {
    const text = t(`trainer.calibration.refusals.${refusal}`, LIMITS);
    return <Notice kind="warning" text={text} />;
  }
  return latencyMs === undefined ? (
    <AppText tone="note" isCentred>
      {t('trainer.calibration.intro')}
    </AppText>
  ) : (
    <Notice
      kind="good"
      text={t(`trainer.calibration.${latencyMs < 0 ? 'early' : 'measured'}`, {
        ms: Math.abs(latencyMs),
      })}
    />
  );
};

export const CalibrationDialog = () => {
  const t = useTranslator();
  const navigation = useNavigation();
  const latencyMs = useProfile((profile) => profile.latencyMs);
  const [isMeasuring, setIsMeasuring] = useState(false);
  const [outcome, setOutcome] = useState({});
  const isSet = 'latencyMs' in outcome;
  const inMs = (ms) => t('trainer.ms', { ms });
  const measure = () => setIsMeasuring(true);

  const finish = (found) => {
    if ('latencyMs' in found) setLatency(found.latencyMs);
    setOutcome(found);
    setIsMeasuring(false);
  };

  const setByHand = (ms) => {
    setLatency(ms);
    setOutcome(isSet ? { latencyMs: ms } : {});
  };

  if (isMeasuring) return <Measuring onFinish={finish} />;

  const buttons = isSet ? (
    <Row>
      <PillButton
        fills
        kind="outline"
        label={t('trainer.calibration.again')}
        onPress={measure}
      />
      <PillButton fills label={t('common.done')} onPress={navigation.goBack} />
    </Row>
  ) : (
    <PillButton label={t('trainer.calibration.start')} onPress={measure} />
  );
  return (
    <CalibrationPage
      closeLabel={t('common.close')}
      onClose={navigation.goBack}
      footer={buttons}>
      <Column accessible gap={0}>
        <GroupTitle isCentred>
          {t(`trainer.calibration.${latencyMs < 0 ? 'tapOffset' : 'delay'}`)}
        </GroupTitle>
        <AppText variant="display" tone="accent" isCentred>
          {inMs(latencyMs)}
        </AppText>
      </Column>
      <Outcome {...outcome} />
      <Group title={t('trainer.calibration.byHand')}>
        <Stepper
          label={t('trainer.calibration.delay')}
          text={inMs(latencyMs)}
          canLower={latencyMs > MIN_LATENCY_MS}
          canRaise={latencyMs < MAX_LATENCY_MS}
          onStep={(step) =>
            setByHand(
              clamp(latencyMs + step * STEP_MS, MIN_LATENCY_MS, MAX_LATENCY_MS),
            )
          }
        />
        <ChipChoice
          label={t('trainer.calibration.byHand')}
          justify="center"
          options={SHORTCUTS_MS}
          labelOf={inMs}
          value={latencyMs}
          onChange={setByHand}
        />
      </Group>
      <FlashCheck />
    </CalibrationPage>
  );
};
