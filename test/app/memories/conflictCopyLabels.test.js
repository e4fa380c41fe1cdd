import { screen } from '@testing-library/react-native';
import { createDeviceWithChild } from '../../support/device.js';
import { HTML_OPTIONS, readExportedText } from '../../support/features/backup.js';
import { addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { saveRow } from '../../support/syncScenario.js';

test.each([
  [null, 'Your other version', /^This memory was changed somewhere else/],
  ['edit', 'Your other version', /^This memory was changed somewhere else/],
  ['removal', 'Kept for you', /^This memory was deleted or hidden/],
  ['refusal', 'Could not be shared', /you could no longer add or change/],
  ['restore', 'One of two versions', /^Your backup and this phone had different/],
])('labels a conflict copy with copyReason %s', async (copyReason, expectedLabel, expectedText) => {
  const { device, child } = await createDeviceWithChild();
  const memory = await addMemory(device, child, { isPrivate: true });
  await saveRow(device, 'memory', { ...memory, isConflictCopy: true, copyReason });

  await renderApp(device, { initialUrl: `/memory/${memory.id}` });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('the HTML export labels a conflict copy by its copyReason', async () => {
  const { device, child } = await createDeviceWithChild();
  const memory = await addMemory(device, child, { isPrivate: true });
  await saveRow(device, 'memory', { ...memory, isConflictCopy: true, copyReason: 'restore' });

  const text = await readExportedText(device, { ...HTML_OPTIONS, includesPrivate: true });

  expect(text).toContain('One of two versions');
});
