import { readWav } from '@unocho/core/audio';
import { File } from 'expo-file-system';
import { outsideApp } from './time';

const LOAD_MS = 10;
const START_MS = 40;
const OTHER_FILES_MS = 180_000;

export const later = (action, ms) => outsideApp(setTimeout)(action, ms);

/** The audio in a file of the fake file system, if it is a wav. */
export const readFakeWav = async (uri) => {
  const bytes = await new File(uri).bytes();
  const isWav = String.fromCharCode(...bytes.subarray(0, 4)) === 'RIFF';
  return isWav ? readWav(bytes) : null;
};

/** The system's own player, AVPlayer or ExoPlayer, which expo-audio wraps. */
export class SystemPlayer {
  isLoaded = false;
  isReleased = false;
  playing = false;
  duration = 0;
  volume = 1;
  speed = 1;
  loop = false;
  /** Positions in ms that the next readings give in place of the truth. */
  misreports = [];
  listeners = new Set();
  fromMs = 0;
  sinceMs = 0;

  constructor(options) {
    this.options = options;
  }

  async open(uri) {
    Object.assign(this, { uri, isLoaded: false, duration: 0, fromMs: 0 });
    if (!uri) return;
    const wav = await readFakeWav(uri);
    later(() => {
      if (uri !== this.uri || this.isReleased) return;
      this.wav = wav;
      this.duration = wav
        ? wav.samples.length / wav.channelCount / wav.sampleRate
        : OTHER_FILES_MS / 1000;
      this.isLoaded = true;
      this.moveTo(this.fromMs, START_MS);
      this.emit();
    }, LOAD_MS);
  }

  get positionMs() {
    if (!this.isLoaded) return this.fromMs;
    const playedMs = this.playing ? performance.now() - this.sinceMs : 0;
    const ms = this.fromMs + Math.max(0, playedMs) * this.speed;
    const endMs = this.duration * 1000;
    return this.loop ? ms % endMs : Math.min(ms, endMs);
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
    const { isLoaded, playing, positionMs } = this;
    const status = { isLoaded, playing, currentTime: positionMs / 1000 };
    this.listeners.forEach((listener) =>
      listener({ ...status, didJustFinish: false, error: null, ...extras }),
    );
  }

  start() {
    if (this.playing) return;
    this.moveTo(this.positionMs, START_MS);
    this.playing = true;
    this.ticker = outsideApp(setInterval)(() => {
      if (!this.isLoaded) return;
      const didJustFinish = this.positionMs === this.duration * 1000;
      if (didJustFinish) this.pause();
      this.emit({ didJustFinish });
    }, this.options.updateInterval);
    later(() => this.emit());
  }

  pause() {
    this.moveTo(this.positionMs);
    if (this.playing) later(() => this.emit());
    this.playing = false;
    clearInterval(this.ticker);
  }

  jumpTo(ms) {
    this.moveTo(ms, START_MS);
    this.emit();
  }

  setSpeed(speed) {
    this.moveTo(this.positionMs, Math.max(0, this.sinceMs - performance.now()));
    this.speed = speed;
  }
}
