import { cutChannels, framesIn, readMp3 } from '@unocho/core/audio';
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

const openWhole = async (uri, sampleRate) => {
  const channels = (await decode(uri, sampleRate)).slice(0, 2);
  const frameAt = (ms) => framesIn(ms, sampleRate);
  return {
    durationMs: (channels[0].length * 1000) / sampleRate,
    channelCount: channels.length,
    sampleRate,
    read: async (fromMs, toMs) =>
      cutChannels(channels, frameAt(fromMs), frameAt(toMs)),
  };
};

const openPieces = (mp3, sampleRate = mp3.sampleRate) => {
  const { durationMs, channelCount } = mp3;
  let ahead;

  const decodeSpan = async (fromMs, toMs) => {
    const { bytes, endMs } = mp3.pieceFor(fromMs, toMs);
    const [left, right = left] = await decode(bytes.buffer, sampleRate);
    const firstFrame = framesIn(endMs, sampleRate) - left.length;
    const frameAt = (ms) => framesIn(ms, sampleRate) - firstFrame;
    const channels = [left, right].slice(0, channelCount);
    return cutChannels(channels, frameAt(fromMs), frameAt(toMs));
  };

  // The decoder has a thread of its own, so it can work on the next piece while
  // this one is being converted.
  const read = async (fromMs, toMs) => {
    const isAhead = ahead?.fromMs === fromMs && ahead.toMs === toMs;
    const channels = await (isAhead
      ? ahead.channels
      : decodeSpan(fromMs, toMs));
    if (toMs - fromMs === PIECE_MS && toMs < durationMs) {
      ahead = { fromMs: toMs, toMs: Math.min(durationMs, toMs + PIECE_MS) };
      ahead.channels = decodeSpan(ahead.fromMs, ahead.toMs);
      // Its failure is told to whoever reads it, if anyone does.
      ahead.channels.catch(() => {});
    }
    return channels;
  };
  return { durationMs, channelCount, sampleRate, read };
};

/**
 * `{ durationMs, channelCount, sampleRate, read(fromMs, toMs) }`, where `read`
 * resolves with a Float32Array for each channel. `pieceRate` is for a song that
 * decodes in pieces, which otherwise keeps its own rate.
 */
export const openDecoder = async (song, pieceRate) => {
  const uri = await originalUriOf(song);
  const mp3 =
    decodesInPieces(song) && readMp3(await documents.readBytes(song.fileUri));
  return mp3
    ? openPieces(mp3, pieceRate)
    : openWhole(uri, wholeDecodeRateOf(song, { playsFromCopy: isMp3(song) }));
};
