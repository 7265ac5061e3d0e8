import FileUp from 'lucide-react-native/icons/file-up';
import { ActivityIndicator } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { useTranslator } from '../../hooks/useTranslator';
import { shareMaps } from '../../stores/sharedMaps';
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
