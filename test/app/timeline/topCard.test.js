import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { deleteMemory } from '../../../src/services/memories.js';
import { createDevice } from '../../support/device.js';
import { addChild, addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { joinFamily, syncDevice } from '../../support/sync.js';
import { startOwnerScenario } from '../../support/syncScenario.js';

const ON_THIS_DAY_CARD = { name: /^On This Day, 1 year ago/ };

test('On This Day shows the photo of its memory', async () => {
  const device = await createDevice({ plan: 'premium' });
  await addMemory(device, await addChild(device), { kind: 'photo', date: '2025-06-17' });

  await renderApp(device);

  const card = await screen.findByRole('button', ON_THIS_DAY_CARD);
  expect(card.findAllByType(Image)).toHaveLength(1);
});

test('a sharing warning replaces On This Day', async () => {
  const { server, phone, child } = await startOwnerScenario();
  await addMemory(phone, child, { date: '2025-06-17' });
  const memory = await addMemory(phone, child);
  await joinFamily({ server, owner: phone, child, role: 'viewer' });
  await syncDevice(phone);
  phone.adapters.network.setOnline(false);
  await renderApp(phone);
  await screen.findByRole('button', ON_THIS_DAY_CARD);

  await deleteMemory(phone.context, memory.id);

  await screen.findByText(/^The family can still see 1 thing/);
  expect(screen.queryByRole('button', ON_THIS_DAY_CARD)).toBeNull();
});
