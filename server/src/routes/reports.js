import { MAX_REPORT_THUMBNAIL_LENGTH, reportSchema } from '@minnebo/domain/requestSchemas.js';
import { submitReport } from '../services/reports/reports.js';
import { parseInput } from '../utils/parseInput.js';

const REPORT_OPTIONS = {
  bodyLimit: 2 * MAX_REPORT_THUMBNAIL_LENGTH,
  config: { isPublic: true, hasStrictLimit: true },
};

export async function registerReportRoutes(server) {
  server.post('/reports', REPORT_OPTIONS, async ({ accountId, body }, reply) => {
    await submitReport(server.context, accountId, parseInput(reportSchema, body));
    return reply.code(204).send();
  });
}
