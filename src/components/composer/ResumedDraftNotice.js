import { useTranslation } from 'react-i18next';
import { replaceComposer } from '../../utils/navigation.js';
import Notice from '../common/status/Notice.js';

export default function ResumedDraftNotice({ editor: { draft, deferDraft } }) {
  const { t } = useTranslation();
  const canStartNew = draft.isNew && draft.memory.kind !== 'milestone';

  function startNewMemory() {
    deferDraft();
    replaceComposer({ childId: draft.childId, isBlank: true });
  }

  return (
    <Notice
      icon="time-outline"
      message={t(getMessageKey(draft), { date: draft.initialMemory.date })}
      action={canStartNew && { label: t('composer.startNew'), onPress: startNewMemory }}
    />
  );
}

function getMessageKey({ isNew, predatesSharing, memory }) {
  if (predatesSharing && memory.isPrivate) return 'composer.privateDraftResumed';
  return isNew ? 'composer.draftResumed' : 'composer.editResumed';
}
