import { offGridMs, shortPhrases, withOneFrom } from '@unocho/core/marking';
import { formatTime } from '@unocho/core/songs';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ListenRow } from '../../components/song/DoubtRow';
import { eventTimeMs } from '../../device/eventTime';
import { useTranslator } from '../../hooks/useTranslator';
import { showMessage } from '../../stores/dialogs';
import { RepairButton } from './RepairButton';

// The controls that put the 1 on another beat.

// A finger misses a beat by this much. A line placed by eye does not.
const FINGER_SLACK_MS = 80;
const EYE_SLACK_MS = 10;

// Timed at touch-down but done on release, as a scroll may begin on it.
const OneButton = ({ onOne, ...props }) => {
  const touchMs = useRef();
  return (
    <RepairButton
      {...props}
      delayPressIn={0}
      onPressIn={({ nativeEvent, timeStamp }) => {
        touchMs.current = eventTimeMs(nativeEvent.timestamp ?? timeStamp);
      }}
      onPress={() => {
        onOne(touchMs.current);
        touchMs.current = undefined;
      }}
    />
  );
};

/** "This is 1" from here on, and the offer to pin a press that fell between beats. */
export const OneFromHere = ({ playback, marking, hasPlace, children }) => {
  const t = useTranslator();
  const { player, isPlaying, rate } = playback;
  const { beatMap, blocker, lateMs, repair } = marking;
  const [pressed, setPressed] = useState(null);

  const onOne = (touchMs) => {
    const ms = player.tappedAt(touchMs) - (isPlaying ? lateMs * rate : 0);
    const isOneAlready = withOneFrom(beatMap, ms) === beatMap;
    if (!isOneAlready || blocker === 'noOne') repair('oneFrom', { ms });
    const outcome = isOneAlready ? 'oneAlready' : 'restarted';
    showMessage(t(`marker.repairs.${outcome}`, { time: formatTime(ms) }));
    setPressed({ ms, slackMs: isPlaying ? FINGER_SLACK_MS : EYE_SLACK_MS });
  };
  const offMs = pressed && offGridMs(beatMap, pressed.ms);

  return (
    <>
      <Row gap={8}>
        <OneButton
          kind="solid"
          label={t('marker.one.pad')}
          accessibilityHint={t('marker.repairs.oneHint')}
          isDisabled={!hasPlace}
          onOne={onOne}
        />
        {children}
      </Row>
      {pressed && Math.abs(offMs) > pressed.slackMs && (
        <Notice
          text={t(`marker.repairs.pin.${offMs < 0 ? 'early' : 'late'}`, {
            ms: Math.abs(offMs),
            time: formatTime(pressed.ms),
          })}
          action={{
            label: t('marker.repairs.pin.action'),
            onPress: () => {
              repair('pin', { ms: pressed.ms });
              setPressed(null);
            },
          }}
        />
      )}
    </>
  );
};

export const Partway = (parts) => {
  const t = useTranslator();
  const { beatMap, analysis, repair } = parts.marking;
  return (
    <>
      <OneFromHere {...parts}>
        {analysis.peaks && (
          <RepairButton
            label={t('marker.repairs.find')}
            onPress={() => parts.goTo('check', 'slip')}
          />
        )}
      </OneFromHere>
      <Column gap={0}>
        {shortPhrases(beatMap).map(({ counts, fromMs, restartMs }) => {
          const text = t('marker.check.shortPhrase', {
            count: counts,
            time: formatTime(fromMs),
          });
          return (
            <ListenRow
              key={fromMs}
              text={text}
              onListen={analysis.canMix && (() => parts.listenAt(fromMs))}>
              <IconButton
                icon={Trash}
                tone="note"
                label={`${t('common.delete')}: ${text}`}
                onPress={() => repair('countThrough', { restartMs })}
              />
            </ListenRow>
          );
        })}
      </Column>
    </>
  );
};

export const MoveOne = ({ marking, ...look }) => {
  const t = useTranslator();
  const move = (by, name) => (
    <RepairButton
      {...look}
      label={t(`marker.one.${name}`)}
      onPress={() => marking.repair('moveOnes', { by })}
    />
  );
  return (
    <Row gap={8}>
      {move(-1, 'earlier')}
      {move(1, 'later')}
    </Row>
  );
};

export const WrongBeat = ({ marking }) => {
  const t = useTranslator();
  return (
    <>
      <MoveOne marking={marking} />
      <RepairButton
        fills={false}
        label={t('marker.repairs.swap')}
        onPress={() => marking.repair('swap')}
      />
    </>
  );
};
