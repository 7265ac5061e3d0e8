import { timeOfEight } from '@unocho/core/beats';
import {
  leadInMs,
  loopOfLastEights,
  loopSpan,
  loopSpanOf,
  MOST_NUDGE_MS,
  NUDGE_STEP_MS,
  timeInLoop,
} from '@unocho/core/counting';
import { resynced, withOneThroughout } from '@unocho/core/marking';
import { clamp } from '@unocho/core/numbers';
import { logError } from '../../device/errorLog';
import { signSong } from '../sharing/sound';
import { saveSong } from '../songs';
import { mapTimeNow, useCountAlong } from './state';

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
export const resyncAt = (atMs) => {
  const { player, nudgeMs, savedSong } = getState();
  const ms = timeInLoop(
    loopSpanOf(getState()),
    player.tappedAt(atMs) - nudgeMs,
  );
  const song = resynced(savedSong, withOneThroughout, ms);
  setState({ song, resyncedAtMs: song === savedSong ? null : ms });
};

export const undoResync = () =>
  setState({ song: getState().savedSong, resyncedAtMs: null });

/**
 * Saves the re-sync, by `withOneThroughout` or by `withOneFrom`, and resolves
 * to whether it reached the disk. One tap can be a beat late, so only Check
 * vouches for the new 1.
 */
export const keepResync = async (withOne) => {
  const { savedSong, resyncedAtMs } = getState();
  const song = resynced(savedSong, withOne, resyncedAtMs);
  const isSaved = await saveSong({ ...song, oneStatus: 'unchecked' });
  if (isSaved) signSong(song.id).catch(logError);
  return isSaved;
};
