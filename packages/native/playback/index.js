export { canPlay } from './canPlay';
export {
  forgetSongAudio,
  loadSongOutline,
  loadSongWav,
  silenceAll,
} from './songAudio';
export { loadBank } from './soundBank';
