import fc from 'fast-check';
import { createContentOracle } from '../../support/syncSimulation/contentOracle.js';
import { expectSameJournals, syncAllDevices } from '../../support/syncSimulation/convergence.js';
import { DEVICE_NAMES, startFamily } from '../../support/syncSimulation/family.js';
import {
  FAMILY_ACTIONS,
  OWNER_ACTIONS,
  resetAndSyncFamily,
  resetFamily,
} from '../../support/syncSimulation/familyActions.js';
import { FAULTY_SYNCS, syncWithoutFault } from '../../support/syncSimulation/faults.js';
import { FEEDBACK_ACTIONS } from '../../support/syncSimulation/feedbackActions.js';
import { createFeedbackOracle } from '../../support/syncSimulation/feedbackOracle.js';
import { MEMORY_ACTIONS } from '../../support/syncSimulation/memoryActions.js';
import { createPrivacyOracle } from '../../support/syncSimulation/privacyOracle.js';
import { RECOVERY_ACTIONS } from '../../support/syncSimulation/recoveryActions.js';

const SEED = Number(process.env.SYNC_TEST_SEED ?? 20260617);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUN_COUNT ?? 8);

const ACTIONS = {
  ...MEMORY_ACTIONS,
  ...FEEDBACK_ACTIONS,
  ...FAMILY_ACTIONS,
  ...OWNER_ACTIONS,
  ...RECOVERY_ACTIONS,
  resetFamily,
};
const SYNCS = { ...FAULTY_SYNCS, syncWithoutFault };
const WRITER_NAMES = DEVICE_NAMES.filter((deviceName) => deviceName !== 'viewer');

function createStepArbitrary(functionsByName, deviceNames, maxIndex) {
  return fc.record({
    name: fc.constantFrom(...Object.keys(functionsByName)),
    deviceName: fc.constantFrom(...deviceNames),
    index: fc.nat(maxIndex),
  });
}

const stepsArbitrary = fc.array(
  fc.oneof(
    { weight: 48, arbitrary: createStepArbitrary(MEMORY_ACTIONS, WRITER_NAMES, 2) },
    { weight: 20, arbitrary: createStepArbitrary(FEEDBACK_ACTIONS, WRITER_NAMES, 2) },
    { weight: 25, arbitrary: createStepArbitrary(FAULTY_SYNCS, DEVICE_NAMES, 7) },
    { weight: 13, arbitrary: createStepArbitrary({ syncWithoutFault }, DEVICE_NAMES, 0) },
    { weight: 6, arbitrary: createStepArbitrary(RECOVERY_ACTIONS, WRITER_NAMES, 2) },
    { weight: 3, arbitrary: createStepArbitrary(FAMILY_ACTIONS, WRITER_NAMES, 2) },
    { weight: 7, arbitrary: createStepArbitrary(OWNER_ACTIONS, ['owner'], 1) },
    { weight: 5, arbitrary: createStepArbitrary({ resetFamily }, ['owner'], 0) },
  ),
  { minLength: 80, maxLength: 120 },
);
const stepLists = fc.sample(fc.noBias(stepsArbitrary), { seed: SEED, numRuns: RUN_COUNT });

/** Returns a synced family with its oracles, a memory of each author, and a backup. */
async function startSimulation() {
  const family = await startFamily();
  family.content = createContentOracle(family);
  family.privacy = createPrivacyOracle(family);
  family.feedback = createFeedbackOracle(family);
  family.wordCount = 0;
  await ACTIONS.createMemory(family, family.devices.contributor, 1);
  await ACTIONS.createMemory(family, family.devices.owner, 1);
  await ACTIONS.createMemory(family, family.devices.secondOwner, 1);
  await ACTIONS.addComment(family, family.devices.contributor, 0);
  await syncAllDevices(family);
  await ACTIONS.backUpServer(family);
  return family;
}

async function performStep(family, { name, deviceName, index }) {
  const device = family.devices[deviceName];
  device.adapters.clock.advanceTime(1000);
  const performSync = () => family.privacy.checkSync(device, () => SYNCS[name](device, index));
  if (name in ACTIONS) await ACTIONS[name](family, device, index);
  else await family.feedback.checkSync(performSync);
  device.adapters.network.clearInterceptors();
}

test.each(stepLists.map((steps) => ({ steps })))(
  `keeps the sync invariants in run $# of seed ${SEED}`,
  async ({ steps }) => {
    const family = await startSimulation();

    for (const step of steps) await performStep(family, step);
    await resetAndSyncFamily(family);
    await family.privacy.acknowledgeRefusals();
    await syncAllDevices(family);

    await family.content.expectNothingLost();
    await family.feedback.expectNoOrphans();
    await expectSameJournals(family);
  },
);
