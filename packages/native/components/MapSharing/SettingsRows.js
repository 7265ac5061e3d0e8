import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import { ActivityIndicator } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { useTranslator } from '../../hooks/useTranslator';
import { chooseMaps } from '../../stores/sharing/importMaps';
import { shareMaps } from '../../stores/sharing/shareMaps';
import { useSongs } from '../../stores/songs';
import { IconBadge } from '../Badge';
import { ListRow } from '../ListRow';
import { ProblemNotice } from '../Notice';

export const ExportMapsRow = () => {
  const t = useTranslator();
  const { colors } = useTheme();
  const today = useToday();
  const { songs } = useSongs();
  const exportAll = useAction(() =>
    shareMaps(songs, t('sharing.export.fileTitle', { today })),
  );
  return (
    <ListRow
      leading={<IconBadge icon={FileUp} />}
      title={t('sharing.export.title')}
      note={
        songs.length
          ? t('sharing.export.note', { count: songs.length })
          : t('sharing.export.nothing')
      }
      trailing={
        exportAll.isBusy ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : undefined
      }
      onPress={songs.length ? exportAll.run : undefined}>
      <ProblemNotice error={exportAll.error} />
    </ListRow>
  );
};

export const ImportMapsRow = () => {
  const t = useTranslator();
  const navigation = useNavigation();
  const choose = useAction(() => chooseMaps(navigation));
  return (
    <ListRow
      leading={<IconBadge icon={FileDown} />}
      title={t('sharing.import.action')}
      note={t('sharing.import.note')}
      onPress={choose.run}
    />
  );
};
