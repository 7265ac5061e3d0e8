import { hasBeats } from '@unocho/core/marking';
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
import { useClick } from './useClick';
import { useMarking } from './useMarking';

const STEPS = { tap: TapStep, one: OneStep, check: CheckStep };
const STEP_NAMES = Object.keys(STEPS);

const BeatMarker = ({ song }) => {
  const t = useTranslator();
  useAwake();
  const playback = useSongPlayer(song);
  const { player } = playback;

  // Check has two tasks of its own: 'ones' and 'slip'.
  const [place, setPlace] = useState({ step: song.beatMap ? 'check' : 'tap' });
  const marking = useMarking(song, { isTapping: place.step === 'tap' });
  if (place.step !== 'tap' && !hasBeats(marking.draft)) {
    setPlace({ step: 'tap' });
  }
  const { step, task } = marking.beatMap ? place : { step: 'tap' };
  const scroller = useRef();
  const goTo = (toStep, toTask) => {
    setPlace({ step: toStep, task: toTask });
    scroller.current?.scrollTo({ y: 0, animated: false });
  };

  const [hasClick, setClick] = useState(true);
  // A click would pull the taps towards the beats that they are to replace.
  const clicks =
    marking.follower.peaks &&
    step !== 'tap' &&
    task !== 'ones' &&
    (hasClick || step === 'one' || task === 'slip');
  const clickProblem = useClick(song, player, clicks ? marking.beatMap : null);

  const playIfUnmarked = useEffectEvent(() => song.beatMap ?? player.play());
  useEffect(() => {
    if (song.fileUri) playIfUnmarked();
  }, [song.fileUri]);

  const canGoOn = hasBeats(marking.draft);
  const parts = { song, playback, marking, goTo };
  const Step = STEPS[step];
  return (
    <Screen
      title={t('marker.title')}
      actions={<UndoRedo {...marking.history} />}
      scrollRef={scroller}
      footer={<MarkerFooter {...parts} step={step} task={task} />}>
      {isFileMissing(playback.problem) ? (
        <MissingFile song={song} />
      ) : (
        <>
          <StepTabs
            steps={STEP_NAMES}
            step={step}
            canGoOn={canGoOn}
            onChoose={goTo}
          />
          <PlayerProblem
            song={song}
            player={player}
            problem={playback.problem}
          />
          <ProblemNotice error={clickProblem} />
          <Step
            {...parts}
            task={task}
            click={{ isOn: hasClick, onChange: setClick }}
          />
        </>
      )}
    </Screen>
  );
};

export const BeatMarkerScreen = songScreen(BeatMarker, { needsOwnSong: true });
