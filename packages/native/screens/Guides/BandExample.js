import { joinFacts } from '@unocho/core/songs';
import { Pattern } from '../../components/learning/Pattern';
import { useExamplePlayback } from '../../components/learning/useExamplePlayback';
import { useTranslator } from '../../hooks/useTranslator';
import { ExampleCard } from './ExampleCard';

export const BandExample = ({ example, caption }) => {
  const t = useTranslator();
  const playback = useExamplePlayback(example);
  const { dance, bpm } = example;
  return (
    <ExampleCard
      caption={caption}
      note={joinFacts(t(`common.dances.${dance}`), t('common.bpm', { bpm }))}
      isOn={playback.isOn}
      problem={playback.problem}
      onPress={playback.toggle}>
      <Pattern example={example} playback={playback} />
    </ExampleCard>
  );
};
