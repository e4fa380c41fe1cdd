import { useTranslation } from 'react-i18next';
import { useBackupReminder } from '../../hooks/backup/useBackupStatus.js';
import { useToday } from '../../hooks/common/useToday.js';
import { useUnreadLetters } from '../../hooks/letters/useLetters.js';
import { useMemoryWithUnreadWarning } from '../../hooks/media/useVideoCleaning.js';
import { useDuplicatedChild } from '../../hooks/siblings/useChildMerge.js';
import { useWaitingVideoCount } from '../../hooks/storage/useMeteredNetwork.js';
import { useUnacknowledgedLostFileCount } from '../../hooks/storage/useStorage.js';
import { useSyncStatus } from '../../hooks/sync/useSync.js';
import { useSyncFailure } from '../../hooks/sync/useSyncFailure.js';
import { useOnThisDayMemories, useOnThisDayOffer } from '../../hooks/useOnThisDay.js';
import { useDueQuestionType } from '../../hooks/useQuestions.js';
import { describeSyncProgress } from '../../utils/syncFormatters.js';
import SyncProgressCard from '../account/SyncProgressCard.js';
import BackupReminder from '../backup/BackupReminder.js';
import UnreadLetterCard from '../letters/UnreadLetterCard.js';
import VideoLocationBanner from '../media/VideoLocationBanner.js';
import OnThisDayCard from '../onThisDay/OnThisDayCard.js';
import OnThisDayOffer from '../onThisDay/OnThisDayOffer.js';
import DueQuestionCard from '../questions/DueQuestionCard.js';
import MergeOffer from '../siblings/MergeOffer.js';
import LostFilesNotice from '../storage/LostFilesNotice.js';
import WaitingVideoNotice from '../storage/WaitingVideoNotice.js';
import { useSharingNotice } from './useSharingNotice.js';

/**
 * The one card above the Timeline: the first truthy element of the status cards, then of the prompt
 * cards. An element must be falsy unless its card has content, because it hides all later ones.
 */
export default function TopCard({ child, hasPrompts }) {
  const statusCards = useStatusCards(child);
  const promptCards = usePromptCards(child);
  return [...statusCards, ...(hasPrompts ? promptCards : [])].find(Boolean) ?? null;
}

function useStatusCards(child) {
  const { t } = useTranslation();
  const syncWarning = useSharingNotice(child, useSyncFailure());
  const status = useSyncStatus();
  const lostFileCount = useUnacknowledgedLostFileCount();
  const waitingVideoCount = useWaitingVideoCount();
  if (!status.isEnabled) return [syncWarning];

  const transfer = describeSyncProgress(t, status);
  return [
    syncWarning,
    lostFileCount > 0 && <LostFilesNotice fileCount={lostFileCount} />,
    transfer && <SyncProgressCard {...transfer} />,
    waitingVideoCount > 0 && <WaitingVideoNotice />,
  ];
}

/** On This Day can be due every day, so it follows all cards except the weekly question. */
function usePromptCards(child) {
  const today = useToday();
  const warnedMemory = useMemoryWithUnreadWarning(child.id);
  const unreadLetters = useUnreadLetters(child.id);
  const duplicatedChild = useDuplicatedChild();
  const backupReminder = useBackupReminder();
  const dueQuestionType = useDueQuestionType(child.id);
  const { data: onThisDayOffer } = useOnThisDayOffer(child.id, today);
  const { data: onThisDayMemories = [] } = useOnThisDayMemories(child, today);
  const hasPremium = child.plan === 'premium';

  return [
    warnedMemory && <VideoLocationBanner childId={child.id} />,
    unreadLetters.length > 0 && <UnreadLetterCard child={child} letters={unreadLetters} />,
    duplicatedChild && <MergeOffer />,
    child.canManage && backupReminder && <BackupReminder />,
    dueQuestionType === 'interview' && <DueQuestionCard child={child} />,
    child.canManage && !hasPremium && onThisDayOffer && <OnThisDayOffer offer={onThisDayOffer} />,
    hasPremium && onThisDayMemories.length > 0 && <OnThisDayCard memories={onThisDayMemories} />,
    dueQuestionType === 'question' && <DueQuestionCard child={child} />,
  ];
}
