import { serviceOf } from '@unocho/core/songs';
import { useTranslator } from './useTranslator';

/** The short phrases that describe a song under its title. */
export const useSongFacts = ({ dance, bpm, source, link }) => {
  const t = useTranslator();
  const tempoAs = (figure) =>
    bpm ? t('common.bpm', { bpm: figure }) : t('songs.state.unmapped');
  return {
    dance: t(`common.dances.${dance}`),
    tempo: tempoAs(Math.round(bpm)),
    exactTempo: tempoAs(bpm?.toFixed(1)),
    service: source === 'link' ? serviceOf(link) : null,
  };
};
