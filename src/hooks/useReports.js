export function useReportDelivery() {}
