import { timeOfEight } from '@unocho/core/beats';
import { formatTime } from '@unocho/core/songs';
import { useState } from 'react';
import { Text, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { Note } from '../../components/Note';
import { PillButton } from '../../components/PillButton';
import { OpeningNotice } from '../../components/song/OpeningNotice';
import { TapPad } from '../../components/TapPad';
import { roomForText } from '../../config/largeText';
import { FONTS, GRADIENTS, tightLine } from '../../config/theme';
import { useIsShort } from '../../hooks/useIsShort';
import { useOpenLink } from '../../hooks/useOpenLink';
import { themedStyles } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';
import { joinAt, joinEightOf } from '../../stores/countAlong/join';
import { useCountAlong } from '../../stores/countAlong/state';
import { CountMeIn } from './CountMeIn';
import { JoinPlace } from './JoinPlace';

const useStyles = themedStyles(({ colors }) => ({
  pad: { borderWidth: 2, borderColor: colors.accent },
  one: { fontFamily: FONTS.extraBold, color: colors.onColor },
  offer: { paddingVertical: 8 },
}));

/** Where a song in another app is cued, and its count started with a tap. */
export const JoinSong = () => {
  const t = useTranslator();
  const styles = useStyles();
  const isShort = useIsShort();
  const session = useCountAlong();
  const { song } = session;
  const openLink = useOpenLink(song);
  const fontSize = Math.max(40, (useWindowDimensions().height - 500) / 3);
  const [isCountingIn, setCountingIn] = useState(false);
  if (isCountingIn) {
    return <CountMeIn song={song} onCancel={() => setCountingIn(false)} />;
  }

  const eight = joinEightOf(session);
  const time = formatTime(timeOfEight(song.beatMap, eight));
  return (
    <>
      {openLink && (
        <PillButton kind="outline" isSmall={isShort} {...openLink} />
      )}
      <JoinPlace song={song} eight={eight} />
      <TapPad
        title={t('link.join.prompt')}
        titleVariant={isShort ? 'strong' : 'heading'}
        hint={t(
          `link.join.${eight ? 'atTime' : 'atTop'}.${isShort ? 'short' : 'full'}`,
          { time },
        )}
        gradient={GRADIENTS.deep}
        onTap={joinAt}
        style={styles.pad}>
        <Text
          allowFontScaling={false}
          style={[styles.one, tightLine(fontSize)]}>
          1
        </Text>
      </TapPad>
      <Card style={styles.offer}>
        <Row wraps rowGap={0}>
          <Column gap={2} style={roomForText(100)}>
            <AppText variant="label">{t('link.countIn.title')}</AppText>
            {!isShort && <Note>{t('link.countIn.text')}</Note>}
          </Column>
          <Chip
            label={t('link.countIn.action')}
            onPress={() => setCountingIn(true)}
          />
        </Row>
      </Card>
      <OpeningNotice song={song} />
    </>
  );
};
