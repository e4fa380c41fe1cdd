import { showDialog } from '../../store/dialog.js';

/** Resolves to true if the user agrees to discard the letter's draft. */
export function confirmDraftDiscard(t, cancelLabel) {
  return showDialog({
    icon: 'trash-outline',
    title: t('composer.discardTitle'),
    message: t('letters.discardMessage'),
    confirmLabel: t('composer.discardDraft'),
    cancelLabel,
    isDestructive: true,
  });
}
