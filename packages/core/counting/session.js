import { isCounted } from './beatCounter.js';
import { loopSpan } from './loops.js';
import { practiceEndMs, sectionAfter, sectionBefore } from './places.js';

/** A session is one sitting of Count-Along, which may go on from song to song. */
export const NO_SESSION = {
  // The song as it is counted, which a re-sync makes differ from the saved one.
  song: null,
  savedSong: null,
  resyncedAtMs: null,
  // Where the song plays: 'app', or 'link' for a music app.
  via: null,
  player: null,
  // The player's state.
  playback: { status: 'empty' },
  // What `positionAt` gives for the beat that is shown.
  position: null,
  nudgeMs: 0,
  // See loops.js.
  loop: null,
  // The eight before the section that the song was started from.
  leadInEight: null,
  // Whether a link was joined by "Count me in", and not on a 1.
  isCountedIn: false,
  // Until the next song starts by itself.
  secondsLeft: null,
  isDocked: false,
};

/** Where a song plays. An own file that is missing stays in the app, to ask for it. */
export const viaOf = ({ source, fileUri }, asked) =>
  asked === 'link' || source === 'link' || (source === 'catalogue' && !fileUri)
    ? 'link'
    : 'app';

export const isCounting = ({ playback }) => playback.status === 'playing';

/** The song is over, and no loop will bring it back. */
export const hasFinished = ({ playback, loop }) =>
  playback.status === 'ended' && !loop;

/** A song in a music app plays on, so its stopped count is out of date at once. */
export const hasLostSong = (session) =>
  session.via === 'link' && !isCounting(session);

/** Whether there is anything to go on with once its screen is left. */
export const canDock = (session) =>
  !hasLostSong(session) &&
  ['loading', 'paused', 'playing'].includes(session.playback.status);

/** A count can run on by itself long after the song in a music app is over. */
export const isPractisingAt = (session, ms) =>
  isCounting(session) &&
  (session.via === 'app' ||
    ms < practiceEndMs(session.song, { isOnScreen: !session.isDocked }));

/** The count to show. There is none before the count-in or after the end. */
export const countOf = (session) => {
  const { position, playback } = session;
  const isOver = playback.status === 'ended' || hasLostSong(session);
  return position && isCounted(position) && !isOver ? position.count : null;
};

export const loopSpanOf = ({ song, loop }) => loopSpan(song, loop);

/** Where Previous and Next lead. In a loop, they lead out of that section. */
export const neighboursOf = (session) => {
  const eight =
    loopSpanOf(session)?.section?.startCount ?? session.position.eight;
  return {
    previous: sectionBefore(session.song, eight),
    next: sectionAfter(session.song, eight),
  };
};

/** The section that is looped or playing, or else the one that is nearest ahead. */
export const sectionToLoop = (session) =>
  loopSpanOf(session)?.section ??
  (session.position?.eight === session.leadInEight
    ? null
    : session.position?.section) ??
  session.position?.next?.section ??
  session.song?.sections.at(-1);
