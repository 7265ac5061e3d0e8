import { onHeadphonesPulled } from '../device/playerHeadphones';

// Every track that holds something to play.
const tracks = new Set();

let headphonesWatch;

const pauseAllBut = (kept) =>
  [...tracks].forEach((track) => track !== kept && track.pause());

const songIdOf = (track) => track.getState().source?.song?.id;

export const enterStage = (track) => tracks.add(track);

export const leaveStage = (track) => tracks.delete(track);

/** Only one thing sounds at a time: pauses every track but this one. */
export const takeStage = (track) => {
  enterStage(track);
  pauseAllBut(track);
  headphonesWatch ??= onHeadphonesPulled(() => pauseAllBut(null));
};

export const songIdsOnStage = () => [...tracks].map(songIdOf).filter(Boolean);

/** Releases the tracks that hold one song, or with no id, all of them. */
export const clearStage = (songId) =>
  [...tracks]
    .filter((track) => !songId || songIdOf(track) === songId)
    .forEach((track) => track.release());
