import { screen, waitFor } from '@testing-library/react-native';
import { createDeviceWithChild } from '../support/device.js';
import { addMemory } from '../support/fixtures.js';
import { renderApp } from '../support/renderApp.js';
import { pressButton } from '../support/userActions.js';

test('exports a PDF with a cover and 12 chapters, and opens the share sheet', async () => {
  const { device, child } = await createDeviceWithChild({ plan: 'premium' });
  const { printer, sharing } = device.adapters;
  await addMemory(device, child, { kind: 'photo', date: '2025-05-01', title: 'At the lake' });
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
  expect(html.match(/data-page="cover".*?<\/section>/s)[0]).toContain('Mira’s first year');
  expect(html.match(/(?<=>CHAPTER )\d+/g).join()).toBe('1,2,3,4,5,6,7,8,9,10,11,12');
  expect(html).toContain('At the lake');
});
