import { useNavigation } from '@react-navigation/native';
import { availabilityOf } from '@unocho/core/catalogue';
import { describeError } from '@unocho/core/problems';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Lock from 'lucide-react-native/icons/lock';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { SongRow } from '../../components/song/SongRow';
import { Touchable } from '../../components/Touchable';
import {
  useAvailability,
  useDownloadProblem,
  useDownloadProgress,
  useIsOffline,
} from '../../hooks/useAvailability';
import { useTranslator } from '../../hooks/useTranslator';
import { cancelDownload, downloadSong } from '../../stores/downloads';

const SIGNS = { locked: Lock, offline: CloudOff, linkOnly: ExternalLink };

const styles = StyleSheet.create({
  // Its icon lines up with the chevrons of the other rows.
  control: { marginLeft: -8, marginRight: -12 },
  centre: { alignItems: 'center', justifyContent: 'center' },
  behind: { position: 'absolute' },
});

// One button for both jobs, so that the keyboard's focus stays on it.
const DownloadButton = ({ song }) => {
  const t = useTranslator();
  const progress = useDownloadProgress(song);
  const isRunning = progress !== undefined;
  const about = (key) => t(`catalogue.${key}`, { title: song.title });
  return (
    <View style={[styles.control, styles.centre]}>
      {isRunning && (
        <View style={styles.behind}>
          <ProgressRing
            label={about('downloading')}
            share={progress}
            size={28}
          />
        </View>
      )}
      <Touchable
        label={about(isRunning ? 'cancelDownload' : 'downloadSong')}
        onPress={() => (isRunning ? cancelDownload : downloadSong)(song)}
        style={styles.centre}>
        <Icon
          as={isRunning ? Square : CloudDownload}
          tone="accent"
          size={isRunning ? 10 : 22}
          isFilled={isRunning}
        />
      </Touchable>
    </View>
  );
};

export const CatalogueRow = ({ song, ...props }) => {
  const t = useTranslator();
  const navigation = useNavigation();
  const availability = useAvailability(song);
  const isOffline = useIsOffline();
  const problem = useDownloadProblem(song);
  const open = () =>
    availability === 'locked'
      ? navigation.navigate('Store')
      : navigation.navigate('SongDetail', { songId: song.id });
  return (
    <SongRow
      song={song}
      isGreyed={availabilityOf(song, { isOffline }) === 'offline'}
      onPress={open}
      trailing={
        SIGNS[availability] && (
          <View
            accessible
            role="img"
            aria-label={t(`catalogue.signs.${availability}`)}>
            <Icon as={SIGNS[availability]} tone="note" size={20} />
          </View>
        )
      }
      control={
        ['downloadable', 'downloading'].includes(availability) && (
          <DownloadButton song={song} />
        )
      }
      {...props}>
      {problem && availability === 'downloadable' && (
        <AppText role="alert" variant="note" tone="danger">
          {describeError(t, problem)}
        </AppText>
      )}
    </SongRow>
  );
};
