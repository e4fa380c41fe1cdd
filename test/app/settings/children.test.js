import { screen } from '@testing-library/react-native';
import { listChildren } from '../../../src/services/children/children.js';
import { deleteMemory } from '../../../src/services/memories.js';
import { createDevice, createDeviceWithChild } from '../../support/device.js';
import { addChild, addMemory, createPhotoAsset } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { chooseDate, pressButton, typeText } from '../../support/userActions.js';

async function openChildForm() {
  const { device, child } = await createDeviceWithChild({ plan: 'free' });
  await renderApp(device, { initialUrl: '/settings' });
  await pressButton(/^Mira, Born/);
  return { device, child };
}

test('asks for a name in onboarding', async () => {
  await renderApp(await createDevice());

  await typeText('Child’s name', '   ');
  await pressButton('Start the journal');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

test('previews the typed name and birth date in onboarding', async () => {
  await renderApp(await createDevice());

  await typeText('Child’s name', 'Mira');
  await chooseDate('Birth date', '2025-03-14');

  expect(screen.getByText('Mira')).toBeOnTheScreen();
  expect(screen.getByText('15 months')).toBeOnTheScreen();
  expect(screen.getByText('Turns 18 in 2043')).toBeOnTheScreen();
});

test('adds and selects a second child with Premium', async () => {
  const { device } = await createDeviceWithChild();
  await renderApp(device);
  await pressButton('Mira, switch child');
  await pressButton('Add child');

  await typeText('Child’s name', 'Elias');
  await chooseDate('Birth date', '2026-05-01');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Elias, switch child' })).toBeOnTheScreen();
});

test('rejects a second child on the free plan in the service', async () => {
  const device = await createDevice({ plan: 'free' });
  await addChild(device);

  await expect(addChild(device, { name: 'Elias' })).rejects.toMatchObject({
    code: 'premium_required',
  });
});

test('renames a child', async () => {
  await openChildForm();

  await typeText('Child’s name', ' Mira  Li ');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Mira Li, Born March 14, 2025' }),
  ).toBeOnTheScreen();
});

test('stores a picked avatar', async () => {
  const { device } = await openChildForm();
  device.adapters.mediaPicker.queueAssets([createPhotoAsset(device)]);

  await pressButton('Add a photo');
  await screen.findByRole('button', { name: 'Change photo' });
  await pressButton('Save');

  await screen.findByRole('heading', { name: 'Settings' });
  expect(await listChildren(device.context)).toMatchObject([{ media: [{ type: 'photo' }] }]);
});

test('rejects a birth date after the earliest memory', async () => {
  const { device, child } = await openChildForm();
  await addMemory(device, child, { date: '2025-04-01' });

  await chooseDate('Birth date', '2025-04-02');
  await pressButton('Save');

  expect(await screen.findByText(/after the earliest memory, April 1, 2025/)).toBeOnTheScreen();
});

test('says that the memory before a birth date is in Recently deleted', async () => {
  const { device, child } = await openChildForm();
  const memory = await addMemory(device, child, { date: '2025-04-01' });
  await deleteMemory(device.context, memory.id);

  await chooseDate('Birth date', '2025-04-02');
  await pressButton('Save');

  expect(await screen.findByText(/April 1, 2025 is in Recently deleted/)).toBeOnTheScreen();
});

describe('an empty birth date field', () => {
  beforeEach(async () => {
    await renderApp(await createDevice());
    await pressButton('Birth date, Choose a date');
  });

  test('stays empty when it is opened and closed', async () => {
    await pressButton(/^Birth date, /);

    expect(screen.getByRole('button', { name: 'Birth date, Choose a date' })).toBeOnTheScreen();
  });

  test('can take the date that its calendar opens on', async () => {
    await pressButton('Use June 17, 2026');

    expect(screen.getByRole('button', { name: 'Birth date, June 17, 2026' })).toBeOnTheScreen();
  });
});

test('opens the Timeline after a child with unsaved changes is deleted', async () => {
  const device = await createDevice({ plan: 'premium' });
  await addChild(device, { name: 'Elias' });
  await addChild(device);
  await renderApp(device, { initialUrl: '/settings' });
  await pressButton(/^Mira, Born/);
  await typeText('Child’s name', 'Mira Li');

  await pressButton(/^Delete Mira/);
  await typeText('Type “Mira” to confirm', 'Mira');
  await pressButton('Delete permanently');

  expect(await screen.findByRole('button', { name: 'Elias, switch child' })).toBeOnTheScreen();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('asks before unsaved changes are discarded', async () => {
  await openChildForm();
  await typeText('Child’s name', 'Mira Li');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('deleting a child', () => {
  async function submitConfirmation(text) {
    await openChildForm();
    await pressButton(/^Delete Mira/);
    await typeText('Type “Mira” to confirm', text);
    await pressButton('Delete permanently');
  }

  test('accepts the name in any case', async () => {
    await submitConfirmation(' mira ');

    expect(await screen.findByText('Welcome to Minnebo')).toBeOnTheScreen();
  });

  test('rejects another name', async () => {
    await submitConfirmation('Elias');

    expect(await screen.findByText('That does not match “Mira”.')).toBeOnTheScreen();
  });

  test('offers an export first', async () => {
    await openChildForm();
    await pressButton(/^Delete Mira/);

    await pressButton(/^Export first/);

    expect(await screen.findByRole('heading', { name: 'Export journal' })).toBeOnTheScreen();
  });
});
