import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { StrokeRow } from '../../components/StrokeRow';
import { Toggle } from '../../components/Toggle';
import { useTranslator } from '../../hooks/useTranslator';
import { useStep } from './useStep';

const styles = StyleSheet.create({ row: { paddingVertical: 4 } });

const Strokes = ({ slots, isOn, loop }) => (
  <StrokeRow slots={slots} isOn={isOn} cursor={useStep(loop, slots.length)} />
);

export const PartRow = ({
  part,
  slots,
  isOn,
  isSolo,
  loop,
  onSolo,
  onToggle,
}) => {
  const t = useTranslator();
  const name = t(`band.parts.${part}`);
  return (
    <Row gap={8} style={styles.row}>
      <Column fills gap={3}>
        <AppText variant="label">{name}</AppText>
        <Strokes slots={slots} isOn={isOn} loop={loop} />
      </Column>
      <Chip
        label={t('lab.solo')}
        spokenLabel={t('lab.soloOf', { name })}
        isSelected={isSolo}
        onPress={onSolo}
      />
      <Toggle label={name} isOn={isOn} onChange={onToggle} />
    </Row>
  );
};
