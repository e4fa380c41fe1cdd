import { getLatestReport, sendQueuedReports, submitReport } from '../services/reports.js';
import { useLocalQuery } from './common/useLocalQuery.js';
import { useNetworkTask } from './common/useNetworkTask.js';
import { useServiceMutation } from './common/useServiceMutation.js';

/** Returns the user's last report of the content: undefined while it loads, and null without one. */
export function useLatestReport(memoryId, commentId) {
  return useLocalQuery(['latestReport', memoryId, commentId], getLatestReport, {
    tables: ['reports'],
  }).data;
}

export function useSubmitReport(options) {
  return useServiceMutation(submitReport, options);
}

export function useReportDelivery() {
  useNetworkTask(sendQueuedReports);
}
