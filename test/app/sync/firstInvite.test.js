import { deleteMemory, undeleteMemory } from '../../../src/services/memories.js';
import { inviteMember, joinOnNewDevice } from '../../support/features/family.js';
import { addMemory } from '../../support/fixtures.js';
import { syncDevice, syncDevices } from '../../support/sync.js';
import {
  addOwnerPhone,
  expectConvergence,
  listTitles,
  startOwnerScenario,
} from '../../support/syncScenario.js';

let server;
let phone;
let otherPhone;
let child;

beforeEach(async () => {
  ({ server, phone, child } = await startOwnerScenario());
  otherPhone = await addOwnerPhone(server);
});

/** Runs `action` between the device sending its next matching request and the server getting it. */
function runBeforeRequest({ adapters: { network } }, pattern, action) {
  const handleRequest = async (request, forwardRequest) => {
    await action();
    return forwardRequest();
  };
  network.interceptRequests(pattern, handleRequest, { times: 1 });
}

describe.each([
  ['private', []],
  ['shared', ['Bath']],
])("earlierVisibility %s covers a second phone's memory", (earlierVisibility, expectedTitles) => {
  let invite;

  async function createFirstInvite() {
    invite = await inviteMember({ owner: phone, child }, { earlierVisibility });
  }

  async function expectChoiceApplied() {
    await syncDevices(otherPhone, phone);
    expect(await listTitles(await joinOnNewDevice(server, invite))).toEqual(expectedTitles);
    expect(await listTitles(phone)).toEqual(['Bath']);
    await expectConvergence(phone, otherPhone);
  }

  test('that is pushed while the invite is in transit', async () => {
    await addMemory(otherPhone, child, { title: 'Bath' });
    runBeforeRequest(phone, 'POST /invites', () => syncDevice(otherPhone));

    await createFirstInvite();

    await expectChoiceApplied();
  });

  test('whose push is in transit during the invite', async () => {
    await addMemory(otherPhone, child, { kind: 'photo', title: 'Bath' });
    runBeforeRequest(otherPhone, 'POST /sync/push', createFirstInvite);

    await syncDevice(otherPhone);

    await expectChoiceApplied();
  });

  test('that is saved after the invite and before the next sync', async () => {
    await createFirstInvite();

    await addMemory(otherPhone, child, { title: 'Bath' });

    await expectChoiceApplied();
  });

  test('that was in Recently deleted during the invite', async () => {
    const { id } = await addMemory(otherPhone, child, { title: 'Bath' });
    await deleteMemory(otherPhone.context, id);
    runBeforeRequest(phone, 'POST /invites', () => syncDevice(otherPhone));
    await createFirstInvite();

    await undeleteMemory(otherPhone.context, id);

    await expectChoiceApplied();
  });
});
