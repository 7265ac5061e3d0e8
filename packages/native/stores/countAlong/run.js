import { soundDelayOf, withLatency } from '@unocho/core/clock';
import {
  countEndMs,
  isCounting,
  isNearSpan,
  isPractisingAt,
  loopSpanOf,
} from '@unocho/core/counting';
import { describeError } from '@unocho/core/problems';
import { voicePatternOf } from '@unocho/core/profile';
import { buzzForOne } from '../../device/haptics';
import { keepAwake } from '../../device/keepAwake';
import { setTimer } from '../../playback/timers';
import { createBeatTicker } from '../../playback/beatTicker';
import { keepLooping } from '../../playback/looper';
import { asPlaybackProblem } from '../../playback/playerState';
import { createVoice } from '../../playback/voice';
import { showMessage } from '../dialogs';
import { notePlayed, timePractice } from '../practice';
import { readLatencyMs, t, updateProfile, useProfile } from '../profile';
import { announceBeat } from './beats';
import { goOnAtEnd, prepareNextInTime } from './songEnd';
import { countClock, mapTimeNow, useCountAlong } from './state';
import { whenChanged, whileTrue } from './whenChanged';

const { getState, setState } = useCountAlong;

const tickBeats = () => {
  const ticker = createBeatTicker(countClock, {
    onPosition: (position) => setState({ position }),
    onStrike: ({ count, section }) => {
      if (count === 1 && useProfile.getState().hapticOnOne) buzzForOne();
      announceBeat({ count, section: section?.name ?? null });
    },
  });
  return whenChanged(
    ({ song, playback, loop }) => [song, playback, loop],
    (session) => {
      const { song, playback } = session;
      const isPlaying = isCounting(session);
      const span = loopSpanOf(session);
      return ticker.follow({ song, span, rate: playback.rate, isPlaying });
    },
  );
};

const startCounting = ({ song }) => {
  notePlayed(song.id);
  const allowSleep = keepAwake('countAlong');
  return () => {
    allowSleep();
    announceBeat(null);
  };
};

const giveUpVoice = (error) => {
  const reason = describeError(t, asPlaybackProblem(error));
  updateProfile({ voiceOn: false });
  showMessage(t('count.voice.failed', { reason }));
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
    ({ song, playback }, profile) => [
      song.beatMap,
      playback,
      profile.voiceOn &&
        `${voicePatternOf(profile, song.dance)} ${profile.locale}`,
    ],
    (session, profile) => {
      const script = {
        beatMap: session.song.beatMap,
        endMs: countEndMs(session.song),
        rate: session.playback.rate,
        language: profile.locale,
        pattern: voicePatternOf(profile, session.song.dance),
      };
      voice.follow(profile.voiceOn ? script : null, isCounting(session));
    },
  );
  return () => {
    stop();
    voice.follow(null, false);
  };
};

// The lock screen can seek too.
const endLoopOnJump = () =>
  whenChanged(
    ({ playback }) => playback.jumpCount,
    (session) => {
      const span = loopSpanOf(session);
      const ms =
        session.player.clock.timeAt(performance.now()) - session.nudgeMs;
      if (span && !isNearSpan(span, ms)) setState({ loop: null });
    },
  );

const playLoop = () =>
  whenChanged(
    ({ song, loop, nudgeMs }) => [song, loop, nudgeMs],
    (session) => {
      const { player, nudgeMs, loop } = session;
      const span = loopSpanOf(session);
      // Its section has been deleted.
      if (!span && loop?.kind === 'section') setState({ loop: null });
      if (!span) return;
      return keepLooping(player, {
        startMs: span.startMs + nudgeMs,
        endMs: span.endMs + nudgeMs,
      });
    },
  );

const stopLinkAtEnd = () =>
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
    whileTrue(isCounting, startCounting),
    whileTrue((session) => isPractisingAt(session, mapTimeNow()), timePractice),
    speakCounts(),
    endLoopOnJump(),
    playLoop(),
    prepareNextInTime(),
    goOnAtEnd(),
    stopLinkAtEnd(),
  ];
  return () => stops.forEach((stop) => stop());
};
