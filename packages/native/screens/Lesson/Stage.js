import { LinearGradient } from 'expo-linear-gradient';
import Ear from 'lucide-react-native/icons/ear';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Pattern } from '../../components/learning/Pattern';
import { useExamplePlayback } from '../../components/learning/useExamplePlayback';
import { ProblemNotice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import { GRADIENTS, RADIUS, tightLine } from '../../config/theme';
import { useFrameValue } from '../../hooks/useFrameValue';
import { useIsShort } from '../../hooks/useIsShort';
import { useTranslator } from '../../hooks/useTranslator';

const TALL_WINDOW = 800;
const SIZES = {
  short: { count: 64, icon: 56 },
  tall: { count: 128, icon: 88 },
};

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    padding: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  capped: { maxHeight: 320 },
  // The running count lies over the button, and is no part of its name.
  face: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  sign: { justifyContent: 'center', pointerEvents: 'none' },
  caption: { pointerEvents: 'none' },
});

const LiveCount = ({ readPlace, size }) => (
  <AppText
    variant="display"
    tone="onColor"
    allowFontScaling={false}
    style={tightLine(size * 0.95, size)}>
    {useFrameValue(() => readPlace().count)}
  </AppText>
);

const Sign = ({ playback: { isOn, readPlace }, isByEar }) => {
  const { count, icon } = SIZES[useIsShort(TALL_WINDOW) ? 'short' : 'tall'];
  return (
    <Column aria-hidden style={[styles.sign, { height: count }]}>
      {!isOn && (
        <IconBadge
          isFilled
          icon={Play}
          tone="onWhite"
          tint="onColor"
          size={icon}
        />
      )}
      {isOn && isByEar && <Icon as={Ear} tone="onColor" size={icon} />}
      {isOn && !isByEar && <LiveCount readPlace={readPlace} size={count} />}
    </Column>
  );
};

/** A large play button. Unless `isByEar`, it counts and shows the pattern. */
export const Stage = ({ example, caption, playsAtOnce, isByEar }) => {
  const t = useTranslator();
  const playback = useExamplePlayback(example);
  const play = useEffectEvent(playback.play);
  useEffect(() => {
    if (playsAtOnce) play();
  }, [example, playsAtOnce]);

  return (
    <>
      <Column gap={6} style={[styles.stage, !isByEar && styles.capped]}>
        <Touchable
          label={t(`learn.example.${playback.isOn ? 'pause' : 'play'}`, {
            caption,
          })}
          onPress={playback.toggle}
          style={styles.face}>
          <LinearGradient
            colors={GRADIENTS.deep}
            style={StyleSheet.absoluteFill}
          />
        </Touchable>
        <Sign playback={playback} isByEar={isByEar} />
        <Row aria-hidden gap={6} style={styles.caption}>
          {playback.isOn && (
            <Icon isFilled as={Pause} tone="onColorNote" size={14} />
          )}
          <AppText variant="strong" tone="onColorNote">
            {caption}
          </AppText>
        </Row>
      </Column>
      <ProblemNotice error={playback.problem} />
      {!isByEar && (
        <Card>
          <Pattern example={example} playback={playback} />
        </Card>
      )}
    </>
  );
};
