import { withPart, withSolo } from '@unocho/core/lab';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { StrokeRow } from '../../components/StrokeRow';
import { Toggle } from '../../components/Toggle';
import { useTranslator } from '../../hooks/useTranslator';

const styles = StyleSheet.create({ row: { paddingVertical: 4 } });

// Every change of the mix lists every part's slots anew.
const flatten = (props) => ({ ...props, slots: props.slots.join() });

export const PartRow = memo(
  ({ part, slots, isOn, isSolo, readShare, onChange }) => {
    const t = useTranslator();
    const name = t(`band.parts.${part}`);
    return (
      <Row gap={8} style={styles.row}>
        <Column fills gap={3}>
          <AppText variant="label">{name}</AppText>
          <StrokeRow slots={slots} isOn={isOn} readShare={readShare} />
        </Column>
        <Chip
          label={t('lab.solo')}
          spokenLabel={t('lab.soloOf', { name })}
          isSelected={isSolo}
          onPress={() => onChange((mix) => withSolo(mix, part))}
        />
        <Toggle
          label={name}
          isOn={isOn}
          onChange={(plays) => onChange((mix) => withPart(mix, part, plays))}
        />
      </Row>
    );
  },
  (before, after) => shallow(flatten(before), flatten(after)),
);
