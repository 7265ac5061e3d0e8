import { GROOVES, hasClave } from '@unocho/core/band';
import { LAB_CHOICES, usualMix } from '@unocho/core/lab';
import { DANCES } from '@unocho/core/songs';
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

export const MixChoices = ({ mix, onChange, hasVoice, onVoice }) => {
  const t = useTranslator();
  const [isChoosingDance, setChoosingDance] = useState(false);
  const { variants } = GROOVES[mix.dance];

  const choice = (
    name,
    options = LAB_CHOICES[name],
    labels = `lab.${name}`,
  ) => (
    <ChipChoice
      label={t(`lab.${name}.label`)}
      options={options}
      labelOf={(option) => t(`${labels}.${option}`)}
      value={mix[name]}
      onChange={(value) => onChange({ ...mix, [name]: value })}
    />
  );
  const dances = DANCES.map((dance) => ({
    leading: <DanceBadge dance={dance} size={32} />,
    title: t(`common.dances.${dance}`),
    onPress: () =>
      dance === mix.dance || onChange({ ...usualMix(dance), count: mix.count }),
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
          {choice('variant', variants, 'band.variants')}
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
          isSelected={hasVoice}
          onPress={() => onVoice(!hasVoice)}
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
