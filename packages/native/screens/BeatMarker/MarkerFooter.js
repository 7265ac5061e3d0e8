import { MAX_BPM, MIN_BPM } from '@unocho/core/beats';
import { hasBeats, markOne, startOnes } from '@unocho/core/marking';
import { Row } from '../../components/Layout';
import { Notice, ProblemNotice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { buzzForTap } from '../../device/haptics';
import { useTranslator } from '../../hooks/useTranslator';
import { useSaveBeats } from './useSaveBeats';

const StepButton = ({ song, playback, marking, step, task, goTo }) => {
  const t = useTranslator();
  if (step === 'tap') {
    const onTap = (atMs) => {
      buzzForTap();
      const mark = song.source === 'link' ? startOnes : markOne;
      marking.edit(mark, playback.player.tappedAt(atMs));
      if (!marking.isOutOfRange) goTo('one');
    };
    return (
      <PillButton
        fills
        label={t('marker.one.pad')}
        isDisabled={!hasBeats(marking.draft) || !playback.isPlaying}
        onTap={onTap}
      />
    );
  }
  if (step === 'check' && !task) return null;
  return (
    <PillButton
      fills
      kind="outline"
      label={t(task ? 'common.done' : 'marker.steps.check')}
      onPress={() => goTo('check')}
    />
  );
};

export const MarkerFooter = (parts) => {
  const t = useTranslator();
  const save = useSaveBeats(parts.song, parts.marking);
  return (
    <>
      {parts.marking.isOutOfRange && (
        <Notice
          kind="danger"
          text={t('marker.tempo.range', { least: MIN_BPM, most: MAX_BPM })}
        />
      )}
      <ProblemNotice error={save.error} />
      <Row gap={8}>
        <StepButton {...parts} />
        <PillButton
          fills
          kind={save.isAllowed ? 'solid' : 'outline'}
          label={t('common.save')}
          isBusy={save.isBusy}
          isDisabled={!save.isAllowed}
          onPress={save.run}
        />
      </Row>
    </>
  );
};
