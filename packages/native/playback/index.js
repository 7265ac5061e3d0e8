export { canPlay } from './canPlay';
export {
  decodeOutline,
  forgetSongAudio,
  loadSongExcerpt,
  loadSongOutline,
  loadSongWav,
  prepareSong,
  silenceAll,
} from './songAudio';
export { loadBank } from './soundBank';
