import { LOOP_EIGHTS, sectionToLoop } from '@unocho/core/counting';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { GroupTitle } from '../../components/Group';
import { Column } from '../../components/Layout';
import { PILL } from '../../config/theme';
import { useTranslator } from '../../hooks/useTranslator';
import {
  loopLastEights,
  loopSection,
  setLoop,
} from '../../stores/countAlong/controls';
import { useCountAlong } from '../../stores/countAlong/state';

const styles = StyleSheet.create({
  choice: { flexGrow: 1, justifyContent: 'center', borderRadius: PILL },
  // The others stay where they are as its name changes.
  section: { minWidth: 68 },
});

// All five choices have to fit on one line of a small phone.
const MOST_LETTERS = 7;

const Choice = (props) => (
  <Chip isTight role="radio" style={styles.choice} {...props} />
);

export const LoopChoice = ({ hasTitle, style }) => {
  const t = useTranslator();
  const loop = useCountAlong((session) => session.loop);
  const section = useCountAlong(sectionToLoop);
  return (
    <Column gap={2} style={style}>
      {hasTitle && <GroupTitle>{t('count.loop.label')}</GroupTitle>}
      <ChipRow gap={5} role="radiogroup" label={t('count.loop.label')}>
        <Choice
          icon={!hasTitle && Repeat}
          label={t('count.loop.off')}
          isSelected={!loop}
          onPress={() => setLoop(null)}
        />
        {LOOP_EIGHTS.map((eights) => (
          <Choice
            key={eights}
            label={t('count.loop.eights', { eights })}
            spokenLabel={t('count.loop.lastEights', { eights })}
            isSelected={loop?.eights === eights}
            onPress={() => loopLastEights(eights)}
          />
        ))}
        {section && (
          <Choice
            label={
              section.name.length > MOST_LETTERS
                ? t('count.loop.section')
                : section.name
            }
            style={[styles.choice, styles.section]}
            spokenLabel={t('count.loop.named', { name: section.name })}
            isSelected={loop?.kind === 'section'}
            onPress={() => loopSection(section)}
          />
        )}
        <Choice
          label={t('count.loop.song')}
          isSelected={loop?.kind === 'song'}
          onPress={() => setLoop({ kind: 'song' })}
        />
      </ChipRow>
    </Column>
  );
};
