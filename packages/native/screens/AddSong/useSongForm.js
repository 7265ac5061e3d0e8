import { Problem } from '@unocho/core/problems';
import { checkForm, readLink, SongDetailsSchema } from '@unocho/core/songs';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { chooseAudio } from '../../stores/ownSongs';
import { useProfile } from '../../stores/profile';

const originOf = ({ source, audio, pasted }) => {
  if (source === 'file') {
    return audio
      ? { audio }
      : { error: new Problem('songs.problems.file.required') };
  }
  try {
    return { link: readLink(pasted) };
  } catch (error) {
    return { error };
  }
};

export const useSongForm = () => {
  const dance = useProfile(({ danceFocus }) => danceFocus[0]);
  const [input, setInput] = useState({ source: 'file', pasted: '', dance });
  const change = (changes) => setInput((before) => ({ ...before, ...changes }));

  const choice = useAction(async () => {
    const audio = await chooseAudio();
    if (!audio) return;
    // A field left empty goes back to following the tags.
    setInput(({ title, artist, ...rest }) => ({
      ...rest,
      audio,
      title: title || null,
      artist: artist || null,
    }));
  });

  // What the user typed always wins over the file's tags.
  const { audio, link, error } = originOf(input);
  const details = {
    title: input.title ?? audio?.title ?? '',
    artist: input.artist ?? audio?.artist ?? '',
    dance: input.dance,
  };
  const { values, errors } = checkForm(SongDetailsSchema, details);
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
