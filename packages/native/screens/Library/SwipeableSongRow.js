import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SongRow } from '../../components/SongRow';
import { Touchable } from '../../components/Touchable';
import { useDeleteSong } from '../../hooks/useDeleteSong';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';

const useStyles = themedStyles(({ colors }) => ({
  tray: { width: 92, backgroundColor: colors.button },
  action: { flex: 1, gap: 2, alignItems: 'center', justifyContent: 'center' },
}));

export const SwipeableSongRow = memo(({ song, style }) => {
  const t = useTranslator();
  const styles = useStyles();
  const navigation = useNavigation();
  const deleteSong = useDeleteSong();
  const swipeable = useRef();
  const [swipedId, setSwipedId] = useState(null);
  const isSwiped = swipedId === song.id;

  // The list reuses a row for other songs, which must not come up swiped.
  useEffect(() => {
    if (swipedId === null || isSwiped) return;
    swipeable.current.reset();
    setSwipedId(null);
  }, [swipedId, isSwiped]);

  const askToDelete = () => {
    swipeable.current.close();
    deleteSong(song);
  };
  const tray = () => (
    <View style={styles.tray}>
      {isSwiped && (
        <Touchable
          label={t('common.delete')}
          onPress={askToDelete}
          style={styles.action}>
          <Icon as={Trash} tone="onColor" />
          <AppText variant="label" tone="onColor">
            {t('common.delete')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={tray}
      onSwipeableOpenStartDrag={() => setSwipedId(song.id)}
      onSwipeableClose={() => setSwipedId(null)}>
      <SongRow
        song={song}
        style={style}
        // With a mouse, the end of a swipe is also a click.
        onPress={() =>
          isSwiped || navigation.navigate('SongDetail', { songId: song.id })
        }
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={askToDelete}
      />
    </Swipeable>
  );
});
