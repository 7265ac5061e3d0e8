import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { askBeforeClosing } from '../device/closing';
import { confirm } from '../stores/dialogs';
import { useTranslator } from './useTranslator';

/**
 * Asks before unsaved work is left. Call the returned `allowLeaving` once the
 * work is saved, just before navigating away.
 */
export const useLeaveGuard = (hasUnsavedWork) => {
  const t = useTranslator();
  const navigation = useNavigation();
  const isAllowed = useRef(false);

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const mayLeave =
      isAllowed.current ||
      (await confirm({
        title: t('common.unsaved.title'),
        text: t('common.unsaved.text'),
        confirmLabel: t('common.unsaved.discard'),
        cancelLabel: t('common.unsaved.stay'),
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  useEffect(
    () => (hasUnsavedWork ? askBeforeClosing() : undefined),
    [hasUnsavedWork],
  );

  return () => {
    isAllowed.current = true;
  };
};
