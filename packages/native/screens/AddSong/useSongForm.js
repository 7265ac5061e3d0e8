import { Problem } from '@unocho/core/problems';
import { checkForm, SongFormSchema } from '@unocho/core/songs';
import { useEffect, useState } from 'react';
import { checkLink } from '../../components/song/LinkField';
import { useAction } from '../../hooks/useAction';
import { chooseAudio } from '../../stores/ownSongs';
import { useProfile } from '../../stores/profile';
import { useOfferedAudio } from '../../stores/sharing/openFiles';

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

/** The form of a new song. Another app may offer it `sharedText` or audio. */
export const useSongForm = (sharedText) => {
  const dance = useProfile(({ danceFocus }) => danceFocus[0]);
  const [input, setInput] = useState({ source: 'file', pasted: '', dance });
  const change = (changes) => setInput((before) => ({ ...before, ...changes }));

  if (sharedText && sharedText !== input.sharedText) {
    change({ source: 'link', pasted: sharedText, sharedText });
  }
  const offered = useOfferedAudio(({ audio }) => audio);
  if (offered && offered !== input.audio) setInput(withAudio(offered));
  useEffect(() => {
    if (offered) useOfferedAudio.setState({ audio: null });
  }, [offered]);

  const choice = useAction(async () => {
    const audio = await chooseAudio();
    if (audio) setInput(withAudio(audio));
  });

  // What the user typed always wins over the file's tags.
  const { audio, link, error } = originOf(input);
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
