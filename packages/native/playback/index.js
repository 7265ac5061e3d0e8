export { canPlay } from './canPlay';
export {
  forgetSongAudio,
  loadSongOutline,
  loadSongWav,
  prepareSong,
  silenceAll,
} from './songAudio';
export { loadBank } from './soundBank';
