import { positionAt } from '@unocho/core/beats';
import { counted } from '@unocho/core/training';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CountDots } from '../../components/CountDots';
import { Column, Row } from '../../components/Layout';
import { Note } from '../../components/Note';
import { ProblemNotice } from '../../components/Notice';
import { PlayButton } from '../../components/PlayButton';
import { CalibrationNotice } from '../../components/round/CalibrationOffer';
import { loadRoundWav } from '../../components/round/roundWav';
import { SectionBands } from '../../components/song/SectionBands';
import { useAwake } from '../../hooks/useAwake';
import { useFrameValue } from '../../hooks/useFrameValue';
import { useIsShort } from '../../hooks/useIsShort';
import { usePlayer } from '../../hooks/usePlayer';
import { usePracticeTime } from '../../hooks/usePracticeTime';
import { useLocale, useTranslator } from '../../hooks/useTranslator';
import { DropPage } from './DropPage';
import { describeFinding, describePlace } from './words';

const styles = StyleSheet.create({
  bands: { marginTop: 10 },
  passage: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 10 },
  controls: { alignItems: 'center', justifyContent: 'center' },
});

// The dots follow the voice while it plays, and otherwise show the dancer's count.
const CountedPassage = ({ drop, finding }) => {
  const t = useTranslator();
  const language = useLocale();
  const isShort = useIsShort();
  const { player, status, isPlaying, problem } = usePlayer();
  useAwake();
  usePracticeTime(isPlaying);
  const play = () =>
    player.load(
      { wav: loadRoundWav(counted(drop), language) },
      { plays: true },
    );
  const playAtOnce = useEffectEvent(play);
  useEffect(() => {
    playAtOnce();
  }, []);
  const count = useFrameValue(
    () =>
      isPlaying ? positionAt(drop, player.heardAt()).count : finding.count,
    isPlaying,
  );
  const isOn = isPlaying || status === 'loading';
  const Controls = isShort ? Row : Column;

  if (problem) return <ProblemNotice error={problem} onRetry={play} />;
  return (
    <Card gap={isShort ? 10 : 20} style={styles.passage}>
      <CountDots count={count} />
      <Controls style={styles.controls}>
        <PlayButton
          size={isShort ? 48 : 72}
          isPlaying={isOn}
          onPress={isOn ? player.pause : player.play}
        />
        <Note>{t('findOne.hearIt')}</Note>
      </Controls>
    </Card>
  );
};

/** Says where the dancer was in the last drop, and plays it counted. */
export const Finding = ({ answers, action }) => {
  const t = useTranslator();
  const { drop, finding } = answers.at(-1);
  const { song } = drop.source;
  const hasRoomForSong = !(useIsShort() && finding.suspectsLatency);
  return (
    <DropPage
      answers={answers}
      number={answers.length}
      action={action}
      {...describeFinding(t, finding)}>
      {hasRoomForSong && (
        <Card accessible gap={0}>
          <AppText variant="strong" numberOfLines={1}>
            {song.title}
          </AppText>
          <Note>{describePlace(drop)}</Note>
          {song.sections.length > 0 && (
            <SectionBands song={song} height={10} style={styles.bands} />
          )}
        </Card>
      )}
      <CountedPassage drop={drop} finding={finding} />
      {finding.suspectsLatency && (
        <CalibrationNotice kind="warning" text={t('findOne.delay.suspected')} />
      )}
    </DropPage>
  );
};
