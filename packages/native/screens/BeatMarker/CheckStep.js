import { memo, useState } from 'react';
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

const WholeSong = memo(({ isEndHeard, goTo, ...parts }) => (
  <TempoCard {...parts}>
    <Doubts
      {...parts}
      isEndHeard={isEndHeard}
      onCheckEnd={() => goTo('check', 'slip')}
    />
  </TempoCard>
));

export const CheckStep = ({ song, playback, marking, task, click, goTo }) => {
  const isShort = useIsShort();
  // The beats whose last 1s the user has heard and found right.
  const [heardMap, setHeardMap] = useState(null);
  const parts = { song, playback, marking };
  const isLink = song.source === 'link';
  const finishTask = () => goTo('check');
  // A song in another app has no place until it has been joined.
  const hasPlace = !isLink || playback.isPlaying;
  const repairing = { player: playback.player, hasPlace };

  return (
    <>
      {isLink && <SongPlayer {...parts} showsTempo />}
      {isLink && !playback.isPlaying ? (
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
        <>
          {marking.follower.stage !== 'followed' && (
            <FollowStatus marking={marking} />
          )}
          <WholeSong
            {...parts}
            isEndHeard={heardMap === marking.beatMap}
            goTo={goTo}
          />
          <Repairs
            {...repairing}
            isLink={isLink}
            marking={marking}
            goTo={goTo}
          />
          <FineRepairs {...repairing} marking={marking} />
        </>
      )}
    </>
  );
};
