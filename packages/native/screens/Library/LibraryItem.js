import { isRemovable } from '@unocho/core/catalogue';
import { isOwnSong } from '@unocho/core/songs';
import { View } from 'react-native';
import { GroupTitle } from '../../components/Group';
import { OfflineNotice } from '../../components/song/DownloadNotice';
import { SongRow } from '../../components/song/SongRow';
import { GAP, MARGIN } from '../../config/theme';
import { useDeleteSong } from '../../hooks/useDeleteSong';
import { useRemoveDownload } from '../../hooks/useRemoveDownload';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';
import { CatalogueRow } from './CatalogueRow';
import { FirstSongPrompt } from './FirstSongPrompt';
import { OwnSongTools } from './OwnSongTools';
import { SwipeToRemove } from './SwipeToRemove';

const useStyles = themedStyles(({ colors }) => ({
  strip: {
    paddingHorizontal: MARGIN,
    paddingVertical: 7,
    backgroundColor: colors.strip,
  },
  row: {
    paddingHorizontal: MARGIN,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  padded: { paddingVertical: GAP },
}));

/** An item is a song, or `{ id, kind }` for what stands between songs. */
export const kindOf = (item) => {
  if (item.kind) return item.kind;
  if (isOwnSong(item)) return 'own';
  return isRemovable(item) ? 'downloaded' : 'listed';
};

export const LibraryItem = ({ item }) => {
  const t = useTranslator();
  const styles = useStyles();
  const deleteSong = useDeleteSong();
  const removeDownload = useRemoveDownload();
  const row = { song: item, style: styles.row };

  switch (kindOf(item)) {
    case 'heading':
      return <GroupTitle style={styles.strip}>{item.text}</GroupTitle>;
    case 'firstSong':
      return <FirstSongPrompt style={[styles.row, styles.padded]} />;
    case 'tools':
      return <OwnSongTools waiting={item.waiting} style={styles.row} />;
    case 'offline':
      return (
        <View style={[styles.row, styles.padded]}>
          <OfflineNotice consequence={t('catalogue.offline.library')} />
        </View>
      );
    case 'own':
      return (
        <SwipeToRemove
          as={SongRow}
          label={t('common.delete')}
          onRemove={deleteSong}
          {...row}
        />
      );
    case 'downloaded':
      return (
        <SwipeToRemove
          as={CatalogueRow}
          label={t('catalogue.remove.confirm')}
          onRemove={removeDownload}
          {...row}
        />
      );
    default:
      return <CatalogueRow {...row} />;
  }
};
