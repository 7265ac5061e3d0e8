import {
  useFocusEffect,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { HeaderAction } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useTranslator } from '../../hooks/useTranslator';
import { retryCatalogue } from '../../stores/catalogue';
import { useSongs } from '../../stores/songs';
import { LibraryFilters } from './LibraryFilters';
import { kindOf, LibraryItem } from './LibraryItem';
import { RowList } from './RowList';
import { useLibraryItems } from './useLibraryItems';

// So that a save on another screen does not wait for rows that nobody sees.
// `items` must be memoised, or this would render without end.
const useHeldWhileCovered = (items) => {
  const [held, setHeld] = useState(items);
  if (useIsFocused() && held !== items) setHeld(items);
  return held;
};

const Songs = () => {
  const t = useTranslator();
  const [typed, setTyped] = useState('');
  const [dance, setDance] = useState(null);
  const query = useDeferredValue(typed);
  const items = useHeldWhileCovered(useLibraryItems(query, dance));
  const list = useRef();
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, dance]);
  useFocusEffect(retryCatalogue);

  const showAll = () => {
    setTyped('');
    setDance(null);
  };
  // A song that has just been added must not be hidden by an earlier search.
  const count = useSongs(({ songs }) => songs.length);
  const [lastCount, setLastCount] = useState(count);
  if (count !== lastCount) setLastCount(count);
  if (count > lastCount) showAll();

  return (
    <>
      <LibraryFilters
        query={typed}
        onQuery={setTyped}
        dance={dance}
        onDance={setDance}
      />
      {items.length ? (
        <RowList
          ref={list}
          data={items}
          renderItem={({ item }) => <LibraryItem item={item} />}
          keyExtractor={({ kind, source, id }) => `${kind ?? source}/${id}`}
          getItemType={kindOf}
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}>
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
        </ScrollView>
      )}
    </>
  );
};

export const LibraryScreen = () => {
  const t = useTranslator();
  const navigation = useNavigation();
  return (
    <Screen
      isTab
      scrolls={false}
      title={t('common.tabs.LibraryTab')}
      actions={
        <HeaderAction
          icon={Plus}
          label={t('songs.add.title')}
          onPress={() => navigation.navigate('AddSong')}
        />
      }>
      <Songs />
    </Screen>
  );
};
