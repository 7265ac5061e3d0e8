import { useNavigation } from '@react-navigation/native';
import { joinFacts, searchSongs } from '@unocho/core/songs';
import { useState } from 'react';
import { useSongFacts } from '../../hooks/useSongFacts';
import { useTrainingSongs } from '../../hooks/useTrainingSongs';
import { useTranslator } from '../../hooks/useTranslator';
import { AppText } from '../AppText';
import { DanceBadge } from '../Badge';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { TextBox } from '../TextField';
import { MissingSongs } from './MissingSongs';

const SONGS_LISTED = 12;

export const SongChoice = ({ song, ...props }) => {
  const { dance, tempo } = useSongFacts(song);
  return (
    <ListRow
      lines={1}
      leading={<DanceBadge dance={song.dance} />}
      title={song.title}
      note={joinFacts(song.artist, dance, tempo)}
      {...props}
    />
  );
};

/** Offers the songs that suit a mode, and says why the others do not. */
export const SongSheet = ({ mode, onChoose, onClose }) => {
  const t = useTranslator();
  const navigation = useNavigation();
  const { ready, obstacles } = useTrainingSongs(mode);
  const [query, setQuery] = useState('');
  const found = searchSongs(ready, { query });
  const choose = (song) => {
    onClose();
    onChoose(song);
  };
  const note = (key, values) => (
    <AppText tone="note">{t(`trainer.songs.${key}`, values)}</AppText>
  );

  return (
    <Sheet title={t('trainer.songs.title')} onClose={onClose}>
      {Math.max(ready.length, obstacles.size) > SONGS_LISTED && (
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
            trailing={false}
            onPress={() => choose(song)}
          />
        ))}
        {found.length === 0 && note(ready.length ? 'noMatch' : 'none')}
      </Column>
      {found.length > SONGS_LISTED &&
        note('more', { count: found.length - SONGS_LISTED })}
      <MissingSongs
        obstacles={obstacles}
        query={query}
        limit={SONGS_LISTED}
        onGo={navigation.navigate}
      />
    </Sheet>
  );
};
