import { useTranslation } from 'react-i18next';
import { showSnackbar } from '../../store/snackbar.js';
import { useServiceContext } from '../common/useServiceContext.js';

/** `showSavedFileName` takes the result of `documentPicker.saveToDirectory`. */
export function useDirectorySaving() {
  const { t } = useTranslation();
  const { canSaveToDirectory } = useServiceContext().documentPicker;

  function showSavedFileName(fileName) {
    if (fileName) showSnackbar(t('export.savedAs', { fileName }));
  }

  return { canSaveToDirectory, showSavedFileName };
}
