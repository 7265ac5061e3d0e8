import { onHeadphonesPulled } from '../device/playerHeadphones';

// Every player that holds something to play.
const players = new Set();

let headphonesWatch;

const pauseAllBut = (kept) =>
  [...players].forEach((player) => player !== kept && player.pause());

const songIdOf = (player) => player.getState().source?.song?.id;

export const registerPlayer = (player) => players.add(player);

export const unregisterPlayer = (player) => players.delete(player);

/** Only one thing sounds at a time: pauses every player but this one. */
export const pauseOtherPlayers = (player) => {
  registerPlayer(player);
  pauseAllBut(player);
  headphonesWatch ??= onHeadphonesPulled(() => pauseAllBut(null));
};

export const loadedSongIds = () => [...players].map(songIdOf).filter(Boolean);

/** Releases the players that hold one song, or with no id, all of them. */
export const releasePlayers = (songId) =>
  [...players]
    .filter((player) => !songId || songIdOf(player) === songId)
    .forEach((player) => player.release());

export const isAnyPlaying = () =>
  [...players].some((player) => player.getState().status === 'playing');
