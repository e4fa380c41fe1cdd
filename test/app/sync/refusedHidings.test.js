import { deleteMemory } from '../../../src/services/memories.js';
import { discardRefusedHidings } from '../../../src/services/sync/hidings.js';
import { readExportedText } from '../../support/features/backup.js';
import { startOwnersScenario } from '../../support/features/owners.js';
import { addMemory } from '../../support/fixtures.js';
import { joinFamily, syncDevice, syncDevices } from '../../support/sync.js';
import {
  changeRole,
  editMemory,
  expectNoFurtherChange,
  findMemory,
  listTitles,
  removeMember,
} from '../../support/syncScenario.js';

let phone;
let secondOwner;
let contributor;
let child;
let memory;

beforeEach(async () => {
  let server;
  ({ server, phone, secondOwner, child } = await startOwnersScenario());
  contributor = await joinFamily({ server, owner: phone, child, role: 'contributor' });
  memory = await addMemory(contributor, child, { title: 'Lake' });
  await syncDevices(contributor, secondOwner);
  await editMemory(secondOwner, memory, { isPrivate: true });
});

describe("an owner's hiding of another author's memory", () => {
  test.each([
    ["the owner's demotion", () => changeRole(phone, secondOwner, 'contributor')],
    ["the owner's removal", () => removeMember(phone, secondOwner)],
    ["the author's promotion", () => changeRole(phone, contributor, 'owner')],
  ])('is refused after %s', async (description, changeMembership) => {
    await changeMembership();

    await syncDevice(secondOwner);

    expect((await findMemory(secondOwner, memory)).hidingState).toBe('refused');
    await expectNoFurtherChange(secondOwner);
  });

  test('is sent again when the author is no longer an owner', async () => {
    await changeRole(phone, contributor, 'owner');
    await syncDevice(secondOwner);
    await changeRole(phone, contributor, 'contributor');

    await syncDevices(secondOwner, phone);

    expect(await listTitles(phone)).toEqual([]);
  });

  test('leaves a demoted owner no copy when the author deletes the memory', async () => {
    await changeRole(phone, secondOwner, 'contributor');
    await syncDevice(secondOwner);
    await deleteMemory(contributor.context, memory.id);

    await syncDevices(contributor, secondOwner);

    expect(await listTitles(secondOwner)).toEqual([]);
  });

  test('leaves a removed owner no copy once its refusal is discarded', async () => {
    await removeMember(phone, secondOwner);
    await syncDevice(secondOwner);

    await discardRefusedHidings(secondOwner.context, child.id);

    expect(await listTitles(secondOwner)).toEqual([]);
  });

  test("does not bring the memory into a removed owner's export", async () => {
    await addMemory(secondOwner, child);
    await removeMember(phone, secondOwner);

    await syncDevice(secondOwner);

    expect(await readExportedText(secondOwner)).not.toContain('Lake');
  });
});
