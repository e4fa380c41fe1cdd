import { usePickerRecovery } from '../../hooks/useDraftMedia.js';
import { useEntitlementRefresh } from '../../hooks/usePremium.js';
import { useRecapGeneration } from '../../hooks/useRecaps.js';
import { useExpiredMemoryPurge } from '../../hooks/useRecentlyDeleted.js';
import { useReportDelivery } from '../../hooks/useReports.js';
import { useAutomaticSync } from '../../hooks/useSync.js';

/** Runs the work that belongs to no screen. A component of its own, so the routes do not re-render. */
export default function BackgroundTasks() {
  usePickerRecovery();
  useAutomaticSync();
  useEntitlementRefresh();
  useExpiredMemoryPurge();
  useRecapGeneration();
  useReportDelivery();
  return null;
}
