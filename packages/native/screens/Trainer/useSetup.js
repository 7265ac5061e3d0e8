import { firstSetup, playableSetup } from '@unocho/core/training';
import { usePlayableSongs } from '../../hooks/useSong';
import { useProfile } from '../../stores/profile';
import { useTrainer } from '../../stores/trainer';

/** The trainer's `setup` as it can be played now, and its `song`. */
export const useSetup = () => {
  const profile = useProfile();
  const saved = useTrainer(({ setup }) => setup);
  return playableSetup(saved ?? firstSetup(profile), usePlayableSongs());
};
