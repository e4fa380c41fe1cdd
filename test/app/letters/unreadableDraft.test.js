import { screen } from '@testing-library/react-native';
import { letterDraftTable } from '../../../src/database/letters.js';
import { saveLetterDraft } from '../../../src/services/letters/drafts.js';
import { createDeviceWithChild } from '../../support/device.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton } from '../../support/userActions.js';

const BODY = 'You called the moon a banana.';

async function createDeviceWithDraft() {
  const { device, child } = await createDeviceWithChild();
  const draft = { childId: child.id, title: '', body: BODY, unlockDate: null };
  await saveLetterDraft(device.context, draft);
  return device;
}

function corruptCiphertext({ context }) {
  return context.database.runTransaction((transaction) =>
    transaction.runStatement("UPDATE letter_drafts SET ciphertext = 'AAAA' || ciphertext", []),
  );
}

function failKeyReads({ adapters: { secureStore } }) {
  const { getValue } = secureStore;
  return jest.spyOn(secureStore, 'getValue').mockImplementation(async (key) => {
    if (key.startsWith('letterKey.')) throw new Error('Could not decrypt the value');
    return getValue(key);
  });
}

async function openForm(device) {
  await renderApp(device, { initialUrl: '/letter' });
  await pressButton('Keep writing');
  await screen.findByText('Your unfinished letter cannot be opened');
}

test.each([
  ['ciphertext is corrupt', corruptCiphertext],
  ['key cannot be read', failKeyReads],
])('discarding a draft whose %s opens an empty form', async (_fault, injectFault) => {
  const device = await createDeviceWithDraft();
  await injectFault(device);
  await openForm(device);

  await pressButton('Start a new letter');
  await pressButton('Discard draft');

  expect(await screen.findByLabelText('Your letter')).toHaveDisplayValue('');
  expect(await letterDraftTable.selectRows(device.context.database)).toEqual([]);
});

test('a retry opens the draft once its key can be read', async () => {
  const device = await createDeviceWithDraft();
  const getValueSpy = failKeyReads(device);
  await openForm(device);

  getValueSpy.mockRestore();
  await pressButton('Retry');

  expect(await screen.findByDisplayValue(BODY)).toBeOnTheScreen();
});
