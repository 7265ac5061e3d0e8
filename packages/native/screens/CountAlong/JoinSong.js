import { nearestEight, timeOfEight } from '@unocho/core/beats';
import { formatTime } from '@unocho/core/songs';
import { useCallback } from 'react';
import { Text, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChipChoice } from '../../components/Chip';
import { GroupTitle } from '../../components/Group';
import { Column } from '../../components/Layout';
import { PillButton } from '../../components/PillButton';
import { Stepper } from '../../components/Stepper';
import { TapPad } from '../../components/TapPad';
import { FONTS, GRADIENTS, tightLine } from '../../config/theme';
import { useOpenLink } from '../../hooks/useOpenLink';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';
import { cueEight, joinAt, joinEightOf } from '../../stores/countAlong/join';
import { useCountAlong } from '../../stores/countAlong/state';
import { Timeline } from './Timeline';

const useStyles = themedStyles(({ colors }) => ({
  pad: { borderWidth: 2, borderColor: colors.accent },
  one: { fontFamily: FONTS.extraBold, color: colors.onColor },
}));

/** Where a song in another app is cued, and its count started with a tap. */
export const JoinSong = () => {
  const t = useTranslator();
  const styles = useStyles();
  const session = useCountAlong();
  const { beatMap, sections } = session.song;
  const openLink = useOpenLink(session.song);
  const fontSize = Math.max(48, (useWindowDimensions().height - 400) / 3);

  const joinEight = joinEightOf(session);
  const timeOf = (eight) => formatTime(timeOfEight(beatMap, eight));
  const labels = new Map([
    [0, t('count.join.firstOne')],
    ...sections
      .filter(({ startCount }) => startCount > 0)
      .map(({ name, startCount }) => [
        startCount,
        `${name} ${timeOf(startCount)}`,
      ]),
  ]);
  const cueNear = useCallback(
    (ms) => cueEight(nearestEight(beatMap, ms)),
    [beatMap],
  );

  return (
    <>
      {openLink && <PillButton kind="outline" {...openLink} />}
      <Column gap={0}>
        <GroupTitle>{t('count.join.title')}</GroupTitle>
        <Timeline onSeek={cueNear} />
        <ChipChoice
          scrolls
          label={t('count.join.title')}
          options={[...labels.keys()]}
          labelOf={(eight) => labels.get(eight)}
          value={joinEight}
          onChange={cueEight}
        />
      </Column>
      {!labels.has(joinEight) && (
        <Stepper
          label={t('count.join.time')}
          text={t('count.join.oneAt', { time: timeOf(joinEight) })}
          onStep={(steps) => cueEight(joinEight + steps)}
        />
      )}
      <AppText variant="note" tone="note">
        {joinEight === 0
          ? t('count.join.cueStart')
          : t('count.join.cueTime', { time: timeOf(joinEight) })}
      </AppText>
      <TapPad
        title={t('count.join.prompt')}
        titleVariant="heading"
        gradient={GRADIENTS.deep}
        onTap={joinAt}
        style={styles.pad}>
        <Text
          allowFontScaling={false}
          style={[styles.one, tightLine(fontSize)]}>
          1
        </Text>
      </TapPad>
    </>
  );
};
