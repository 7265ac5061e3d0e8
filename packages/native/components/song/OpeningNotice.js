import { useNavigation } from '@react-navigation/native';
import { firstJoinMs, hasGuessedOpening } from '@unocho/core/joining';
import { formatTime } from '@unocho/core/songs';
import { useTranslator } from '../../hooks/useTranslator';
import { Notice } from '../Notice';

/** Offers the second pass to a link song that cannot be joined at the top. */
export const OpeningNotice = ({ song }) => {
  const t = useTranslator();
  const navigation = useNavigation();
  if (!hasGuessedOpening(song)) return null;
  return (
    <Notice
      text={t('link.opening.offer', { time: formatTime(firstJoinMs(song)) })}
      action={{
        label: t('link.opening.title'),
        onPress: () => navigation.navigate('Opening', { songId: song.id }),
      }}
    />
  );
};
