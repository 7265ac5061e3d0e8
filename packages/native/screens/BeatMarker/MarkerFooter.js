import { pressOne, startOnes } from '@unocho/core/marking';
import { Row } from '../../components/Layout';
import { ProblemNotice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { buzzForTap } from '../../device/haptics';
import { useTranslator } from '../../hooks/useTranslator';
import { SomethingIsOff } from './Repairs';
import { RangeAlert } from './TapStep';
import { useSaveBeats } from './useSaveBeats';

const ThisIsOne = ({ song, playback, marking, goTo }) => {
  const t = useTranslator();
  const isLink = song.source === 'link';
  const onTap = (atMs) => {
    buzzForTap();
    marking.edit(isLink ? startOnes : pressOne, playback.player.tappedAt(atMs));
    if (isLink && marking.blocker !== 'range') goTo('one');
  };
  return (
    <PillButton
      fills
      label={t('marker.one.pad')}
      isDisabled={!marking.beatMap || !playback.isPlaying}
      onTap={onTap}
    />
  );
};

const StepButton = ({ step, task, ...parts }) => {
  const t = useTranslator();
  const { blocker, analysis } = parts.marking;
  const isOverview = step === 'check' && !task;
  const lacksOne = isOverview && blocker === 'noOne' && !analysis.isBusy;
  if (lacksOne || (step === 'tap' && blocker)) return <ThisIsOne {...parts} />;
  if (isOverview) return <SomethingIsOff {...parts} />;
  return (
    <PillButton
      fills
      kind="outline"
      label={t(task ? 'common.done' : 'marker.steps.check')}
      onPress={() => parts.goTo('check')}
    />
  );
};

export const MarkerFooter = (parts) => {
  const t = useTranslator();
  const { blocker } = parts.marking;
  const save = useSaveBeats(parts.song, parts.marking);
  return (
    <>
      {blocker === 'range' && parts.step !== 'tap' && <RangeAlert />}
      <ProblemNotice error={save.error} />
      <Row gap={8}>
        <StepButton {...parts} />
        <PillButton
          fills
          kind={blocker ? 'outline' : 'solid'}
          label={t('common.save')}
          isBusy={save.isBusy}
          isDisabled={Boolean(blocker)}
          onPress={save.run}
        />
      </Row>
    </>
  );
};
