import { timeOfEight } from '@unocho/core/beats';
import {
  leadInMs,
  loopOfLastEights,
  loopSpan,
  MOST_NUDGE_MS,
  NUDGE_STEP_MS,
  sectionAfter,
  sectionBefore,
  timeInLoop,
} from '@unocho/core/counting';
import { withNewBeats, withOneThroughout } from '@unocho/core/marking';
import { clamp } from '@unocho/core/numbers';
import { signSong } from '../sharing/sound';
import { saveSong } from '../songs';
import { loopSpanOf, mapTimeNow, useCountAlong } from './state';

const { getState, setState } = useCountAlong;

export const setLoop = (loop) => setState({ loop });

/** Goes to a time in the map, which ends a loop that it is outside of. */
export const seekTo = (ms) => {
  const span = loopSpanOf(getState());
  if (span && (ms < span.startMs || ms >= span.endMs)) setLoop(null);
  setState({ leadInEight: null });
  getState().player.seek(ms + getState().nudgeMs);
};

export const nudge = (steps) => {
  const nudgeMs = getState().nudgeMs + steps * NUDGE_STEP_MS;
  setState({ nudgeMs: clamp(nudgeMs, -MOST_NUDGE_MS, MOST_NUDGE_MS) });
};

/** Where Previous and Next lead. In a loop, they lead out of that section. */
export const neighboursOf = (session) => {
  const eight =
    loopSpanOf(session)?.section?.startCount ?? session.position.eight;
  return {
    previous: sectionBefore(session.song, eight),
    next: sectionAfter(session.song, eight),
  };
};

/** The section that is looped or playing, or else the one that is nearest ahead. */
export const sectionToLoop = (session) =>
  loopSpanOf(session)?.section ??
  (session.position?.eight === session.leadInEight
    ? null
    : session.position?.section) ??
  session.position?.next?.section ??
  session.song?.sections.at(-1);

const loopFromLeadIn = ({ id }) => {
  const loop = { kind: 'section', id };
  seekTo(loopSpan(getState().song, loop).startMs);
  setLoop(loop);
};

export const loopSection = (section) => {
  const loop = { kind: 'section', id: section.id };
  const { startMs, endMs } = loopSpan(getState().song, loop);
  if (mapTimeNow() >= startMs && mapTimeNow() < endMs) setLoop(loop);
  else loopFromLeadIn(section);
};

export const loopLastEights = (eights) => {
  const { song, position } = getState();
  setState({
    loop: loopOfLastEights(song, eights, position.eight),
    leadInEight: null,
  });
};

/** Goes to a section, taking a section's loop along, or with none to the start. */
export const goToSection = (section) => {
  const looped = loopSpanOf(getState())?.section;
  const { beatMap } = getState().song;
  if (looped) loopFromLeadIn(section ?? looped);
  else seekTo(section ? timeOfEight(beatMap, section.startCount) : 0);
};

/** Goes to the eight before a section, taking a section's loop along. */
export const cueLeadIn = (section) => {
  const { song, loop } = getState();
  if (loop?.kind === 'section') loopFromLeadIn(section);
  else {
    if (loop?.kind === 'eights') setLoop(null);
    seekTo(leadInMs(song, section));
    setState({ leadInEight: section.startCount - 1 });
  }
};

// Always from the saved song, so that repeated presses cannot walk its sections.
const recounted = (withOne, ms) => {
  const { savedSong } = getState();
  const beatMap = withOne(savedSong.beatMap, ms);
  return beatMap === savedSong.beatMap
    ? savedSong
    : withNewBeats(savedSong, beatMap);
};

export const recountFrom = (atMs) => {
  const { player, nudgeMs, savedSong } = getState();
  const ms = timeInLoop(
    loopSpanOf(getState()),
    player.tappedAt(atMs) - nudgeMs,
  );
  const song = recounted(withOneThroughout, ms);
  setState({ song, resyncedAtMs: song === savedSong ? null : ms });
};

export const undoRecount = () =>
  setState({ song: getState().savedSong, resyncedAtMs: null });

/**
 * Saves the re-sync, by `withOneThroughout` or by `withOneFrom`, and resolves
 * to whether it reached the disk. One tap can be a beat late, so only Check
 * vouches for the new 1.
 */
export const keepRecount = async (withOne) => {
  const song = recounted(withOne, getState().resyncedAtMs);
  const isSaved = await saveSong({ ...song, oneStatus: 'unchecked' });
  if (isSaved) signSong(song.id);
  return isSaved;
};
