import { DANCES } from '@unocho/core/dances';
import { LEVELS } from '@unocho/core/profile';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslator } from '../hooks/useTranslator';
import { ListCard } from './Card';
import { Chip, ChipRow } from './Chip';
import { Group } from './Group';
import { Icon } from './Icon';
import { Column } from './Layout';
import { ListRow } from './ListRow';
import { Note } from './Note';

/** The dances and the level of a profile. */
export const DancerFields = ({ dancer, onChange }) => {
  const t = useTranslator();
  const { danceFocus } = dancer;
  const toggle = (dance) =>
    onChange({
      ...dancer,
      danceFocus: danceFocus.includes(dance)
        ? danceFocus.filter((each) => each !== dance)
        : [...danceFocus, dance],
    });
  return (
    <>
      <Group title={t('settings.dancer.dances')}>
        <ChipRow label={t('settings.dancer.dances')}>
          {DANCES.map((dance) => (
            <Chip
              key={dance}
              label={t(`common.dances.${dance}`)}
              icon={danceFocus.includes(dance) && Check}
              isSelected={danceFocus.includes(dance)}
              onPress={() => toggle(dance)}
            />
          ))}
        </ChipRow>
        {danceFocus.length === 0 && <Note>{t('settings.dancer.pickOne')}</Note>}
      </Group>
      <Group title={t('settings.dancer.level')}>
        <Column role="radiogroup" aria-label={t('settings.dancer.level')}>
          {LEVELS.map((level) => {
            const isChosen = level === dancer.level;
            return (
              <ListCard key={level} isSelected={isChosen}>
                <ListRow
                  role="radio"
                  aria-checked={isChosen}
                  title={t(`common.levels.${level}`)}
                  note={t(`settings.dancer.${level}`)}
                  trailing={
                    <Icon
                      as={isChosen ? CircleCheck : Circle}
                      tone={isChosen ? 'accent' : 'faint'}
                    />
                  }
                  onPress={() => onChange({ ...dancer, level })}
                />
              </ListCard>
            );
          })}
        </Column>
      </Group>
    </>
  );
};
