import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { openDatabase } from '../../src/database/common/connection.js';
import { runInTransaction } from '../../src/services/common/journal.js';
import { getSetting, updateSettings } from '../../src/services/settings.js';
import { createDevice } from '../support/device.js';
import { renderApp } from '../support/renderApp.js';

describe('a database from a newer version', () => {
  async function createDeviceWithNewerSchema() {
    const device = await createDevice();
    const { database } = device.context;
    await database.runTransaction((transaction) =>
      transaction.runStatement('PRAGMA user_version = 999'),
    );
    device.adapters.sqlite.terminateConnections();
    return device;
  }

  test('is not changed', async () => {
    const { sqlite } = (await createDeviceWithNewerSchema()).adapters;
    const expectedBytes = readFileSync(sqlite.getDatabasePath('minnebo.db'));

    await expect(openDatabase(sqlite)).rejects.toMatchObject({ code: 'database_too_new' });

    expect(readFileSync(sqlite.getDatabasePath('minnebo.db')).equals(expectedBytes)).toBe(true);
  });

  test('is explained at startup', async () => {
    const device = await createDeviceWithNewerSchema();

    await renderApp({ ...device, adapters: { ...device.adapters } });

    expect(screen.getByText(/saved by a newer version of Minnebo/)).toBeOnTheScreen();
  });
});

describe('a failed transaction', () => {
  function runFailingTransaction(context) {
    return runInTransaction(context, async (transactionContext) => {
      await updateSettings(transactionContext, { language: 'sv' });
      throw new Error('injected failure');
    }).catch(() => {});
  }

  test('is invisible to a query that starts while it runs', async () => {
    const { context } = await createDevice();

    const [, language] = await Promise.all([
      runFailingTransaction(context),
      getSetting(context, 'language'),
    ]);

    expect(language).toBeNull();
  });

  test('notifies no change listener', async () => {
    const { context } = await createDevice();
    const listener = jest.fn();
    context.database.addChangeListener(listener);

    await runFailingTransaction(context);

    expect(listener).not.toHaveBeenCalled();
  });
});

test('a commit reports the changed rows by table', async () => {
  const { context } = await createDevice();
  const listener = jest.fn();
  context.database.addChangeListener(listener);

  await updateSettings(context, { language: 'sv' });

  expect(listener.mock.calls).toEqual([[new Map([['settings', new Set(['language'])]])]]);
});
