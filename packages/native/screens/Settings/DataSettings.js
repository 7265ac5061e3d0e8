import Archive from 'lucide-react-native/icons/archive';
import Bug from 'lucide-react-native/icons/bug';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { IconBadge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { ExportMapsRow, ImportMapsRow } from '../../components/MapSharing';
import { ProblemNotice } from '../../components/Notice';
import { readErrorLog } from '../../device/errorLog';
import { useAction } from '../../hooks/useAction';
import { useTranslator } from '../../hooks/useTranslator';
import {
  eraseAllData,
  listSetAside,
  shareErrorLog,
  shareSetAside,
} from '../../stores/allData';
import { confirm, showMessage } from '../../stores/dialogs';

export const DataSettings = () => {
  const t = useTranslator();
  const [hasSetAside, setHasSetAside] = useState(false);
  useEffect(() => {
    listSetAside().then((files) => setHasSetAside(files.length > 0));
  }, []);

  const rescue = useAction(shareSetAside);
  const report = useAction(async () =>
    (await readErrorLog())
      ? shareErrorLog()
      : showMessage(t('settings.log.empty')),
  );
  const erase = useAction(async () => {
    const isAgreed = await confirm({
      title: t('settings.erase.title'),
      text: t('settings.erase.text'),
      confirmLabel: t('settings.erase.confirm'),
    });
    if (isAgreed) await eraseAllData();
  });

  return (
    <Group title={t('settings.data')}>
      <ListCard>
        <ExportMapsRow />
        <ImportMapsRow />
        {hasSetAside && (
          <ListRow
            leading={
              <IconBadge icon={Archive} tone="warning" tint="warningTint" />
            }
            title={t('storage.rescue.title')}
            note={t('storage.rescue.note')}
            onPress={rescue.run}
          />
        )}
        <ListRow
          leading={<IconBadge icon={Bug} />}
          title={t('settings.log.title')}
          note={t('settings.log.note')}
          onPress={report.run}
        />
        <ListRow
          leading={<IconBadge icon={Trash} tone="danger" tint="dangerTint" />}
          tone="danger"
          title={t('settings.erase.action')}
          onPress={erase.run}
        />
      </ListCard>
      <ProblemNotice error={erase.error ?? rescue.error ?? report.error} />
    </Group>
  );
};
