import { useNavigation } from '@react-navigation/native';
import { useTranslator } from '../../hooks/useTranslator';
import { Notice } from '../Notice';

/** For taps that keep to another count than a song's map does. */
export const CheckOneNotice = ({ song, atMs }) => {
  const t = useTranslator();
  const navigation = useNavigation();
  return (
    <Notice
      kind="warning"
      text={t('trainer.checkOne.text', { title: song.title })}
      action={{
        label: t('trainer.checkOne.action'),
        onPress: () =>
          navigation.navigate('BeatMarker', {
            songId: song.id,
            step: 'check',
            atMs: Math.round(atMs),
          }),
      }}
    />
  );
};
