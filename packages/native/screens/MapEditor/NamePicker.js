import { nameFault, presetsFor } from '@unocho/core/sections';
import { MAX_SECTION_NAME_LENGTH } from '@unocho/core/songs';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, useState } from 'react';
import { ChipRow, RadioChip } from '../../components/Chip';
import { TextField } from '../../components/TextField';
import { useTranslator } from '../../hooks/useTranslator';

const MOST_OWN_NAMES = 12;

/** The dance's presets, the names already typed, and a field for another. */
export const NamePicker = ({ dance, draft }) => {
  const t = useTranslator();
  const { edit } = draft;
  const { id, name } = draft.selected;
  const input = useRef(null);
  // Over a preset the field opens empty, and `replaces` it at the first letter.
  const [field, setField] = useState({});
  if (field.id && field.id !== id) setField({});

  const presets = presetsFor(dance);
  const isTyping = field.id === id;
  // Sorted, so that no chip moves as the history grows.
  const ownNames = draft.ownNames
    .filter((own) => !isTyping || own !== name.trim())
    .sort()
    .slice(0, MOST_OWN_NAMES);
  const options = [...presets, ...ownNames];
  const hasField = isTyping || !options.includes(name);
  const fault = nameFault(name);

  const choose = (option) => {
    setField({});
    edit({ type: 'rename', name: option });
  };
  const openField = () =>
    hasField
      ? input.current.focus()
      : setField({ id, replaces: presets.find((preset) => preset === name) });
  const type = (text) => {
    setField({ id });
    edit({ type: 'rename', name: text, isTyped: true });
  };

  return (
    <>
      <ChipRow role="radiogroup" label={t('editor.name.label')}>
        {options.map((option) => (
          <RadioChip
            key={option}
            option={option}
            label={option}
            isSelected={!hasField && option === name}
            onChoose={choose}
          />
        ))}
        <RadioChip
          icon={Pencil}
          label={t('editor.name.own')}
          isSelected={hasField}
          onChoose={openField}
        />
      </ChipRow>
      {hasField && (
        <TextField
          ref={input}
          autoFocus={isTyping}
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
