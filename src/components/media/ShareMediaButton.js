import { useTranslation } from 'react-i18next';
import { useShareMediaItem } from '../../hooks/media/useMediaFiles.js';
import { showSnackbar } from '../../store/snackbar.js';
import IconButton from '../common/controls/IconButton.js';

/** While the original downloads, the button cancels the download. */
export default function ShareMediaButton({ memory, item, variant = 'overlay' }) {
  const { t } = useTranslation();
  const mutation = useShareMediaItem();

  function shareItem() {
    if (!item.localPath) showSnackbar(t('shareMedia.downloading'));
    mutation.mutate({ memoryId: memory.id, itemId: item.id });
  }

  const buttonProps =
    mutation.isPending && !item.localPath
      ? { icon: 'close', label: t('common.cancel'), onPress: mutation.cancelMutation }
      : { icon: 'share-outline', label: t(`shareMedia.${item.type}`), onPress: shareItem };
  return <IconButton variant={variant} {...buttonProps} />;
}
