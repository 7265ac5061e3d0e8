import { voiceInstrument } from '@unocho/core/audio';
import { instrumentsOf, renderPiece } from '@unocho/core/band';
import { excerptOf, mixRound } from '@unocho/core/training';
import { afterPaint } from '../../device/afterPaint';
import { loadBank, loadSongExcerpt } from '../../playback';
import { unpacked } from '../../stores/downloads';

/** The sound of a round, or of a drop of "Find the 1". */
export const loadRoundWav = async (plan, language) => {
  const { song, piece, fromMs } = plan.source;
  const lengthMs = plan.durationMs * plan.rate;
  const bank = await loadBank([
    ...(piece ? instrumentsOf(piece) : []),
    ...(plan.helps.voice ? [voiceInstrument(language)] : []),
  ]);
  await afterPaint();
  const music = song
    ? await loadSongExcerpt(await unpacked(song), fromMs, lengthMs)
    : excerptOf(renderPiece(piece, bank).wav, fromMs, lengthMs);
  return mixRound(plan, music, { language, bank });
};
