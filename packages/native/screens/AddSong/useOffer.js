import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { checkLink } from '../../components/song/LinkField';
import { dropOffer, useOffers } from '../../stores/sharing/offers';

const keyOf = ({ audio, link }) =>
  audio ? `${audio.name} ${audio.bytes.length}` : link;

/**
 * Gives `take` the song that another app sends. A form that `holds` another
 * song's `{ audio }` or `{ link }` keeps it, and opens a new form above itself.
 */
export const useOffer = (holds, take) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const offer = useOffers(({ offers }) => offers[0]);
  const answer = useEffectEvent(() => {
    const held = keyOf(holds);
    const offered = keyOf(offer.audio ? offer : checkLink(offer.text));
    if (held && held !== offered) return navigation.push('AddSong');
    take(offer);
    dropOffer(offer);
  });
  useEffect(() => {
    if (offer && isFocused) answer();
  }, [offer, isFocused]);
};
