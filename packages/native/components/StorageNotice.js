import { View } from 'react-native';
import { useTranslator } from '../hooks/useTranslator';
import { saveAgain } from '../stores/savedStore';
import { useStorageHealth } from '../stores/storageHealth';
import { Notice } from './Notice';

/** Tells of a save that failed, or of data that had to be set aside. */
export const StorageNotice = ({ style }) => {
  const t = useTranslator();
  const hasUnsaved = useStorageHealth(({ unsaved }) => unsaved.length > 0);
  const fault = useStorageHealth((health) => health.fault);
  if (!hasUnsaved && !fault) return null;
  return (
    <View style={style}>
      {hasUnsaved ? (
        <Notice
          kind="danger"
          text={t('storage.unsaved')}
          action={{ label: t('common.tryAgain'), onPress: saveAgain }}
        />
      ) : (
        <Notice
          kind="warning"
          text={t(`storage.setAside.${fault}`)}
          action={{
            label: t('common.ok'),
            onPress: () => useStorageHealth.setState({ fault: null }),
          }}
        />
      )}
    </View>
  );
};
