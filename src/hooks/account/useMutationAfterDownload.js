import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { completeDownloads, summarizeMissingFiles } from '../../services/storage/missingFiles.js';
import { showDialog } from '../../store/dialog.js';
import { formatMissingFiles } from '../../utils/syncFormatters.js';
import { useCancellableMutation } from '../common/useCancellableMutation.js';

/**
 * A cancellable mutation for a `service(context)` after which the device can no longer download, such
 * as signing out. It first offers to download the missing files. Show a `DownloadProgress` for it.
 */
export function useMutationAfterDownload(service) {
  const { t } = useTranslation();
  const [isDownloading, setIsDownloading] = useState(false);

  async function offerDownload(context) {
    const missingFiles = await summarizeMissingFiles(context);
    if (missingFiles.fileCount === 0 || !missingFiles.canDownload) return false;
    return showDialog({
      icon: 'cloud-download-outline',
      title: t('missingFiles.offerTitle'),
      message: formatMissingFiles(t, missingFiles),
      confirmLabel: t('missingFiles.download'),
      cancelLabel: t('missingFiles.skip'),
    });
  }

  const mutation = useCancellableMutation(async (context, variables, task) => {
    if (await offerDownload(context)) {
      setIsDownloading(true);
      await completeDownloads(context, task).finally(() => setIsDownloading(false));
    }
    return service(context, variables);
  });

  return { ...mutation, isDownloading };
}
