import { useSessionMaintenance } from '../../hooks/account/useAccount.js';
import { useRestoreCleanup } from '../../hooks/backup/useBackupRestore.js';
import { useOrphanedDraftCleanup } from '../../hooks/composer/useDraft.js';
import { usePickerRecovery } from '../../hooks/composer/useDraftMedia.js';
import { useLetterKeyCleanup } from '../../hooks/letters/useLetters.js';
import { useMediaMaintenance } from '../../hooks/media/useMediaFiles.js';
import { useEntitlementRefresh } from '../../hooks/premium/usePremium.js';
import { useRecapMaintenance } from '../../hooks/recaps/useRecaps.js';
import { useAutomaticSync } from '../../hooks/sync/useSync.js';
import { useExpiredMemoryPurge } from '../../hooks/useRecentlyDeleted.js';
import { useNotificationTaps, useReminderSchedule } from '../../hooks/useReminders.js';
import { useReportDelivery } from '../../hooks/useReports.js';
import { useYearbookBackfill } from '../../hooks/useYearbooks.js';

/** Runs the work that belongs to no screen. A component of its own, so the routes do not re-render. */
export default function BackgroundTasks() {
  useOrphanedDraftCleanup();
  usePickerRecovery();
  useSessionMaintenance();
  // Before sync, which can remove the memories that it reads.
  useYearbookBackfill();
  useAutomaticSync();
  useEntitlementRefresh();
  useExpiredMemoryPurge();
  useLetterKeyCleanup();
  useRecapMaintenance();
  useMediaMaintenance();
  useReportDelivery();
  useRestoreCleanup();
  useReminderSchedule();
  useNotificationTaps();
  return null;
}
