import { buildServer } from './buildServer.js';
import { loadConfig } from './config.js';

const SHUTDOWN_TIMEOUT_MS = 8000;

async function stopServer(server, signal) {
  server.log.info({ signal }, 'server stopping');
  // A slow transfer must not delay the exit until SIGKILL. Its client resumes it later.
  setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
}

try {
  const config = loadConfig(process.env);
  const server = await buildServer({ config, logger: { level: config.logLevel } });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => stopServer(server, signal));
  }
  await server.listen({ host: config.host, port: config.port });
} catch (error) {
  console.error(`Server startup failed: ${error.message}`);
  process.exit(1);
}
