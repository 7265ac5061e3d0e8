import { BAND_TEMPO, rowsOf } from '@unocho/core/band';
import { COUNTS } from '@unocho/core/beats';
import { pieceOfMix, usualMix } from '@unocho/core/lab';
import { voicePatternOf } from '@unocho/core/profile';
import { withChoices } from '@unocho/core/training';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useMemo, useState } from 'react';
import { Card } from '../../components/Card';
import { CountDots } from '../../components/CountDots';
import { HeaderAction } from '../../components/IconButton';
import { ProblemNotice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { TempoSlider } from '../../components/TempoSlider';
import { useAwake } from '../../hooks/useAwake';
import { useFrameValue } from '../../hooks/useFrameValue';
import { usePracticeTime } from '../../hooks/usePracticeTime';
import { useTranslator } from '../../hooks/useTranslator';
import { useProfile } from '../../stores/profile';
import { MixChoices } from './MixChoices';
import { PartRow } from './PartRow';
import { PresetsSheet } from './PresetsSheet';
import { useLoop } from './useLoop';

const Count = ({ loop, length }) => {
  const count = useFrameValue(() => {
    const share = loop.readShare();
    return share === null ? null : (Math.floor(share * COUNTS) % length) + 1;
  }, loop.isPlaying);
  return <CountDots length={length} count={count} />;
};

export const LabScreen = () => {
  const t = useTranslator();
  const profile = useProfile();
  const { locale, voiceOn } = profile;
  const [mix, setMix] = useState(() => usualMix('salsa', voiceOn));
  const [showsPresets, setShowsPresets] = useState(false);

  const voicePattern = voicePatternOf(profile, mix.dance);
  const piece = useMemo(
    () => pieceOfMix(mix, { language: locale, pattern: voicePattern }),
    [mix, locale, voicePattern],
  );
  const rows = useMemo(() => rowsOf(piece), [piece]);
  const loop = useLoop(piece);
  useAwake();
  usePracticeTime(loop.isPlaying);

  return (
    <Screen
      title={t('lab.title')}
      actions={
        <HeaderAction
          icon={Bookmark}
          label={t('lab.presets.title')}
          onPress={() => setShowsPresets(true)}
        />
      }
      footer={
        <PillButton
          isIconFilled
          icon={loop.isPlaying ? Pause : Play}
          label={t(loop.isPlaying ? 'common.pause' : 'common.play')}
          isDisabled={!loop.isReady}
          onPress={loop.toggle}
        />
      }>
      <ProblemNotice error={loop.problem} onRetry={loop.renew} />
      <Count loop={loop} length={mix.count} />
      <Card gap={0} style={{ paddingVertical: 6 }}>
        {rows.map((row) => (
          <PartRow
            key={row.part}
            {...row}
            isSolo={mix.solo === row.part}
            readShare={loop.isPlaying && loop.readShare}
            onChange={setMix}
          />
        ))}
      </Card>
      <TempoSlider
        {...BAND_TEMPO}
        bpm={mix.bpm}
        onChange={(bpm) => setMix((before) => withChoices(before, { bpm }))}
      />
      <MixChoices mix={mix} onChange={setMix} />
      {showsPresets && (
        <PresetsSheet
          mix={mix}
          onLoad={setMix}
          onClose={() => setShowsPresets(false)}
        />
      )}
    </Screen>
  );
};
