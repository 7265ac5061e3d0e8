import { describeError } from '@unocho/core/problems';
import { readLink, serviceOf } from '@unocho/core/songs';
import { useTranslator } from '../../hooks/useTranslator';
import { TextField } from '../TextField';

/** The `link` in pasted text, or the `error` that says why there is none. */
export const checkLink = (pasted) => {
  try {
    return { link: readLink(pasted) };
  } catch (error) {
    return { error };
  }
};

export const LinkField = ({ link, error, ...props }) => {
  const t = useTranslator();
  return (
    <TextField
      // A one-line field would glue a pasted sentence to its link.
      multiline
      label={t('songs.add.linkLabel')}
      placeholder="https://"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      error={error && describeError(t, error)}
      hint={
        link
          ? t('songs.add.playsIn', { service: serviceOf(link) })
          : t('songs.add.linkHint')
      }
      {...props}
    />
  );
};
