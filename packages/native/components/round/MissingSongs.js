import { isOwnSong, searchSongs } from '@unocho/core/songs';
import { LONGEST_DECODE_MINUTES } from '@unocho/core/waveform';
import ListMusic from 'lucide-react-native/icons/list-music';
import { useTranslator } from '../../hooks/useTranslator';
import { DanceBadge, IconBadge } from '../Badge';
import { ListCard } from '../Card';
import { Group } from '../Group';
import { ListRow } from '../ListRow';
import { Note } from '../Note';

// The route on which each obstacle can be cleared.
const CURES = {
  unconfirmed: ['BeatMarker', { step: 'check' }],
  doubtful: ['BeatMarker', { step: 'check' }],
  unmapped: ['BeatMarker'],
  noAudio: ['SongDetail'],
  locked: ['SongDetail'],
};

/** Says why songs cannot be trained on. A press leads to the cure, by `onGo`. */
export const MissingSongs = ({ obstacles, query = '', limit, onGo }) => {
  const t = useTranslator();
  const isCurable = (song) => obstacles.get(song) in CURES;
  const named = searchSongs([...obstacles.keys()], { query })
    .filter((song) => isOwnSong(song) || song.fileUri)
    .sort((a, b) => isCurable(b) - isCurable(a));
  return (
    <Group title={t('trainer.songs.missing', { count: named.length })}>
      <ListCard>
        {named.slice(0, limit).map((song) => {
          const obstacle = obstacles.get(song);
          const [route, params] = CURES[obstacle] ?? [];
          return (
            <ListRow
              key={song.id}
              lines={1}
              leading={<DanceBadge dance={song.dance} />}
              title={song.title}
              onPress={
                route && (() => onGo(route, { songId: song.id, ...params }))
              }>
              <Note>
                {t(`trainer.songs.obstacles.${obstacle}`, {
                  minutes: LONGEST_DECODE_MINUTES,
                })}
              </Note>
            </ListRow>
          );
        })}
        <ListRow
          leading={<IconBadge icon={ListMusic} />}
          title={t('trainer.songs.library')}
          note={t('trainer.songs.libraryNote')}
          onPress={() => onGo('LibraryTab')}
        />
      </ListCard>
    </Group>
  );
};
