import { offGridMs, withOneFrom } from '@unocho/core/marking';
import { formatTime } from '@unocho/core/songs';
import { memo, useRef, useState } from 'react';
import { Group } from '../../components/Group';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { eventTimeMs } from '../../device/eventTime';
import { useTranslator } from '../../hooks/useTranslator';
import { showMessage } from '../../stores/dialogs';

// A finger misses a beat by this much. A line placed by eye does not.
const FINGER_SLACK_MS = 80;
const EYE_SLACK_MS = 10;

// Timed at touch-down but done on release, as a scroll may begin on it.
const OneButton = ({ onOne, ...props }) => {
  const touchMs = useRef();
  return (
    <PillButton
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

/** The repairs that most songs need, if they need any. */
export const Repairs = memo(({ player, isLink, hasPlace, marking, goTo }) => {
  const t = useTranslator();
  const { beatMap, repair } = marking;
  const [pressed, setPressed] = useState(null);

  const onOne = (touchMs) => {
    const ms = player.tappedAt(touchMs);
    const isOneAlready = withOneFrom(beatMap, ms) === beatMap;
    if (!isOneAlready) repair('oneFrom', { ms });
    const outcome = isOneAlready ? 'oneAlready' : 'restarted';
    showMessage(t(`marker.repairs.${outcome}`, { time: formatTime(ms) }));
    const isPlaying = player.getState().status === 'playing';
    const slackMs = isPlaying ? FINGER_SLACK_MS : EYE_SLACK_MS;
    setPressed({ ms, slackMs });
  };
  const offMs = pressed && offGridMs(beatMap, pressed.ms);

  return (
    <Group title={t('marker.repairs.title')}>
      <Row gap={8}>
        <OneButton
          fills
          kind="outline"
          label={t('marker.one.pad')}
          accessibilityHint={t('marker.repairs.oneHint')}
          isDisabled={!hasPlace}
          onOne={onOne}
        />
        <PillButton
          fills
          kind="outline"
          label={t('marker.repairs.swap')}
          onPress={() => repair('swap')}
        />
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
      <PillButton
        kind="outline"
        label={t('marker.repairs.ones')}
        onPress={() => {
          if (!isLink) player.play();
          goTo('check', 'ones');
        }}
      />
    </Group>
  );
});
