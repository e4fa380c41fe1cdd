import { getHealthStatus } from '../services/health.js';

export async function registerHealthRoutes(server) {
  server.get('/health', { config: { isPublic: true } }, async (_request, reply) => {
    const status = await getHealthStatus(server.context);
    reply.code(status === 'ok' ? 200 : 503);
    return { status };
  });
}
