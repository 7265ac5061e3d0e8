import { nameFault, presetsFor } from '@unocho/core/sections';
import { MAX_SECTION_NAME_LENGTH } from '@unocho/core/songs';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useRef, useState } from 'react';
import { Chip, ChipRow } from '../../components/Chip';
import { TextField } from '../../components/TextField';
import { useTranslator } from '../../hooks/useTranslator';
import { useSteadyHandler } from './useSteadyHandler';

const MOST_OWN_NAMES = 8;

// There are a dozen, and an edit changes two at most.
const NameChip = memo(({ onChoose, ...props }) => (
  <Chip role="radio" onPress={() => onChoose(props.label)} {...props} />
));

/** The dance's presets, the names already typed, and a field for another. */
export const NamePicker = ({ dance, draft }) => {
  const t = useTranslator();
  const { id, name } = draft.selected;
  const input = useRef(null);
  // The field opens empty, and the name it `replaces` stands until a letter comes.
  const [field, setField] = useState({});
  if (field.id && field.id !== id) setField({});

  const presets = presetsFor(dance);
  const hasField = field.id === id || !presets.includes(name);
  const fault = nameFault(name);

  const choose = useSteadyHandler((option) => {
    setField({});
    draft.rename(option);
  });
  const openField = useSteadyHandler(() =>
    hasField ? input.current.focus() : setField({ id, replaces: name }),
  );
  const type = (text) => {
    setField({ id });
    draft.type(text);
  };

  return (
    <>
      <ChipRow role="radiogroup" label={t('editor.name.label')}>
        {[...presets, ...draft.ownNames.slice(-MOST_OWN_NAMES)].map(
          (option) => (
            <NameChip
              key={option}
              label={option}
              isSelected={!hasField && option === name}
              onChoose={choose}
            />
          ),
        )}
        <NameChip
          icon={Pencil}
          label={t('editor.name.own')}
          isSelected={hasField}
          onChoose={openField}
        />
      </ChipRow>
      {hasField && (
        <TextField
          ref={input}
          autoFocus={field.id === id}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          label={t('editor.name.field')}
          placeholder={field.replaces}
          value={field.replaces === name ? '' : name}
          error={
            fault &&
            t(`editor.name.${fault}`, { limit: MAX_SECTION_NAME_LENGTH })
          }
          onChangeText={type}
        />
      )}
    </>
  );
};
