import { nearestEight, timeOfEight } from '@unocho/core/beats';
import {
  joinableSections,
  joinEightFrom,
  stepJoinEight,
} from '@unocho/core/joining';
import { formatTime } from '@unocho/core/songs';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect } from 'react';
import { AppText } from '../../components/AppText';
import { ChipChoice } from '../../components/Chip';
import { GroupTitle } from '../../components/Group';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { useTranslator } from '../../hooks/useTranslator';
import { cueEight } from '../../stores/countAlong/join';
import { Timeline } from './Timeline';

/** Chooses the 1 that the starting tap will stand for. */
export const JoinPlace = ({ song, eight }) => {
  const t = useTranslator();
  const { beatMap } = song;
  // The playhead waits on that 1, wherever the count was opened or stopped.
  useEffect(() => cueEight(eight), [eight]);
  const timeOf = (each) => formatTime(timeOfEight(beatMap, each));
  const first = joinEightFrom(song, 0);
  const labels = new Map([
    [first, first ? timeOf(first) : t('link.join.top')],
    ...joinableSections(song).map(({ name, startCount: at }) => [
      at,
      `${name} ${timeOf(at)}`,
    ]),
  ]);
  const stepButton = (step, icon, name) => {
    const next = stepJoinEight(song, eight, step);
    return (
      <IconButton
        icon={icon}
        label={t(`link.join.${name}`)}
        isDisabled={next === null}
        onPress={() => cueEight(next)}
      />
    );
  };

  return (
    <Column gap={0}>
      <Row justify="space-between">
        <GroupTitle>{t('link.join.title')}</GroupTitle>
        <AppText variant="label" aria-live="polite">
          {t('link.join.oneAt', { time: timeOf(eight) })}
        </AppText>
      </Row>
      <Row gap={4}>
        {stepButton(-1, Minus, 'earlier')}
        <Column fills>
          <Timeline onSeek={(ms) => cueEight(nearestEight(beatMap, ms))} />
        </Column>
        {stepButton(1, Plus, 'later')}
      </Row>
      <ChipChoice
        scrolls
        label={t('link.join.title')}
        options={[...labels.keys()]}
        labelOf={(each) => labels.get(each)}
        value={eight}
        onChange={cueEight}
      />
    </Column>
  );
};
