import { joinFacts, searchSongs } from '@unocho/core/songs';
import { obstacleOf } from '@unocho/core/training';
import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { DanceBadge } from '../../components/Badge';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PillButton } from '../../components/PillButton';
import { Sheet } from '../../components/Sheet';
import { TextBox } from '../../components/TextField';
import { usePlayableSongs } from '../../hooks/useSong';
import { useSongFacts } from '../../hooks/useSongFacts';
import { useTranslator } from '../../hooks/useTranslator';

const SONGS_LISTED = 12;

const SongChoice = ({ song, mode, onPress }) => {
  const t = useTranslator();
  const { dance, tempo } = useSongFacts(song);
  const obstacle = obstacleOf(song, mode);
  return (
    <ListRow
      lines={1}
      leading={<DanceBadge dance={song.dance} />}
      title={song.title}
      note={
        obstacle
          ? t(`trainer.songs.${obstacle}`)
          : joinFacts(song.artist, dance, tempo)
      }
      trailing={false}
      isDisabled={Boolean(obstacle)}
      onPress={onPress}
    />
  );
};

export const SongSheet = ({ mode, onChoose, onOpenLibrary, onClose }) => {
  const t = useTranslator();
  const songs = usePlayableSongs();
  const [query, setQuery] = useState('');
  const rankOf = (song) => (obstacleOf(song, mode) ? 1 : 0);
  const found = searchSongs(songs, { query }).sort(
    (a, b) => rankOf(a) - rankOf(b),
  );
  const closeAnd = (action) => () => {
    onClose();
    action();
  };
  const note = (key, values) => (
    <AppText tone="note">{t(`trainer.songs.${key}`, values)}</AppText>
  );

  return (
    <Sheet title={t('trainer.songs.title')} onClose={onClose}>
      {songs.length > SONGS_LISTED && (
        <TextBox
          label={t('trainer.songs.search')}
          placeholder={t('trainer.songs.search')}
          autoCorrect={false}
          onChangeText={setQuery}
        />
      )}
      <Column gap={0}>
        {found.slice(0, SONGS_LISTED).map((song) => (
          <SongChoice
            key={song.id}
            song={song}
            mode={mode}
            onPress={closeAnd(() => onChoose(song))}
          />
        ))}
        {found.length === 0 && note(songs.length ? 'noMatch' : 'none')}
      </Column>
      {found.length > SONGS_LISTED &&
        note('more', { count: found.length - SONGS_LISTED })}
      {songs.length === 0 && (
        <PillButton
          label={t('trainer.songs.library')}
          onPress={closeAnd(onOpenLibrary)}
        />
      )}
    </Sheet>
  );
};
