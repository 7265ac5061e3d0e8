import { joinFacts } from '@unocho/core/songs';
import { useEffect, useEffectEvent } from 'react';
import { useTranslator } from '../../hooks/useTranslator';
import { ExampleCard } from './ExampleCard';
import { Pattern } from './Pattern';
import { useExampleTrack } from './useExampleTrack';

/** An example that the band plays. Children stand in for its pattern. */
export const BandExample = ({ example, caption, playsAtOnce, children }) => {
  const t = useTranslator();
  const { track, isPlaying, isOn, problem, play, toggle } =
    useExampleTrack(example);
  const start = useEffectEvent(play);
  useEffect(() => {
    if (playsAtOnce) start();
  }, [example, playsAtOnce]);

  return (
    <ExampleCard
      caption={caption}
      note={joinFacts(
        t(`common.dances.${example.dance}`),
        t('common.bpm', { bpm: example.bpm }),
      )}
      isOn={isOn}
      problem={problem}
      onPress={toggle}>
      {children || (
        <Pattern example={example} track={track} isPlaying={isPlaying} />
      )}
    </ExampleCard>
  );
};
