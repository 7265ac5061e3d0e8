import { joinFacts } from '@unocho/core/songs';
import { Pattern } from '../../components/learning/Pattern';
import { useExampleTrack } from '../../components/learning/useExampleTrack';
import { useTranslator } from '../../hooks/useTranslator';
import { ExampleCard } from './ExampleCard';

export const BandExample = ({ example, caption }) => {
  const t = useTranslator();
  const player = useExampleTrack(example);
  const { dance, bpm } = example;
  return (
    <ExampleCard
      caption={caption}
      note={joinFacts(t(`common.dances.${dance}`), t('common.bpm', { bpm }))}
      isOn={player.isOn}
      problem={player.problem}
      onPress={player.toggle}>
      <Pattern example={example} player={player} />
    </ExampleCard>
  );
};
