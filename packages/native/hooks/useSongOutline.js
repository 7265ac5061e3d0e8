import { useEffect, useEffectEvent, useState } from 'react';
import { loadSongOutline } from '../playback';

const NO_OUTLINE = { mono: null, peaks: null, problem: null };

/** `{ mono, peaks, problem }`: all null while it decodes, and with no file. */
export const useSongOutline = (song) => {
  const [outline, setOutline] = useState(NO_OUTLINE);
  const load = useEffectEvent(() => loadSongOutline(song));
  useEffect(() => {
    if (!song.fileUri) return;
    let isWanted = true;
    load()
      .catch((problem) => ({ problem }))
      .then((found) => isWanted && setOutline({ ...NO_OUTLINE, ...found }));
    return () => {
      isWanted = false;
      setOutline(NO_OUTLINE);
    };
  }, [song.fileUri]);
  return outline;
};
