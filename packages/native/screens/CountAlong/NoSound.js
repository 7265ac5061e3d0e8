import { useNavigation } from '@react-navigation/native';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { EmptyState } from '../../components/EmptyState';
import { PillButton } from '../../components/PillButton';
import { PlayerProblem } from '../../components/song/MissingFile';
import { useTranslator } from '../../hooks/useTranslator';
import { useCountAlong } from '../../stores/countAlong/state';

/** Why the song does not play, and the ways to count it all the same. */
export const NoSound = () => {
  const t = useTranslator();
  const navigation = useNavigation();
  const { song, player, playback } = useCountAlong();
  return (
    <>
      <EmptyState icon={VolumeX} title={t('count.noSound')} />
      <PlayerProblem
        plays
        song={song}
        player={player}
        problem={playback.problem}
      />
      <PillButton
        kind="outline"
        label={t('count.useMusicApp')}
        onPress={() => navigation.setParams({ via: 'link' })}
      />
    </>
  );
};
