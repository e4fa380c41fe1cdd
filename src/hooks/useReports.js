import { getLatestReport, sendQueuedReports, submitReport } from '../services/reports.js';
import { useLocalQuery } from './useLocalQuery.js';
import { useNetworkTask } from './useNetworkTask.js';
import { useServiceMutation } from './useServiceMutation.js';

/** Returns the user's last report of the memory: undefined while it loads, and null without one. */
export function useLatestReport(memoryId) {
  return useLocalQuery({
    queryKey: ['latestReport', memoryId],
    tables: ['reports'],
    queryFn: (context) => getLatestReport(context, memoryId),
  }).data;
}

export function useSubmitReport(options) {
  return useServiceMutation(submitReport, options);
}

export function useReportDelivery() {
  useNetworkTask(sendQueuedReports);
}
