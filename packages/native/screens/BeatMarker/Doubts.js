import { clearDoubt } from '@unocho/core/marking';
import { formatTime } from '@unocho/core/songs';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { View } from 'react-native';
import { ListCard } from '../../components/Card';
import { Group } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Note } from '../../components/Note';
import { DoubtRow, ListenRow } from '../../components/song/DoubtRow';
import { useTranslator } from '../../hooks/useTranslator';
import { RepairButton } from './RepairButton';

const Answers = ({ doubt, marking: { edit, repair }, listenAt }) => {
  const t = useTranslator();
  return (
    <Column gap={8} style={{ paddingBottom: 12 }}>
      <Note>{t('marker.doubts.ask')}</Note>
      <Row gap={8}>
        <RepairButton
          label={t('marker.repairs.swap')}
          spokenLabel={t('marker.doubts.swapFrom', {
            time: formatTime(doubt.startMs),
          })}
          onPress={() => {
            repair('swapAt', { doubt });
            listenAt(doubt.startMs);
          }}
        />
        <RepairButton
          label={t('marker.doubts.right')}
          onPress={() => edit(clearDoubt, doubt)}
        />
      </Row>
    </Column>
  );
};

/** The places where the count is likeliest to be wrong. */
export const Doubts = ({ marking, goTo, listenAt, atMs, isEndHeard }) => {
  const t = useTranslator();
  const [askedMs, setAskedMs] = useState(atMs);
  const { doubts, analysis } = marking;
  if (!analysis.peaks) return null;
  return (
    <Group title={t('marker.doubts.title')}>
      <ListCard>
        {doubts.map((doubt) => (
          <View key={doubt.kind + doubt.startMs}>
            <DoubtRow
              doubt={doubt}
              onListen={() => {
                setAskedMs(doubt.startMs);
                listenAt(doubt.startMs);
              }}
            />
            {askedMs === doubt.startMs && (
              <Answers doubt={doubt} marking={marking} listenAt={listenAt} />
            )}
          </View>
        ))}
        <ListenRow
          text={t(isEndHeard ? 'marker.slip.holds' : 'marker.slip.end')}
          onListen={() => goTo('check', 'slip')}>
          {isEndHeard && <Icon as={CircleCheck} tone="good" size={20} />}
        </ListenRow>
      </ListCard>
    </Group>
  );
};
