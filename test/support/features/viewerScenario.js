import { joinFamily } from '../sync.js';
import { startOwnerScenario } from '../syncScenario.js';

/** Like `startOwnerScenario`, with the synced phone of a `viewer`. */
export async function startViewerScenario() {
  const { server, phone, child } = await startOwnerScenario();
  const viewer = await joinFamily({ server, owner: phone, child, role: 'viewer' });
  return { server, phone, child, viewer };
}
