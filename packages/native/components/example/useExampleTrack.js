import { instrumentsOf, renderPiece } from '@unocho/core/band';
import { pieceOfExample } from '@unocho/core/learning';
import { usePracticeTime } from '../../hooks/usePracticeTime';
import { useLocale } from '../../hooks/useTranslator';
import { loadBank, useTrack } from '../../playback';

/** A track that plays an example, always from the top so that it counts in. */
export const useExampleTrack = (example) => {
  const language = useLocale();
  const { track, status, isPlaying, problem } = useTrack();
  usePracticeTime(isPlaying);

  const play = () => {
    const piece = pieceOfExample(example, language);
    const wav = loadBank(instrumentsOf(piece)).then(
      (bank) => renderPiece(piece, bank).wav,
    );
    track.load({ wav }, { plays: true });
  };
  const isOn = isPlaying || status === 'loading';
  return {
    track,
    isPlaying,
    isOn,
    problem,
    play,
    toggle: isOn ? track.release : play,
  };
};
