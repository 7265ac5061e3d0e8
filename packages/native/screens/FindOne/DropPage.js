import { range } from '@unocho/core/numbers';
import { DROPS } from '@unocho/core/training';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { PILL } from '../../config/theme';
import { useSpoken } from '../../hooks/useSpoken';
import { useTheme } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';

const TONES = { true: 'good', false: 'accent', null: 'warning' };

const styles = StyleSheet.create({
  part: { flex: 1, height: 6, borderRadius: PILL },
});

/** The frame of a drop: how the earlier ones went, two sentences and a button. */
export const DropPage = ({
  answers,
  number,
  title,
  text,
  action,
  children,
}) => {
  const t = useTranslator();
  const { colors } = useTheme();
  useSpoken(title);
  const colorOf = (index) =>
    colors[
      TONES[answers[index]?.finding.isFound] ??
        (index < number ? 'faint' : 'line')
    ];
  return (
    <Screen
      title={t('findOne.title')}
      hasDock={false}
      footer={<PillButton {...action} />}>
      <Column gap={8}>
        <Row aria-hidden gap={4}>
          {range(DROPS).map((index) => (
            <View
              key={index}
              style={[styles.part, { backgroundColor: colorOf(index) }]}
            />
          ))}
        </Row>
        <AppText variant="capitals" tone="note">
          {t('findOne.drop', { number, drops: DROPS })}
        </AppText>
        <Column role="status" gap={0}>
          <AppText role="heading" aria-level={2} variant="title">
            {title}
          </AppText>
          <AppText tone="note">{text}</AppText>
        </Column>
      </Column>
      {children}
    </Screen>
  );
};
