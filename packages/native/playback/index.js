export { checkPlayable } from './checkPlayable';
export {
  decodeOutline,
  forgetSongAudio,
  loadSongExcerpt,
  loadSongOutline,
  prepareSong,
  silenceAll,
} from './songAudio';
export { loadBank } from './soundBank';
