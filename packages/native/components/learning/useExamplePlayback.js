import { instrumentsOf, layoutOf, renderPiece } from '@unocho/core/band';
import { pieceOfExample, placeInExample } from '@unocho/core/learning';
import { useMemo } from 'react';
import { afterPaint } from '../../device/afterPaint';
import { usePracticeTime } from '../../hooks/usePracticeTime';
import { usePlayer } from '../../hooks/usePlayer';
import { useLocale } from '../../hooks/useTranslator';
import { loadBank } from '../../playback';

const AT_REST = { eight: null, count: null, share: null };

const wavOf = async (piece) => {
  await afterPaint();
  const bank = await loadBank(instrumentsOf(piece));
  return renderPiece(piece, bank).wav;
};

/** Plays an example, always from the top so that it counts in. */
export const useExamplePlayback = (example) => {
  const language = useLocale();
  const { player, status, isPlaying, problem } = usePlayer();
  const layout = useMemo(() => layoutOf(example), [example]);
  usePracticeTime(isPlaying);

  const play = () =>
    player.load(
      { wav: wavOf(pieceOfExample(example, language)) },
      { plays: true },
    );
  const isOn = isPlaying || status === 'loading';
  return {
    isOn,
    problem,
    play,
    toggle: isOn ? player.release : play,
    readPlace: () =>
      isPlaying ? placeInExample(layout, player.heardAt()) : AT_REST,
  };
};
