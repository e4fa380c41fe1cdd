import { useSessionMaintenance } from '../../hooks/useAccount.js';
import { useRestoreCleanup } from '../../hooks/useBackupRestore.js';
import { useOrphanedDraftCleanup } from '../../hooks/useDraft.js';
import { usePickerRecovery } from '../../hooks/useDraftMedia.js';
import { useLetterKeyCleanup } from '../../hooks/useLetters.js';
import { useMediaMaintenance } from '../../hooks/useMediaFiles.js';
import { useEntitlementRefresh } from '../../hooks/usePremium.js';
import { useRecapMaintenance } from '../../hooks/useRecaps.js';
import { useExpiredMemoryPurge } from '../../hooks/useRecentlyDeleted.js';
import { useNotificationTaps, useReminderSchedule } from '../../hooks/useReminders.js';
import { useReportDelivery } from '../../hooks/useReports.js';
import { useAutomaticSync } from '../../hooks/useSync.js';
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
