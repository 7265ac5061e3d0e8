import { runUpTo } from '@unocho/core/marking';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ProblemNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import {
  isFileMissing,
  MissingFile,
  PlayerProblem,
} from '../../components/song/MissingFile';
import { songScreen } from '../../components/song/songScreen';
import { UndoRedo } from '../../components/UndoRedo';
import { useAwake } from '../../hooks/useAwake';
import { useSongPlayer } from '../../hooks/usePlayer';
import { useTranslator } from '../../hooks/useTranslator';
import { CheckStep } from './CheckStep';
import { MarkerFooter } from './MarkerFooter';
import { OneStep } from './OneStep';
import { StepTabs } from './StepTabs';
import { TapStep } from './TapStep';
import { useCountSound } from './useCountSound';
import { useMarking } from './useMarking';

const STEPS = { tap: TapStep, one: OneStep, check: CheckStep };
const STEP_NAMES = Object.keys(STEPS);

/*
 * The steps, and most of what they draw, are given these `parts`:
 * - the `song` as it is stored, and its `playback`;
 * - `marking`, from useMarking, and `sound`, from useCountSound;
 * - the `step`, and in Check any `task`: a repair, or the search for a slip;
 * - `goTo(step, task)`, and `listenAt(ms)`, which plays up to a time and on.
 */
const BeatMarker = ({ song, route }) => {
  const t = useTranslator();
  useAwake();
  const playback = useSongPlayer(song);
  const { player } = playback;

  const [place, setPlace] = useState({ step: song.beatMap ? 'check' : 'tap' });
  const marking = useMarking(song, { isTapping: place.step === 'tap' });
  const { beatMap } = marking;
  if (place.step !== 'tap' && !beatMap) setPlace({ step: 'tap' });
  const { step, task } = beatMap ? place : { step: 'tap' };
  const scroller = useRef();
  const goTo = (toStep, toTask) => {
    setPlace({ step: toStep, task: toTask });
    scroller.current?.scrollTo({ y: 0, animated: false });
  };

  const sound = useCountSound(song, player, marking, task ?? step);
  const listenAt = (ms, map = beatMap) => sound.playFrom(runUpTo(map, ms));

  const atMs = Number(route.params.atMs);
  const begin = useEffectEvent(() => {
    if (!song.beatMap) player.play();
    else if (atMs < song.durationMs) listenAt(atMs, song.beatMap);
  });
  useEffect(() => {
    if (song.fileUri) begin();
  }, [song.fileUri]);

  const isSlowedForTaps = step !== 'check' && playback.rate < 1;
  useEffect(() => {
    if (isSlowedForTaps) player.setRate(1);
  }, [isSlowedForTaps, player]);

  const parts = { song, playback, marking, sound, step, task, goTo, listenAt };
  const Step = STEPS[step];
  return (
    <Screen
      title={t('marker.title')}
      actions={<UndoRedo {...marking.history} />}
      scrollRef={scroller}
      footer={<MarkerFooter {...parts} />}>
      {isFileMissing(playback.problem) ? (
        <MissingFile song={song} />
      ) : (
        <>
          <StepTabs
            steps={STEP_NAMES}
            step={step}
            canGoOn={Boolean(beatMap)}
            onChoose={goTo}
          />
          <PlayerProblem
            song={song}
            player={player}
            problem={playback.problem}
          />
          <ProblemNotice error={sound.problem} />
          <Step {...parts} atMs={atMs} />
        </>
      )}
    </Screen>
  );
};

/**
 * A song that has a map opens on Check. Another screen asks for that with
 * `step: 'check'`, and may add `atMs`, a time in the song to play.
 */
export const BeatMarkerScreen = songScreen(
  // Other audio moves the song's beats, so a draft does not outlive it.
  (props) => <BeatMarker key={props.song.fileUri} {...props} />,
  { needsOwnSong: true },
);
