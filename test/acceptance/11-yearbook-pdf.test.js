import { screen, waitFor } from '@testing-library/react-native';
import { createDevice } from '../support/device.js';
import { addChild, addMemory } from '../support/fixtures.js';
import { renderApp } from '../support/renderApp.js';
import { pressButton } from '../support/userActions.js';

test('exports a PDF with a cover and 12 chapters, and opens the share sheet', async () => {
  const device = await createDevice({ plan: 'premium' });
  const { printer, sharing } = device.adapters;
  await addMemory(device, await addChild(device), { kind: 'photo', date: '2025-05-01' });
  await renderApp(device, { initialUrl: '/collections' });

  await pressButton(/^Yearbooks/);
  await pressButton('Create yearbook');
  await screen.findByRole('radio', { name: 'Mira’s first year', checked: true });
  await pressButton('Create yearbook');
  await pressButton('Export PDF');

  await waitFor(() =>
    expect(sharing.sharedFiles).toMatchObject([{ contentType: 'application/pdf' }]),
  );
  const [{ html }] = printer.printJobs;
  expect(html.match(/<h1.*<\/h1>/s)[0]).toContain('Mira’s first year');
  expect(html.match(/<h2>/g)).toHaveLength(12);
});
