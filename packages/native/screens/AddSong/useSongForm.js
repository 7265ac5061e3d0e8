import { Problem } from '@unocho/core/problems';
import { checkForm, SongFormSchema } from '@unocho/core/songs';
import { useState } from 'react';
import { checkLink } from '../../components/song/LinkField';
import { useAction } from '../../hooks/useAction';
import { chooseAudio } from '../../stores/ownSongs';
import { useProfile } from '../../stores/profile';
import { useOffer } from './useOffer';

const originOf = ({ source, audio, pasted }) => {
  if (source === 'link') return checkLink(pasted);
  return audio
    ? { audio }
    : { error: new Problem('songs.problems.file.required') };
};

// A field left empty goes back to following the tags.
const withAudio = (audio) => (input) => ({
  ...input,
  source: 'file',
  audio,
  title: input.title || null,
  artist: input.artist || null,
});

/** The form of a new song. */
export const useSongForm = () => {
  const dance = useProfile(({ danceFocus }) => danceFocus[0]);
  const [input, setInput] = useState({ source: 'file', pasted: '', dance });
  const change = (changes) => setInput((before) => ({ ...before, ...changes }));

  const { audio, link, error } = originOf(input);
  useOffer({ audio, link }, (offer) =>
    offer.audio
      ? setInput(withAudio(offer.audio))
      : change({ source: 'link', pasted: offer.text }),
  );

  const choice = useAction(async () => {
    const chosen = await chooseAudio();
    if (chosen) setInput(withAudio(chosen));
  });

  // What the user typed always wins over the file's tags.
  const details = {
    title: input.title ?? audio?.title ?? '',
    artist: input.artist ?? audio?.artist ?? '',
    dance: input.dance,
  };
  const { values, errors } = checkForm(SongFormSchema, details);
  return {
    input,
    change,
    choice,
    details,
    link,
    errors: { ...errors, origin: error },
    isStarted: Boolean(
      input.audio || input.pasted || input.title || input.artist,
    ),
    song: values && !error ? { ...values, audio, link: link ?? null } : null,
  };
};
