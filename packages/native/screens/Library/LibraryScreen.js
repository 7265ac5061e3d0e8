import { FlashList } from '@shopify/flash-list';
import { joinFacts, searchSongs } from '@unocho/core/songs';
import Music from 'lucide-react-native/icons/music';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { GroupTitle } from '../../components/Group';
import { HeaderAction } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { MARGIN } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';
import { useSongs } from '../../stores/songs';
import { LibraryFilters } from './LibraryFilters';
import { SwipeableSongRow } from './SwipeableSongRow';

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
}));

const Entry = ({ item }) => {
  const styles = useStyles();
  return item.heading ? (
    <GroupTitle style={styles.strip}>{item.heading}</GroupTitle>
  ) : (
    <SwipeableSongRow song={item} style={styles.row} />
  );
};

const LIST = {
  renderItem: ({ item }) => <Entry item={item} />,
  keyExtractor: ({ id }) => id,
  getItemType: ({ heading }) => (heading ? 'heading' : 'song'),
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: 'handled',
};

export const LibraryScreen = ({ navigation }) => {
  const t = useTranslator();
  const ownSongs = useSongs(({ songs }) => songs);
  const [typed, setTyped] = useState('');
  const [dance, setDance] = useState(null);
  const query = useDeferredValue(typed);

  const entries = useMemo(() => {
    const found = searchSongs(ownSongs, { query, dance });
    const heading = joinFacts(t('songs.library.own'), found.length);
    return found.length ? [{ id: 'own', heading }, ...found] : [];
  }, [ownSongs, query, dance, t]);

  const add = {
    label: t('songs.add.title'),
    icon: Plus,
    onPress: () => navigation.navigate('AddSong'),
  };
  const showAll = () => {
    setTyped('');
    setDance(null);
  };
  const nothing = ownSongs.length ? (
    <EmptyState
      icon={SearchX}
      title={t('songs.library.noMatch.title')}
      text={t('songs.library.noMatch.text')}
      action={{
        kind: 'outline',
        label: t('songs.library.noMatch.action'),
        onPress: showAll,
      }}
    />
  ) : (
    <EmptyState
      icon={Music}
      title={t('songs.library.empty.title')}
      text={t('songs.library.empty.text')}
      action={add}
    />
  );

  return (
    <Screen
      isTab
      scrolls={false}
      title={t('common.tabs.LibraryTab')}
      actions={<HeaderAction {...add} />}>
      <LibraryFilters
        query={typed}
        onQuery={setTyped}
        dance={dance}
        onDance={setDance}
      />
      {entries.length ? <FlashList data={entries} {...LIST} /> : nothing}
    </Screen>
  );
};
