import Copy from 'lucide-react-native/icons/copy';
import Replace from 'lucide-react-native/icons/replace';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useIsShort } from '../../hooks/useIsShort';
import { useTranslator } from '../../hooks/useTranslator';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { ToggleRow } from '../Toggle';
import { MapSummary } from './MapSummary';

const ICONS = { keepMine: ShieldCheck, keepBoth: Copy, replace: Replace };
// In a lower window, the three choices only fit without their notes.
const ROOMY_HEIGHT = 760;

/** Asks about each clash in turn, then answers with all the choices. */
export const ClashChoices = ({ clashes, answer }) => {
  const t = useTranslator();
  const isShort = useIsShort(ROOMY_HEIGHT);
  const [choices, setChoices] = useState([]);
  const [isForAll, setForAll] = useState(false);
  const clash = clashes[choices.length];
  const left = clashes.length - choices.length;
  const forAll = t('sharing.clash.forAll', { count: left - 1 });

  const choose = (choice) => {
    const made = [...choices, ...Array(isForAll ? left : 1).fill(choice)];
    (made.length === clashes.length ? answer : setChoices)(made);
  };

  return (
    <Column gap={0}>
      <Card gap={isShort ? 6 : undefined}>
        {['mine', 'theirs'].map((side) => (
          <MapSummary
            key={side}
            isBrief={isShort}
            title={t(`sharing.clash.${side}`, { title: clash[side].title })}
            song={clash[side]}
          />
        ))}
      </Card>
      {left > 1 && (
        <ToggleRow title={forAll} isOn={isForAll} onChange={setForAll} />
      )}
      {Object.entries(ICONS).map(([choice, icon]) => (
        <ListRow
          key={choice}
          purpose={`${choice} ${left}`}
          leading={<Icon as={icon} tone="accent" />}
          title={t(`sharing.clash.${choice}.title`)}
          note={!isShort && t(`sharing.clash.${choice}.note`)}
          trailing={false}
          onPress={() => choose(choice)}
        />
      ))}
    </Column>
  );
};
