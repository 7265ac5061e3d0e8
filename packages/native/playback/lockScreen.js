import { logError } from '../device/errorLog';
import { clearLockScreen, showOnLockScreen } from '../device/lockScreen';
import { enterAudioMode } from './audioMode';
import { runDueTimers } from './timers';

// The player that the lock screen follows, with what it said of itself.
let owner = null;
let updates = Promise.resolve();
let isUpdateDue = false;

const showOwner = async () => {
  isUpdateDue = false;
  const shown = owner;
  const { song } = shown?.player.getState().source ?? {};
  if (!song) return clearLockScreen();
  const { player, isLink, readDeck, isPlaying } = shown;
  // Sound in the wrong mode, even silence, would pause a music app.
  if (isPlaying()) await enterAudioMode({ mixes: isLink });
  if (isUpdateDue) return;
  const thenUpdate = (control) => (ms) => {
    control(ms);
    update();
  };
  await showOnLockScreen({
    metadata: { title: song.title, artist: song.artist ?? '' },
    isLink,
    deck: readDeck?.(),
    isPlaying: isPlaying(),
    rate: player.getState().rate,
    positionMs: () => player.clock.timeAt(performance.now()),
    onPlay: thenUpdate(player.play),
    onPause: thenUpdate(player.pause),
    onSeek: thenUpdate(player.seek),
    onEvent: runDueTimers,
  });
};

// Changes that come together, as one song's end and the next one's start, show
// as one. The song plays on whatever becomes of its lock screen.
const update = () => {
  if (isUpdateDue) return;
  isUpdateDue = true;
  updates = updates.then(showOwner).catch(logError);
};

/**
 * Keeps a player's song on the lock screen, and under the headset's button, from
 * its first play until its release.
 */
export const followOnLockScreen = (player, options) => {
  const self = { player, isLink: false, ...options };
  player.subscribe(() => {
    if (self.isPlaying()) owner = self;
    if (owner === self) update();
  });
};
