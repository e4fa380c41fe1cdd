import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { seedDemoFamily } from './server/seedDemoFamily.js';
import { startDevServer } from './server/startDevServer.js';

const TEST_LOGINS = {
  owner: 'owner@example.test',
  secondOwner: 'second-owner@example.test',
  contributor: 'contributor@example.test',
  viewer: 'viewer@example.test',
};
const TEST_LOGIN_LIST = Object.values(TEST_LOGINS).join(', ');
const POLL_INTERVAL_MS = 1000;

const API_PORT = process.env.API_PORT ?? '3000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const DATA_DIRECTORY = process.env.DATA_DIRECTORY ?? path.join(import.meta.dirname, 'data');
const DEV_HOST = process.env.DEV_HOST ?? findLanAddress() ?? '127.0.0.1';
const isLoopbackOnly = DEV_HOST === '127.0.0.1';
const apiUrl = `http://${DEV_HOST}:${API_PORT}`;

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

async function seedTestLoginsOnce() {
  const markerPath = path.join(DATA_DIRECTORY, 'seeded');
  if (existsSync(markerPath)) return;
  await seedDemoFamily({ apiUrl: `http://127.0.0.1:${API_PORT}`, emails: TEST_LOGINS });
  writeFileSync(markerPath, '');
}

/** Metro inherits the terminal, because Expo prints its QR code and reads its keys only there. */
function startMetro() {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const options = ['--dev-client', '--port', METRO_PORT, isLoopbackOnly ? '--localhost' : '--lan'];
  return spawn(process.execPath, [cliPath, 'start', import.meta.dirname, ...options], {
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.test',
      REACT_NATIVE_PACKAGER_HOSTNAME: DEV_HOST,
      ...process.env,
    },
  });
}

function isMetroListening() {
  return fetch(`http://127.0.0.1:${METRO_PORT}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Expo prints its QR code and menu right after Metro listens, which scrolls the logins away. */
async function repeatTestLogins() {
  const waitForInterval = () => setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  while (!(await isMetroListening())) await waitForInterval();
  await waitForInterval();
  console.log(`Test logins: ${TEST_LOGIN_LIST}`);
}

const { server, addCodeListener } = await startDevServer({
  HOST: isLoopbackOnly ? DEV_HOST : '0.0.0.0',
  PORT: API_PORT,
  PUBLIC_URL: apiUrl,
  DATA_DIRECTORY,
});
await seedTestLoginsOnce();
addCodeListener((email, code) => console.log(`Sign-in code for ${email}: ${code}`));

console.log(`
Preview        http://localhost:${METRO_PORT}
Demo journal   http://localhost:${METRO_PORT}/?plan=premium&demo=1
API            ${apiUrl}
Family page    ${apiUrl}/family
Test logins    ${TEST_LOGIN_LIST}
               Each sign-in code is printed here.
`);

const metro = startMetro();
if (process.stdout.isTTY) repeatTestLogins();
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => metro.kill(signal));
const [exitCode] = await once(metro, 'exit');
server.server.closeAllConnections();
await server.close();
process.exitCode = exitCode ?? 0;
