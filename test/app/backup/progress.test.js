import { act, screen, waitFor } from '@testing-library/react-native';
import { enqueueOperation } from '../../../src/services/common/operationQueue.js';
import { createDeferred } from '../../fakes/deferred.js';
import { registerCleanup } from '../../support/cleanup.js';
import { createDeviceWithChild } from '../../support/device.js';
import { exportArchive } from '../../support/features/backup.js';
import { addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton } from '../../support/userActions.js';

let phone;

beforeEach(async () => {
  const { device, child } = await createDeviceWithChild();
  phone = device;
  await addMemory(phone, child, { kind: 'photo' });
});

/** Makes `adapter[functionName](sourceUri, targetUri)` write its file and return after the test. */
function stallAfterWrite(adapter, functionName) {
  const write = createDeferred();
  const testEnd = createDeferred();
  const writeFile = adapter[functionName];
  adapter[functionName] = async (sourceUri, targetUri) => {
    await writeFile(sourceUri, targetUri);
    write.resolve();
    await testEnd.promise;
  };
  registerCleanup(() => {
    testEnd.resolve();
    // Resolves after the stalled operation, which still uses the device's files.
    return enqueueOperation(phone.context, () => {});
  });
  return { waitUntilWritten: () => write.promise };
}

function expectProgress(percentage) {
  return waitFor(() =>
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: percentage }),
  );
}

test('the progress of an export follows the size of the zip file', async () => {
  stallAfterWrite(phone.adapters.archiver, 'createArchive');
  await renderApp(phone, { initialUrl: '/export' });

  await pressButton('Export');

  await expectProgress(100);
});

test('the progress of opening a backup follows the size of its copy', async () => {
  phone.adapters.documentPicker.queueArchive(await exportArchive(phone));
  stallAfterWrite(phone.adapters.files, 'copyFile');
  await renderApp(phone, { initialUrl: '/restore' });

  await pressButton('Choose backup file');

  await expectProgress(28);
});

test('acknowledges Cancel while the archiver cannot stop', async () => {
  const archive = stallAfterWrite(phone.adapters.archiver, 'createArchive');
  await renderApp(phone, { initialUrl: '/export' });
  await pressButton('Export');
  await act(archive.waitUntilWritten);

  await pressButton('Cancel');

  expect(await screen.findByText('Stopping…')).toBeVisible();
});
