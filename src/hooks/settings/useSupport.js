import { useTranslation } from 'react-i18next';
import { showDialog } from '../../store/dialog.js';
import { useServiceContext } from '../common/useServiceContext.js';
import { useServiceMutation } from '../common/useServiceMutation.js';

/** `emailAddress` is null if the build has none. */
export function useSupport() {
  const { t } = useTranslation();
  const { emailAddress } = useServiceContext().support;
  const mutation = useServiceMutation(({ support }) => support.composeEmail(), {
    onError() {
      showDialog({ icon: 'mail-outline', message: t('support.noMailApp', { emailAddress }) });
    },
  });

  return { emailAddress, composeEmail: mutation.mutate };
}
