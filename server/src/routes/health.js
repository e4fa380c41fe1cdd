import { getHealthStatus } from '../services/health.js';

export async function registerHealthRoutes(server) {
  // Always 200, or a load balancer would also stop the deletions that free the disk.
  server.get('/health', { config: { isPublic: true } }, async () => ({
    status: await getHealthStatus(server.context),
  }));
}
