import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showDialog } from '../../store/dialog.js';
import { navigateBack } from '../../utils/navigation.js';

/**
 * Asks before any way of leaving the screen discards unsaved input. After saving, a form calls
 * `closeForm()`, or `allowNavigation()` before it navigates elsewhere. `dialogTexts` replaces texts
 * of the dialog.
 */
export function useDiscardGuard(hasUnsavedChanges, dialogTexts) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowedRef = useRef(false);

  function confirmDiscard() {
    return showDialog({
      icon: 'create-outline',
      title: t('common.unsavedTitle'),
      message: t('common.unsavedMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
      ...dialogTexts,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  function allowNavigation() {
    isAllowedRef.current = true;
  }

  function closeForm() {
    allowNavigation();
    navigateBack();
  }

  return { allowNavigation, closeForm };
}
