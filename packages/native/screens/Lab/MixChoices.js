import { GROOVES, hasClave } from '@unocho/core/band';
import { DANCES } from '@unocho/core/dances';
import { LAB_CHOICES, withDance } from '@unocho/core/lab';
import { withChoices } from '@unocho/core/training';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Volume from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { DanceBadge } from '../../components/Badge';
import { Chip, ChipChoice } from '../../components/Chip';
import { GroupTitle } from '../../components/Group';
import { Column, Row } from '../../components/Layout';
import { MenuSheet } from '../../components/Sheet';
import { useTranslator } from '../../hooks/useTranslator';

const Setting = ({ title, children }) => (
  <Row wraps rowGap={0} justify="space-between">
    <GroupTitle>{title}</GroupTitle>
    <Row wraps gap={16} rowGap={0} style={{ flexShrink: 1 }}>
      {children}
    </Row>
  </Row>
);

const Choice = ({ name, options, labels, value, onChange }) => {
  const t = useTranslator();
  return (
    <ChipChoice
      label={t(`lab.${name}.label`)}
      options={options ?? LAB_CHOICES[name]}
      labelOf={(option) => t(`${labels ?? `lab.${name}`}.${option}`)}
      value={value}
      onChange={(chosen) =>
        onChange((mix) => withChoices(mix, { [name]: chosen }))
      }
    />
  );
};

export const MixChoices = ({ mix, onChange }) => {
  const t = useTranslator();
  const [isChoosingDance, setChoosingDance] = useState(false);
  const { variants } = GROOVES[mix.dance];

  const choice = (name, props) => (
    <Choice name={name} value={mix[name]} onChange={onChange} {...props} />
  );
  const dances = DANCES.map((dance) => ({
    leading: <DanceBadge dance={dance} size={32} />,
    title: t(`common.dances.${dance}`),
    onPress: () => onChange(withDance(mix, dance)),
  }));

  return (
    <Column gap={2}>
      <Setting title={t('songs.fields.dance')}>
        <Chip
          icon={ChevronDown}
          label={t(`common.dances.${mix.dance}`)}
          aria-haspopup="dialog"
          onPress={() => setChoosingDance(true)}
        />
      </Setting>
      {variants.length > 1 && (
        <Setting title={t('lab.variant.label')}>
          {choice('variant', { options: variants, labels: 'band.variants' })}
        </Setting>
      )}
      {hasClave(mix.dance) && (
        <Setting title={t('band.parts.clave')}>
          {choice('claveDirection')}
          {choice('claveType')}
        </Setting>
      )}
      <Setting title={t('lab.count.label')}>
        {choice('count')}
        <Chip
          icon={Volume}
          label={t('lab.voice')}
          isSelected={mix.hasVoice}
          onPress={() => onChange({ ...mix, hasVoice: !mix.hasVoice })}
        />
      </Setting>
      {isChoosingDance && (
        <MenuSheet
          title={t('songs.fields.dance')}
          items={dances}
          onClose={() => setChoosingDance(false)}
        />
      )}
    </Column>
  );
};
