export { canPlay } from './canPlay';
export { useSongOutline, useSongTrack, useTrack } from './hooks';
export { runInSlices } from './slices';
export {
  forgetSongAudio,
  loadSongOutline,
  loadSongWav,
  silenceAll,
} from './songAudio';
export { loadBank } from './soundBank';
