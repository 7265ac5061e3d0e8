import { COUNTS, isStrongCount } from '@unocho/core/beats';
import { range } from '@unocho/core/numbers';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { DancerFields } from '../components/DancerFields';
import { Row } from '../components/Layout';
import { PillButton } from '../components/PillButton';
import { Screen } from '../components/Screen';
import { StorageNotice } from '../components/StorageNotice';
import { COLUMN_WIDTH, GRADIENTS, PILL } from '../config/theme';
import { useTranslator } from '../hooks/useTranslator';
import { finishOnboarding } from '../stores/profile';

const styles = StyleSheet.create({
  banner: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    padding: 20,
    paddingTop: 44,
    paddingBottom: 26,
  },
  motto: { fontSize: 18 },
  dots: { marginTop: 18 },
  dot: {
    width: 11,
    aspectRatio: 1,
    borderRadius: PILL,
    backgroundColor: 'white',
    opacity: 0.5,
  },
  strongDot: { width: 20 },
  firstDot: { opacity: 1 },
});

const Banner = () => {
  const t = useTranslator();
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={GRADIENTS.bright}
      start={[0.3, 0]}
      end={[0.7, 1]}
      style={{ paddingTop: top }}>
      <View style={styles.banner}>
        <AppText role="heading" aria-level={1} variant="display" tone="onColor">
          Unocho
        </AppText>
        <AppText tone="onColor" style={styles.motto}>
          {t('common.motto')}
        </AppText>
        <Row gap={8} style={styles.dots}>
          {range(COUNTS).map((beat) => (
            <View
              key={beat}
              style={[
                styles.dot,
                isStrongCount(beat + 1) && styles.strongDot,
                beat === 0 && styles.firstDot,
              ]}
            />
          ))}
        </Row>
      </View>
    </LinearGradient>
  );
};

export const OnboardingScreen = () => {
  const t = useTranslator();
  const [dancer, setDancer] = useState({
    danceFocus: ['salsa'],
    level: 'beginner',
  });
  return (
    <Screen
      banner={<Banner />}
      footer={
        <PillButton
          label={t('settings.dancer.start')}
          isDisabled={dancer.danceFocus.length === 0}
          onPress={() => finishOnboarding(dancer)}
        />
      }>
      <StorageNotice />
      <DancerFields dancer={dancer} onChange={setDancer} />
    </Screen>
  );
};
