import { Platform } from 'react-native';
import { later, SystemPlayer } from './fakePlayer';

/*
 * Stands in for expo-audio, with the habits of its iOS and Android code. The
 * comments name the native file that each habit comes from.
 */

const LOOSE_SEEK_MS = 700;
const SESSION_BUILD_MS = 30;

const isAndroid = Platform.OS === 'android';

// Every player that has not been released, the last one to start coming last.
let living = [];
let lastSoundMs = -Infinity;
let isInCall = false;
let isBuildingSession = false;

const playingNow = () => living.filter(({ playing }) => playing);

const isMixing = () =>
  fakeAudio.modes.at(-1)?.interruptionMode === 'mixWithOthers';

const toggle = (player) => (player.playing ? player.pause() : player.start());

export const fakeAudio = {
  seekMs: 10,
  /** Every audio mode that has been set, oldest first. */
  modes: [],
  /** How often a player has been put on the lock screen since launch. */
  activations: 0,
  /** Android tells of a call only the app that holds the audio focus. */
  hasFocus: false,
  isMusicAppPlaying: false,
  /** Every player that holds a file. */
  get players() {
    return living.filter(({ uri }) => uri);
  },
  audible: () => playingNow().filter(({ volume }) => volume > 0.01),
  lockScreen: () => living.find(({ metadata }) => metadata),
  silentForMs: () =>
    playingNow().length ? 0 : performance.now() - lastSoundMs,

  /** A call comes in. Returns the end of the call. */
  interrupt: () => {
    const stopped = isAndroid && !fakeAudio.hasFocus ? [] : playingNow();
    stopped.forEach((player) => player.pause());
    isInCall = true;
    return () => {
      isInCall = false;
      for (const player of stopped.filter(({ isReleased }) => !isReleased)) {
        // AudioPlayer.swift resumes with AVPlayer's play(), at full speed.
        if (isAndroid) fakeAudio.hasFocus = true;
        else player.setSpeed(1);
        player.start();
      }
    };
  },

  /** The headset's one button, for play and pause. */
  pressHeadset: () => {
    // Android sends it to the media session that started last, and iOS never to
    // an app that mixes with others.
    const player = isAndroid
      ? living.findLast((each) => each instanceof FakePlayer)
      : !isMixing() && fakeAudio.lockScreen();
    // MediaController.swift adds a handler at each activation, and removes none.
    const handlers = isAndroid ? 1 : fakeAudio.activations;
    if (!player) fakeAudio.isMusicAppPlaying = !fakeAudio.isMusicAppPlaying;
    else if (player.uri && handlers % 2) toggle(player);
  },
};

/** Ends what the last test left going on outside the app. */
export const quietPhone = () => {
  isInCall = false;
  isBuildingSession = false;
  fakeAudio.isMusicAppPlaying = false;
};

class FakePlayable extends SystemPlayer {
  metadata = null;
  rate = 1;

  constructor(source, options) {
    super(options);
    living.unshift(this);
    this.open(source?.uri);
  }

  addListener(name, listener) {
    if (name === this.statusEvent) this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  // AudioModule.kt gives up the focus whenever the last player stops or seeks.
  dropFocusIfAlone() {
    if (playingNow().every((player) => player === this))
      fakeAudio.hasFocus = false;
  }

  start() {
    if (this.playing) return;
    living = [...living.filter((player) => player !== this), this];
    this.modeAtStart = fakeAudio.modes.at(-1);
    super.start();
  }

  play() {
    if (isInCall && !isAndroid) throw new Error('Session activation failed');
    if (!isMixing()) {
      fakeAudio.hasFocus = true;
      fakeAudio.isMusicAppPlaying = false;
    }
    this.setSpeed(this.rate);
    this.start();
  }

  pause() {
    if (this.playing) {
      lastSoundMs = performance.now();
      this.dropFocusIfAlone();
    }
    super.pause();
  }

  async seekTo(seconds, msBefore, msAfter) {
    this.checkAlive();
    if (this.playing) this.dropFocusIfAlone();
    await new Promise((resume) => later(resume, fakeAudio.seekMs));
    const isExact = isAndroid || (msBefore === 0 && msAfter === 0);
    if (!this.isReleased)
      this.jumpTo(seconds * 1000 + (isExact ? 0 : LOOSE_SEEK_MS));
  }

  release() {
    this.isReleased = true;
    living = living.filter((player) => player !== this);
  }
}

class FakePlayer extends FakePlayable {
  statusEvent = 'playbackStatusUpdate';

  get paused() {
    return !this.playing;
  }

  get playbackRate() {
    return this.speed;
  }

  setPlaybackRate(rate, quality) {
    this.setSpeed((this.rate = rate));
    this.keepsPitch = quality === 'high';
  }

  replace({ uri }) {
    if (uri || !isAndroid) this.open(uri);
  }

  setActiveForLockScreen(isActive, metadata) {
    living.forEach((player) => (player.metadata = null));
    if (!isActive) return;
    // AudioControlsService.kt builds each session a moment later, with no id.
    if (isAndroid && isBuildingSession)
      throw new Error('Session ID must be unique');
    isBuildingSession = true;
    later(() => (isBuildingSession = false), SESSION_BUILD_MS);
    fakeAudio.activations++;
    this.metadata = metadata;
  }

  updateLockScreenMetadata(metadata) {
    this.metadata &&= metadata;
  }

  remove() {
    if (this.metadata) isBuildingSession = false;
  }
}

// AudioPlaylist.kt wraps the same player, without a media session.
class FakePlaylist extends FakePlayable {
  statusEvent = 'playlistStatusUpdate';
  keepsPitch = true;

  get playbackRate() {
    return this.speed;
  }

  set playbackRate(rate) {
    this.setSpeed((this.rate = rate));
  }

  seekTo(seconds, ...others) {
    if (others.length) throw new Error('Received 3 arguments, but 1 expected');
    return super.seekTo(seconds);
  }

  destroy() {}
}

export const createAudioPlayer = (source, options) =>
  new FakePlayer(source, options);

export const createAudioPlaylist = ({ sources, ...options }) =>
  new FakePlaylist(sources[0], options);

export const setAudioModeAsync = async (mode) => {
  fakeAudio.modes.push(mode);
};
