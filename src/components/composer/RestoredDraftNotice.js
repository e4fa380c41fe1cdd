import { useTranslation } from 'react-i18next';
import Notice from '../common/Notice.js';

export default function RestoredDraftNotice({ draft }) {
  const { t } = useTranslation();
  const message = t(getMessageKey(draft), { date: draft.initialMemory.date });
  return <Notice icon="time-outline" message={message} />;
}

function getMessageKey({ isNew, predatesSharing, memory }) {
  if (predatesSharing && memory.isPrivate) return 'composer.privateDraftRestored';
  return isNew ? 'composer.draftRestored' : 'composer.editRestored';
}
