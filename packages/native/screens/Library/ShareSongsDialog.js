import { searchSongs } from '@unocho/core/songs';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { IconBadge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Note } from '../../components/Note';
import { ProblemNotice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { SongRow } from '../../components/song/SongRow';
import { GAP, MARGIN } from '../../config/theme';
import { useAction } from '../../hooks/useAction';
import { themedStyles } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { useTranslator } from '../../hooks/useTranslator';
import { showLibrary } from '../../stores/sharing/importMaps';
import { shareMaps } from '../../stores/sharing/shareMaps';
import { useSongs } from '../../stores/songs';
import { LibraryFilters } from './LibraryFilters';
import { RowList } from './RowList';

const useStyles = themedStyles(({ colors }) => ({
  hint: { paddingHorizontal: MARGIN, paddingBottom: GAP },
  row: {
    paddingHorizontal: MARGIN,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));

/** Chooses the songs of a class set, and shares them as one file. */
export const ShareSongsDialog = ({ navigation }) => {
  const t = useTranslator();
  const styles = useStyles();
  const today = useToday();
  const mapped = useSongs(({ songs }) => songs).filter(
    ({ beatMap }) => beatMap,
  );
  const [query, setQuery] = useState('');
  const [dance, setDance] = useState(null);
  const [chosenIds, setChosenIds] = useState([]);
  const chosen = chosenIds.flatMap(
    (id) => mapped.find((song) => song.id === id) ?? [],
  );
  const share = useAction(async () => {
    const title =
      chosen.length > 1
        ? t('sharing.set.fileTitle', { today })
        : chosen[0].title;
    if (await shareMaps(chosen, title)) showLibrary(navigation);
  });

  const rowOf = ({ item: song }) => {
    const isChosen = chosenIds.includes(song.id);
    const others = chosenIds.filter((id) => id !== song.id);
    return (
      <SongRow
        song={song}
        role="checkbox"
        aria-checked={isChosen}
        trailing={
          isChosen ? (
            <IconBadge icon={Check} size={26} tone="onColor" tint="button" />
          ) : (
            <Icon as={Circle} size={26} tone="note" />
          )
        }
        onPress={() => setChosenIds(isChosen ? others : [...others, song.id])}
        style={styles.row}
      />
    );
  };
  const empty = mapped.length ? 'songs.library.noMatch' : 'sharing.set.empty';
  const footer = mapped.length > 0 && (
    <>
      <ProblemNotice error={share.error} />
      <PillButton
        icon={Share}
        label={t('sharing.set.send', { count: chosen.length })}
        isBusy={share.isBusy}
        isDisabled={!chosen.length}
        onPress={share.run}
      />
    </>
  );
  return (
    <Screen scrolls={false} title={t('sharing.set.title')} footer={footer}>
      {mapped.length > 0 && (
        <LibraryFilters
          query={query}
          onQuery={setQuery}
          dance={dance}
          onDance={setDance}
        />
      )}
      <RowList
        data={searchSongs(mapped, { query, dance })}
        renderItem={rowOf}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          mapped.length > 0 && (
            <Note style={styles.hint}>{t('sharing.set.hint')}</Note>
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon={Share}
            title={t(`${empty}.title`)}
            text={t(`${empty}.text`)}
          />
        }
      />
    </Screen>
  );
};
