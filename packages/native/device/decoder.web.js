import { range } from '@unocho/core/numbers';

export const DECODES_BARE_MP3_FRAMES = false;

export const decodeAudio = async (uri, sampleRate) => {
  const response = await fetch(uri);
  const context = new OfflineAudioContext(1, 1, sampleRate);
  const audio = await context.decodeAudioData(await response.arrayBuffer());
  return range(audio.numberOfChannels).map((at) => audio.getChannelData(at));
};
