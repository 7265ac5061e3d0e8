import { channelsReader, mp3Reader, readMp3 } from '@unocho/core/audio';
import { Problem } from '@unocho/core/problems';
import { wholeDecodeRateOf } from '@unocho/core/waveform';
import { decodeAudio, DECODES_BARE_MP3_FRAMES } from '../device/decoder';
import { documents } from '../device/files';
import { PIECE_MS } from './audioWork';

export const isMp3 = ({ fileUri }) => Boolean(fileUri?.endsWith('.mp3'));

export const decodesInPieces = (song) => DECODES_BARE_MP3_FRAMES && isMp3(song);

export const originalUriOf = async ({ fileUri }) => {
  const uri = fileUri && (await documents.uriOf(fileUri));
  if (!uri) throw new Problem('playback.problems.fileMissing');
  return uri;
};

const decode = (source, sampleRate) =>
  decodeAudio(source, sampleRate).catch((cause) => {
    throw new Problem('playback.problems.undecodable', {}, { cause });
  });

// The decoder has a thread of its own, so it can work on the next piece while
// this one is being converted.
const readingAhead = (reader) => {
  const { durationMs } = reader;
  let ahead;
  const read = async (fromMs, toMs) => {
    const isAhead = ahead?.fromMs === fromMs && ahead.toMs === toMs;
    const channels = await (isAhead ? ahead.piece : reader.read(fromMs, toMs));
    if (toMs - fromMs === PIECE_MS && toMs < durationMs) {
      ahead = { fromMs: toMs, toMs: Math.min(durationMs, toMs + PIECE_MS) };
      ahead.piece = reader.read(ahead.fromMs, ahead.toMs);
      // Its failure is told to whoever reads it, if anyone does.
      ahead.piece.catch(() => {});
    }
    return channels;
  };
  return { ...reader, read };
};

/**
 * A reader of a song's channels: see core/audio/readers.js. `pieceRate` is for
 * a song that decodes in pieces, which otherwise keeps its own rate.
 */
export const openDecoder = async (song, pieceRate) => {
  const uri = await originalUriOf(song);
  const mp3 =
    decodesInPieces(song) && readMp3(await documents.readBytes(song.fileUri));
  if (mp3) return readingAhead(mp3Reader(mp3, decode, pieceRate));
  const sampleRate = wholeDecodeRateOf(song, { playsFromCopy: isMp3(song) });
  const channels = await decode(uri, sampleRate);
  return channelsReader(channels.slice(0, 2), sampleRate);
};
