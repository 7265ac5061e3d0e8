import { joinFacts, needsAudio, searchSongs } from '@unocho/core/songs';
import { useIsOffline } from '../../hooks/useAvailability';
import { useCatalogueSongs } from '../../hooks/useSong';
import { useTranslator } from '../../hooks/useTranslator';
import { useSongs } from '../../stores/songs';

const FIRST_SONG = { id: 'own', kind: 'firstSong' };
const OFFLINE = { id: 'catalogue', kind: 'offline' };

/** The songs that match, own ones first, with their headings and notices. */
export const useLibraryItems = (query, dance) => {
  const t = useTranslator();
  const ownSongs = useSongs(({ songs }) => songs);
  const catalogue = useCatalogueSongs();
  const isOffline = useIsOffline();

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
  const waiting = ownSongs.filter(needsAudio).length;
  const tools = query ? [] : [{ id: 'own', kind: 'tools', waiting }];
  const own =
    ownSongs.length || query || dance
      ? group('songs.library.own', ownSongs, tools)
      : [heading('songs.library.own'), FIRST_SONG];
  return own.concat(
    group('catalogue.title', catalogue, isOffline ? [OFFLINE] : []),
  );
};
