import { firstSetup, playableSetup } from '@unocho/core/training';
import { useLocks } from '../../hooks/useLocks';
import { useSong } from '../../hooks/useSong';
import { useProfile } from '../../stores/profile';
import { useTrainer } from '../../stores/trainer';

/** The trainer's `setup` as it can be played now, and its `song`. */
export const useSetup = () => {
  const profile = useProfile();
  const isLocked = useLocks();
  const setup = useTrainer((trainer) => trainer.setup) ?? firstSetup(profile);
  const song = useSong(setup.songId);
  return playableSetup(setup, song, song && isLocked(song));
};
