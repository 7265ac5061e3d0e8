import { formatTime, mayBeAnotherEdit } from '@unocho/core/songs';
import Copy from 'lucide-react-native/icons/copy';
import Replace from 'lucide-react-native/icons/replace';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useTranslator } from '../../hooks/useTranslator';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { ToggleRow } from '../Toggle';
import { MapSummary } from './MapSummary';

const DOUBLE_PRESS_MS = 500;
const ICONS = { keepMine: ShieldCheck, keepBoth: Copy, replace: Replace };

/** Asks about each clash in turn, then gives `onSettled` all the choices. */
export const ClashSheet = ({ clashes, onSettled, onClose }) => {
  const t = useTranslator();
  const [choices, setChoices] = useState([]);
  const [isForAll, setForAll] = useState(false);
  const { mine, theirs } = clashes[choices.length];
  const left = clashes.length - choices.length;
  const forAll = t('sharing.clash.forAll', { count: left - 1 });

  const choose = useAction(async (choice) => {
    const made = [...choices, ...Array(isForAll ? left : 1).fill(choice)];
    if (made.length === clashes.length) return onSettled(made);
    setChoices(made);
    // Or a double press would answer for the next song as well.
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_PRESS_MS));
  });

  return (
    <Sheet title={t('sharing.clash.title')} onClose={onClose}>
      <MapSummary
        title={t('sharing.clash.mine', { title: mine.title })}
        song={mine}
      />
      <MapSummary
        title={t('sharing.clash.theirs', { title: theirs.title })}
        song={theirs}
      />
      {mine.fileUri && mayBeAnotherEdit(theirs, mine) && (
        <Notice
          kind="warning"
          text={t('sharing.clash.otherEdit', {
            theirs: formatTime(theirs.durationMs),
            mine: formatTime(mine.durationMs),
          })}
        />
      )}
      <Column gap={0}>
        {left > 1 && (
          <ToggleRow title={forAll} isOn={isForAll} onChange={setForAll} />
        )}
        {Object.entries(ICONS).map(([choice, icon]) => (
          <ListRow
            key={choice}
            leading={<Icon as={icon} tone="accent" />}
            title={t(`sharing.clash.${choice}.title`)}
            note={t(`sharing.clash.${choice}.note`)}
            trailing={false}
            isDisabled={choose.isBusy}
            onPress={() => choose.run(choice)}
          />
        ))}
      </Column>
    </Sheet>
  );
};
