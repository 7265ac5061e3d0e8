import { runInSlices } from '@unocho/core/slices';
import { joinFacts, needsAudio, searchSongs } from '@unocho/core/songs';
import { useEffect, useMemo } from 'react';
import { useIsOffline } from '../../hooks/useAvailability';
import { useCatalogueSongs } from '../../hooks/useSong';
import { useTranslator } from '../../hooks/useTranslator';
import { useSongs } from '../../stores/songs';

const FIRST_SONG = { id: 'own', kind: 'firstSong' };
const OFFLINE = { id: 'catalogue', kind: 'offline' };

const SONGS_A_STEP = 200;

// A song's first search costs the most, so it happens before the first key.
function* warmSearch(songs) {
  for (let at = 0; at < songs.length; at += SONGS_A_STEP) {
    searchSongs(songs.slice(at, at + SONGS_A_STEP), { query: 'a' });
    yield;
  }
}

/** The songs that match, own ones first, with their headings and notices. */
export const useLibraryItems = (query, dance) => {
  const t = useTranslator();
  const ownSongs = useSongs(({ songs }) => songs);
  const catalogue = useCatalogueSongs();
  const isOffline = useIsOffline();
  useEffect(() => {
    runInSlices(warmSearch(ownSongs.concat(catalogue)));
  }, [ownSongs, catalogue]);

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
    const waiting = ownSongs.filter(needsAudio).length;
    const tools = query ? [] : [{ id: 'own', kind: 'tools', waiting }];
    const own =
      ownSongs.length || query || dance
        ? group('songs.library.own', ownSongs, tools)
        : [heading('songs.library.own'), FIRST_SONG];
    return own.concat(
      group('catalogue.title', catalogue, isOffline ? [OFFLINE] : []),
    );
  }, [ownSongs, catalogue, isOffline, query, dance, t]);
};
