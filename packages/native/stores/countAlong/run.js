import { soundDelayOf, withLatency } from '@unocho/core/clock';
import { countEndMs, loopSpan } from '@unocho/core/counting';
import { translatorFor } from '@unocho/translations';
import { shallow } from 'zustand/shallow';
import { buzzForOne } from '../../device/haptics';
import { keepAwake } from '../../device/keepAwake';
import { setTimer } from '../../playback/timers';
import { createBeatTicker } from '../../playback/beatTicker';
import { keepLooping } from '../../playback/looper';
import { asPlaybackProblem } from '../../playback/playerState';
import { createVoice } from '../../playback/voice';
import { showMessage } from '../dialogs';
import { notePlayed, timePractice } from '../practice';
import { readLatencyMs, updateProfile, useProfile } from '../profile';
import { announceBeat } from './beats';
import {
  countClock,
  isCounting,
  loopedSectionOf,
  useCountAlong,
} from './state';

// A loop turns a moment before its 1, which is not a seek out of it.
const LOOP_SLACK_MS = 1000;

const { getState, setState } = useCountAlong;

/** Like useEffect, for the session and the profile. Returns its own stop. */
const whenChanged = (dependenciesOf, effect) => {
  let dependencies;
  let cleanUp;
  const check = () => {
    const next = dependenciesOf(getState(), useProfile.getState());
    if (shallow(dependencies, next)) return;
    dependencies = next;
    cleanUp?.();
    cleanUp = undefined;
    cleanUp = effect(getState(), useProfile.getState());
  };
  const stops = [useCountAlong.subscribe(check), useProfile.subscribe(check)];
  check();
  return () => [...stops, cleanUp].forEach((stop) => stop?.());
};

const tickBeats = () => {
  const ticker = createBeatTicker(countClock, {
    onPosition: (position) => setState({ position }),
    onStrike: ({ count, section }) => {
      if (count === 1 && useProfile.getState().hapticOnOne) buzzForOne();
      announceBeat({ count, section: section?.name ?? null });
    },
  });
  return whenChanged(
    ({ song, playback }) => [song, playback],
    (session) => {
      const { song, playback } = session;
      const isPlaying = isCounting(session);
      return ticker.follow({ song, rate: playback.rate, isPlaying });
    },
  );
};

const markCounting = () =>
  whenChanged(isCounting, (session) => {
    if (!isCounting(session)) return;
    notePlayed(session.song.id);
    const stops = [timePractice(), keepAwake('countAlong')];
    return () => {
      stops.forEach((stop) => stop());
      announceBeat(null);
    };
  });

const giveUpVoice = (error) => {
  const t = translatorFor(useProfile.getState().locale);
  const { code, details } = asPlaybackProblem(error);
  updateProfile({ voiceOn: false });
  showMessage(t('count.voice.failed', { reason: t(code, details) }));
};

const speakCounts = () => {
  const { via, player } = getState();
  // The voice has its own way to go to the ear, so it leaves that much earlier.
  const clock = withLatency(countClock, () => -soundDelayOf(readLatencyMs()));
  const voice = createVoice(clock, {
    mixes: via === 'link',
    onInterrupted: player.pause,
    onError: giveUpVoice,
  });
  const stop = whenChanged(
    ({ song, playback }, { voiceOn, voicePattern, locale }) => [
      song.beatMap,
      playback,
      voiceOn && `${voicePattern} ${locale}`,
    ],
    (session, { voiceOn, voicePattern, locale }) => {
      const script = {
        beatMap: session.song.beatMap,
        endMs: countEndMs(session.song),
        rate: session.playback.rate,
        language: locale,
        pattern: voicePattern,
      };
      voice.follow(voiceOn ? script : null, isCounting(session));
    },
  );
  return () => {
    stop();
    voice.follow(null, false);
  };
};

const loopSection = () =>
  whenChanged(
    (session) => [loopedSectionOf(session), session.playback.jumpCount],
    (session) => {
      const { song, player } = session;
      const section = loopedSectionOf(session);
      if (!section) return;
      const span = loopSpan(song, section);
      const ms = player.clock.timeAt(performance.now());
      const isInside =
        ms > span.startMs - LOOP_SLACK_MS && ms < span.endMs + LOOP_SLACK_MS;
      if (isInside) return keepLooping(player, span);
      setState({ loopedId: null });
    },
  );

const endTappedCount = () =>
  whenChanged(
    ({ playback }) => playback,
    (session) => {
      const { song, player, via } = session;
      if (via !== 'link' || !isCounting(session)) return;
      const end = () => {
        player.pause();
        player.seek(0);
      };
      return setTimer(end, countEndMs(song) - player.heardAt());
    },
  );

/** Starts all that follows the open session. Returns what stops it. */
export const runCount = () => {
  const stops = [
    tickBeats(),
    markCounting(),
    speakCounts(),
    loopSection(),
    endTappedCount(),
  ];
  return () => stops.forEach((stop) => stop());
};
