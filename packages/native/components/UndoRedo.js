import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslator } from '../hooks/useTranslator';
import { HeaderAction } from './IconButton';

/** A header's two buttons for the `history` of `useHistory`. */
export const UndoRedo = ({ undo, redo, canUndo, canRedo }) => {
  const t = useTranslator();
  return (
    <>
      <HeaderAction
        icon={Undo}
        label={t('common.undo')}
        isDisabled={!canUndo}
        onPress={undo}
      />
      <HeaderAction
        icon={Redo}
        label={t('common.redo')}
        isDisabled={!canRedo}
        onPress={redo}
      />
    </>
  );
};
