import { useEffect, useState } from 'react';
import { deleteAssetFiles } from '../../services/media/files.js';
import { useServiceContext } from '../common/useServiceContext.js';
import { useMediaUri } from '../media/useMediaFiles.js';
import { usePickAvatar, useSaveChild } from './useChildren.js';

/** The state of the form that edits `child`, or that creates a child if it is undefined. */
export function useChildForm(child) {
  const context = useServiceContext();
  const [changes, setChanges] = useState({});
  const saveMutation = useSaveChild();
  const pickMutation = usePickAvatar();
  const storedAvatarUri = useMediaUri(child?.media[0]?.thumbnailPath);
  const values = {
    id: child?.id,
    name: child?.name ?? '',
    birthDate: child?.birthDate ?? null,
    ...changes,
  };

  useEffect(() => {
    if (!changes.avatarAsset) return;
    return () => deleteAssetFiles(context, [changes.avatarAsset]);
  }, [context, changes.avatarAsset]);

  function updateValues(newValues) {
    saveMutation.clearError();
    setChanges((current) => ({ ...current, ...newValues }));
  }

  return {
    values,
    avatarUri: values.avatarAsset === undefined ? storedAvatarUri : values.avatarAsset?.uri,
    hasChanges: Object.keys(changes).length > 0,
    isSaving: saveMutation.isSubmitted,
    pickMutation,
    getFieldError: saveMutation.getFieldError,
    updateValues,
    pickAvatar: () =>
      pickMutation.mutate(undefined, {
        onSuccess: (avatarAsset) => avatarAsset && updateValues({ avatarAsset }),
      }),
    saveForm: (onSuccess) => saveMutation.mutate(values, { onSuccess }),
  };
}
