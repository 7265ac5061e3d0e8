import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useTranslator } from '../../hooks/useTranslator';
import { showMessage } from '../../stores/dialogs';
import { chooseSharedMaps, importMaps } from '../../stores/sharedMaps';
import { HeaderAction } from '../IconButton';
import { ProblemNotice } from '../Notice';
import { PillButton } from '../PillButton';
import { Sheet } from '../Sheet';
import { ClashSheet } from './ClashSheet';

/** A header's button that imports a shared file, and opens a lone song. */
export const ImportMapsAction = () => {
  const t = useTranslator();
  const navigation = useNavigation();
  const [{ unsettled, error }, setSheet] = useState({});
  const close = () => setSheet({});
  const fail = (thrown) => setSheet({ error: thrown });

  const finish = async (plan, choices) => {
    close();
    const saved = await importMaps(plan, choices);
    const all = [...saved, ...plan.known];
    const outcome = Object.entries({
      imported: saved.length,
      known: plan.known.length,
      kept: choices.filter((choice) => choice === 'keepMine').length,
    })
      .filter(([, count]) => count > 0)
      .map(([key, count]) => t(`sharing.import.${key}`, { count }));
    showMessage(outcome.join(' '));
    if (all.length === 1)
      navigation.navigate('SongDetail', { songId: all[0].id });
  };

  const begin = async () => {
    close();
    const plan = await chooseSharedMaps();
    if (plan?.clashes.length) setSheet({ unsettled: plan });
    else if (plan) await finish(plan, []);
  };
  const choose = useAction(() => begin().catch(fail));

  return (
    <>
      <HeaderAction
        icon={FileDown}
        label={t('sharing.import.action')}
        onPress={choose.run}
      />
      {unsettled && (
        <ClashSheet
          clashes={unsettled.clashes}
          onSettled={(choices) => finish(unsettled, choices).catch(fail)}
          onClose={close}
        />
      )}
      {error && (
        <Sheet title={t('sharing.import.failed')} onClose={close}>
          <ProblemNotice error={error} />
          <PillButton
            label={t('sharing.import.another')}
            onPress={choose.run}
          />
        </Sheet>
      )}
    </>
  );
};
