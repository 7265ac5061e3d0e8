import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { joinFacts, searchSongs } from '@unocho/core/songs';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { HeaderAction } from '../../components/IconButton';
import { ImportMapsAction } from '../../components/MapSharing';
import { Screen } from '../../components/Screen';
import { useIsOffline } from '../../hooks/useAvailability';
import { useCatalogueSongs } from '../../hooks/useSong';
import { useTranslator } from '../../hooks/useTranslator';
import { retryCatalogue } from '../../stores/catalogue';
import { useSongs } from '../../stores/songs';
import { LibraryFilters } from './LibraryFilters';
import { kindOf, LibraryItem } from './LibraryItem';

const LIST = {
  renderItem: ({ item }) => <LibraryItem item={item} />,
  keyExtractor: ({ kind, source, id }) => `${kind ?? source}/${id}`,
  getItemType: kindOf,
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: 'handled',
};

const FIRST_SONG = { id: 'own', kind: 'firstSong' };
const OFFLINE = { id: 'catalogue', kind: 'offline' };

const useLibraryItems = (query, dance) => {
  const t = useTranslator();
  const ownSongs = useSongs(({ songs }) => songs);
  const catalogue = useCatalogueSongs();
  const isOffline = useIsOffline();

  return useMemo(() => {
    const heading = (key, count) => ({
      id: key,
      kind: 'heading',
      text: joinFacts(t(key), count),
    });
    const group = (key, songs, notices = []) => {
      const found = searchSongs(songs, { query, dance });
      return found.length
        ? [heading(key, found.length)].concat(notices, found)
        : [];
    };
    const own =
      ownSongs.length || query || dance
        ? group('songs.library.own', ownSongs)
        : [heading('songs.library.own'), FIRST_SONG];
    return own.concat(
      group('catalogue.title', catalogue, isOffline ? [OFFLINE] : []),
    );
  }, [ownSongs, catalogue, isOffline, query, dance, t]);
};

export const LibraryScreen = ({ navigation }) => {
  const t = useTranslator();
  const [typed, setTyped] = useState('');
  const [dance, setDance] = useState(null);
  const query = useDeferredValue(typed);
  const items = useLibraryItems(query, dance);
  const list = useRef();
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, dance]);
  useFocusEffect(retryCatalogue);

  const showAll = () => {
    setTyped('');
    setDance(null);
  };
  return (
    <Screen
      isTab
      scrolls={false}
      title={t('common.tabs.LibraryTab')}
      actions={
        <>
          <ImportMapsAction />
          <HeaderAction
            icon={Plus}
            label={t('songs.add.title')}
            onPress={() => navigation.navigate('AddSong')}
          />
        </>
      }>
      <LibraryFilters
        query={typed}
        onQuery={setTyped}
        dance={dance}
        onDance={setDance}
      />
      {items.length ? (
        <FlashList ref={list} data={items} {...LIST} />
      ) : (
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
      )}
    </Screen>
  );
};
