import { useEffect, useState } from 'react';
import { BeatStrip } from './BeatStrip';
import { Doubts } from './Doubts';
import { EveryOnePad } from './EveryOnePad';
import { FineRepairs } from './FineRepairs';
import { FollowStatus } from './FollowStatus';
import { LiveDots } from './LiveDots';
import { MusicPad } from './MusicPad';
import { Repairs } from './Repairs';
import { SlipSearch } from './SlipSearch';
import { SongPlayer } from './SongPlayer';
import { TempoCard } from './TempoCard';
import { Transport } from './Transport';
import { useIsShort } from './useIsShort';

const STRIP_HEIGHTS = { full: 108, short: 40 };

const FRAME_MS = 20;

// The long lower half waits until the press that led here has been answered.
// useDeferredValue would starve, as the playhead renders on every frame.
const useAFrameLater = (isWanted) => {
  const [wasWanted, setWanted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setWanted(isWanted), FRAME_MS);
    return () => clearTimeout(timer);
  }, [isWanted]);
  return isWanted && wasWanted;
};

export const CheckStep = ({ song, player, marking, task, click, goTo }) => {
  const isShort = useIsShort();
  // The beats whose last 1s the user has heard and found right.
  const [heardMap, setHeardMap] = useState(null);
  const parts = { song, player, marking };
  const isLink = song.source === 'link';
  const hasRepairs = useAFrameLater(!task);
  const finishTask = () => goTo('check');

  return (
    <>
      {isLink && <SongPlayer {...parts} showsTempo />}
      {isLink && !player.isPlaying ? (
        !task && <MusicPad {...parts} />
      ) : (
        <>
          {!(task && isShort) && (
            <BeatStrip
              {...parts}
              height={STRIP_HEIGHTS[isLink || isShort ? 'short' : 'full']}
            />
          )}
          <LiveDots {...parts} />
        </>
      )}
      {!isLink && <Transport {...parts} click={task ? null : click} />}
      {task === 'ones' && <EveryOnePad {...parts} />}
      {task === 'slip' && (
        <SlipSearch
          {...parts}
          onHolds={() => {
            setHeardMap(marking.beatMap);
            finishTask();
          }}
          onMended={finishTask}
        />
      )}
      {hasRepairs && (
        <>
          {marking.follower.stage !== 'followed' && (
            <FollowStatus marking={marking} />
          )}
          <TempoCard {...parts}>
            <Doubts
              {...parts}
              isEndHeard={heardMap === marking.beatMap}
              onCheckEnd={() => goTo('check', 'slip')}
            />
          </TempoCard>
          <Repairs {...parts} goTo={goTo} />
          <FineRepairs {...parts} />
        </>
      )}
    </>
  );
};
