import { useState } from 'react';
import { Deferred } from '../../components/Deferred';
import { useIsShort } from '../../hooks/useIsShort';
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

const STRIP_HEIGHTS = { full: 108, short: 40 };

export const CheckStep = ({ song, player, marking, task, click, goTo }) => {
  const isShort = useIsShort();
  // The beats whose last 1s the user has heard and found right.
  const [heardMap, setHeardMap] = useState(null);
  const parts = { song, player, marking };
  const isLink = song.source === 'link';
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
      {!task && (
        <Deferred>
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
        </Deferred>
      )}
    </>
  );
};
