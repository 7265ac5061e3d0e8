import { DANCES } from '@unocho/core/dances';
import { MAX_TITLE_LENGTH } from '@unocho/core/songs';
import { useTranslator } from '../../hooks/useTranslator';
import { ChipChoice } from '../Chip';
import { Group } from '../Group';
import { TextField } from '../TextField';

export const SongDetailsFields = ({ details, errors, onChange }) => {
  const t = useTranslator();
  const textField = (name) => (
    <TextField
      label={t(`songs.fields.${name}`)}
      value={details[name] ?? ''}
      error={
        errors[name] &&
        t(`songs.fields.${errors[name]}`, { limit: MAX_TITLE_LENGTH })
      }
      autoCorrect={false}
      enterKeyHint="done"
      onChangeText={(text) => onChange({ [name]: text })}
    />
  );
  return (
    <>
      {textField('title')}
      {textField('artist')}
      <Group title={t('songs.fields.dance')}>
        <ChipChoice
          label={t('songs.fields.dance')}
          options={DANCES}
          labelOf={(dance) => t(`common.dances.${dance}`)}
          value={details.dance}
          onChange={(dance) => onChange({ dance })}
        />
      </Group>
    </>
  );
};
