import { readWav } from '@unocho/core/audio';
import { File } from 'expo-file-system';

/*
 * Stands in for expo-audio, with the habits of its phone players: loading,
 * starting and seeking take time, a seek is exact only with no tolerance, an
 * outside pause sends an event, and a released player throws.
 */

const LOAD_MS = 10;
const START_MS = 40;
const LOOSE_SEEK_MS = 700;
const OTHER_FILES_MS = 180_000;

export const fakeAudio = {
  seekMs: 10,
  /** Every player that has not been released. */
  players: [],
  /** Every audio mode that has been set, oldest first. */
  modes: [],
  audible: () =>
    fakeAudio.players.filter(({ playing, volume }) => playing && volume > 0.01),
  /** A call comes in, or headphones are pulled. Returns the end of the call. */
  interrupt: () => {
    const stopped = fakeAudio.players.filter(({ playing }) => playing);
    stopped.forEach((player) => player.pause());
    return () =>
      stopped.forEach((player) => player.isReleased || player.play());
  },
};

/** The audio in a file of the fake file system, if it is a wav. */
export const readFakeWav = async (uri) => {
  const bytes = await new File(uri).bytes();
  const isWav = String.fromCharCode(...bytes.subarray(0, 4)) === 'RIFF';
  return isWav ? readWav(bytes) : null;
};

class FakePlayer {
  isLoaded = false;
  isReleased = false;
  playing = false;
  duration = 0;
  volume = 1;
  playbackRate = 1;
  lockScreen = null;
  /** Positions in ms that the next readings give in place of the truth. */
  misreports = [];
  listeners = new Set();
  fromMs = 0;
  sinceMs = 0;

  constructor({ uri }, options) {
    Object.assign(this, { uri, options });
    fakeAudio.players.push(this);
    readFakeWav(uri).then((wav) => setTimeout(() => this.load(wav), LOAD_MS));
  }

  load(wav) {
    this.wav = wav;
    this.duration = wav
      ? wav.samples.length / wav.channelCount / wav.sampleRate
      : OTHER_FILES_MS / 1000;
    this.isLoaded = true;
    this.emit();
  }

  get positionMs() {
    const playedMs = this.playing ? performance.now() - this.sinceMs : 0;
    const ms = this.fromMs + Math.max(0, playedMs) * this.playbackRate;
    return Math.min(ms, this.duration * 1000);
  }

  get paused() {
    return !this.playing;
  }

  get currentTime() {
    this.checkAlive();
    return (this.misreports.shift() ?? this.positionMs) / 1000;
  }

  checkAlive() {
    if (this.isReleased) throw new Error('The player was already released');
  }

  moveTo(ms, afterMs = 0) {
    this.checkAlive();
    this.fromMs = ms;
    this.sinceMs = performance.now() + afterMs;
  }

  emit(extras) {
    const { isLoaded, playing } = this;
    const status = { isLoaded, playing, didJustFinish: false, error: null };
    this.listeners.forEach((listener) => listener({ ...status, ...extras }));
  }

  addListener(_, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  play() {
    if (this.playing) return;
    this.moveTo(this.positionMs, START_MS);
    this.playing = true;
    this.modeAtStart = fakeAudio.modes.at(-1);
    this.ticker = setInterval(() => {
      const didJustFinish = this.positionMs === this.duration * 1000;
      if (didJustFinish) this.pause();
      this.emit({ didJustFinish });
    }, this.options.updateInterval);
    setTimeout(() => this.emit());
  }

  pause() {
    this.moveTo(this.positionMs);
    if (this.playing) setTimeout(() => this.emit());
    this.playing = false;
    clearInterval(this.ticker);
  }

  async seekTo(seconds, msBefore, msAfter) {
    this.checkAlive();
    await new Promise((resume) => setTimeout(resume, fakeAudio.seekMs));
    const slipMs = msBefore === 0 && msAfter === 0 ? 0 : LOOSE_SEEK_MS;
    if (!this.isReleased) this.moveTo(seconds * 1000 + slipMs, START_MS);
  }

  setPlaybackRate(rate, quality) {
    this.moveTo(this.positionMs, Math.max(0, this.sinceMs - performance.now()));
    this.playbackRate = rate;
    this.keepsPitch = quality === 'high';
  }

  setActiveForLockScreen(isActive, metadata) {
    fakeAudio.players.forEach((player) => (player.lockScreen = null));
    this.lockScreen = isActive ? metadata : null;
  }

  remove() {}

  release() {
    this.isReleased = true;
    fakeAudio.players = fakeAudio.players.filter((player) => player !== this);
  }
}

export const createAudioPlayer = (source, options) =>
  new FakePlayer(source, options);

export const setAudioModeAsync = async (mode) => {
  fakeAudio.modes.push(mode);
};
