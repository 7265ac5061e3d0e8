import { clearDoubt } from '@unocho/core/marking';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { View } from 'react-native';
import { ListCard } from '../../components/Card';
import { Group } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { DoubtRow, ListenRow } from '../../components/song/DoubtRow';
import { useTranslator } from '../../hooks/useTranslator';
import { RepairButton } from './RepairButton';

/** The places where the count is likeliest to be wrong. Each asks after it has played. */
export const Doubts = ({ marking, goTo, listenAt, atMs, isEndHeard }) => {
  const t = useTranslator();
  const [askedMs, setAskedMs] = useState(atMs);
  const { doubts, analysis, edit } = marking;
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
              <Row gap={8} style={{ paddingBottom: 12 }}>
                <RepairButton
                  label={t('marker.doubts.wrong')}
                  onPress={() => {
                    goTo('check', 'partway');
                    listenAt(doubt.startMs);
                  }}
                />
                <RepairButton
                  label={t('marker.doubts.right')}
                  onPress={() => edit(clearDoubt, doubt)}
                />
              </Row>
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
