import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import FileMusic from 'lucide-react-native/icons/file-music';
import Share from 'lucide-react-native/icons/share-2';
import { Chip } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { Notice, ProblemNotice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useTranslator } from '../../hooks/useTranslator';
import { findAudio } from '../../stores/sharing/findAudio';
import { chooseMaps } from '../../stores/sharing/importMaps';

export const ImportMapsChip = () => {
  const t = useTranslator();
  const navigation = useNavigation();
  const choose = useAction(() => chooseMaps(navigation));
  return (
    <Chip
      icon={FileDown}
      label={t('sharing.import.action')}
      onPress={choose.run}
    />
  );
};

const AudioNeeded = ({ count }) => {
  const t = useTranslator();
  const navigation = useNavigation();
  const choose = useAction(() => findAudio(navigation));
  return (
    <Column style={{ paddingVertical: 6 }}>
      <Notice
        kind="warning"
        icon={FileMusic}
        text={t('sharing.needed.text', { count })}
        action={{
          label: t('sharing.needed.action', { count }),
          onPress: choose.run,
        }}
      />
      <ProblemNotice error={choose.error} />
    </Column>
  );
};

/** Maps in and out, and the way to the audio of the songs that are `waiting`. */
export const OwnSongTools = ({ waiting, style }) => {
  const t = useTranslator();
  const navigation = useNavigation();
  return (
    <Column gap={0} style={[style, { paddingVertical: 6 }]}>
      <Row wraps gap={8} rowGap={0}>
        <ImportMapsChip />
        <Chip
          icon={Share}
          label={t('sharing.set.action')}
          onPress={() => navigation.navigate('ShareSongs')}
        />
      </Row>
      {waiting > 0 && <AudioNeeded count={waiting} />}
    </Column>
  );
};
