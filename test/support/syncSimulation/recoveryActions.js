import { DAY_MS } from '@minnebo/domain/calendarDate.js';
import { purgeExpiredMemories } from '../../../src/services/recentlyDeleted.js';
import { rollBackServer } from '../serverRollback.js';
import { discardSyncState, readJournal } from '../syncScenario.js';
import { listContent, listServerContent } from './contentOracle.js';
import { findLocalChild, readSharedMemories } from './family.js';
import { resetAndSyncFamily } from './familyActions.js';
import { syncWithoutFault } from './faults.js';

const CLOCK_OFFSETS_MS = [-100 * DAY_MS, 0, 100 * DAY_MS];

/** Wrong clocks, restored exports and server rollbacks. */
export const RECOVERY_ACTIONS = {
  async shiftClock({ server }, device, index) {
    const journal = await readJournal(device);
    const offsetMs = CLOCK_OFFSETS_MS[index % CLOCK_OFFSETS_MS.length];
    device.adapters.clock.setNow(server.clock.getNow().getTime() + offsetMs);

    await purgeExpiredMemories(device.context);

    expect(await readJournal(device)).toEqual(journal);
  },
  async restoreExport(family, device) {
    if (!(await findLocalChild(family, device))) return;
    await discardSyncState(device, family.child);
    await family.privacy.recordExportRestore(device);
  },
  backUpServer,
  rollBackToBackup,
  /** With every device synced, a rollback must share no content that had been removed. */
  async rollBackWhenSynced(family) {
    await resetAndSyncFamily(family);
    const earlierContent = listSharedContent(family);

    await rollBackToBackup(family);
    await syncOwners(family);
    await resetAndSyncFamily(family);

    expect(listSharedContent(family).filter((item) => !earlierContent.includes(item))).toEqual([]);
  },
};

async function backUpServer(family) {
  const directory = await family.server.createBackupInProcess();
  family.backup = { directory, content: listServerContent(family) };
}

async function rollBackToBackup({ server, devices, backup, content, privacy }) {
  await rollBackServer(server, backup.directory, Object.values(devices));
  await content.recordServerRollback(backup.content);
  await privacy.recordServerRollback();
}

/** The app syncs before it invites, so a lost hiding is repeated before its author is an owner again. */
async function syncOwners({ devices, privacy }) {
  for (const device of [devices.owner, devices.secondOwner]) {
    await privacy.checkSync(device, () => syncWithoutFault(device));
  }
}

function listSharedContent(family) {
  return readSharedMemories(family).flatMap(listContent);
}
