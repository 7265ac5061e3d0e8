import { LOOP_EIGHTS } from '@unocho/core/counting';
import { Chip, ChipRow } from '../../components/Chip';
import { GroupTitle } from '../../components/Group';
import { Column } from '../../components/Layout';
import { useTranslator } from '../../hooks/useTranslator';
import {
  loopLastEights,
  loopSection,
  sectionToLoop,
  setLoop,
} from '../../stores/countAlong/controls';
import { useCountAlong } from '../../stores/countAlong/state';

// A longer name would push the last chip out of sight.
const MOST_LETTERS = 9;

export const LoopChoice = ({ hasTitle }) => {
  const t = useTranslator();
  const loop = useCountAlong((session) => session.loop);
  const section = useCountAlong(sectionToLoop);
  return (
    <Column gap={2}>
      {hasTitle && <GroupTitle>{t('count.loop.label')}</GroupTitle>}
      <ChipRow scrolls role="radiogroup" label={t('count.loop.label')}>
        <Chip
          role="radio"
          label={t(hasTitle ? 'count.loop.off' : 'count.loop.none')}
          isSelected={!loop}
          onPress={() => setLoop(null)}
        />
        {LOOP_EIGHTS.map((eights) => (
          <Chip
            key={eights}
            role="radio"
            label={t('count.loop.eights', { eights })}
            spokenLabel={t('count.loop.lastEights', { eights })}
            isSelected={loop?.eights === eights}
            onPress={() => loopLastEights(eights)}
          />
        ))}
        {section && (
          <Chip
            role="radio"
            label={
              section.name.length > MOST_LETTERS
                ? t('count.loop.section')
                : section.name
            }
            spokenLabel={t('count.loop.named', { name: section.name })}
            isSelected={loop?.kind === 'section'}
            onPress={() => loopSection(section)}
          />
        )}
        <Chip
          role="radio"
          label={t('count.loop.song')}
          isSelected={loop?.kind === 'song'}
          onPress={() => setLoop({ kind: 'song' })}
        />
      </ChipRow>
    </Column>
  );
};
