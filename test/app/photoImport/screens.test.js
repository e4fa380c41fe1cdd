import { screen, waitFor } from '@testing-library/react-native';
import { createDeferred } from '../../fakes/deferred.js';
import { startApiServer } from '../../support/apiServer.js';
import { createDeviceWithChild } from '../../support/device.js';
import { listSavedMemories } from '../../support/features/composer.js';
import {
  choosePhotos,
  createDatedAssets,
  finishImport,
} from '../../support/features/photoImport.js';
import {
  addChild,
  addMemory,
  createPhotoAsset,
  createUnreadableAsset,
} from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { createSyncedDevice, joinFamily, syncDevices } from '../../support/sync.js';
import { chooseDate, pressButton, pressControl, typeText } from '../../support/userActions.js';

const FALLBACK_TITLE = 'Moment on September 3, 2025';
const TITLE_LABEL = 'Title for September 3, 2025';

describe('on the free plan', () => {
  let device;
  let child;

  beforeEach(async () => {
    ({ device, child } = await createDeviceWithChild({ plan: 'free' }));
  });

  test("the Timeline's header opens the import", async () => {
    await addMemory(device, child);
    await renderApp(device);

    await pressButton('Import photos');

    expect(
      await screen.findByRole('button', { name: 'Choose photos and videos' }),
    ).toBeOnTheScreen();
  });

  test('each photo becomes a memory with the fallback title', async () => {
    await choosePhotos(device, createDatedAssets(device, 2));

    await finishImport();
    await pressButton('Go to the Timeline');

    expect(await screen.findAllByText(FALLBACK_TITLE)).toHaveLength(2);
  });

  test.each([
    [' First  swim ', { title: 'First swim', titleSuggested: false }],
    ['', { title: FALLBACK_TITLE, titleSuggested: true }],
  ])('the typed title "%s" is saved as %j', async (typedTitle, expectedFields) => {
    await choosePhotos(device, createDatedAssets(device, 1));

    await typeText(TITLE_LABEL, typedTitle);
    await finishImport();

    expect(await listSavedMemories(device, child)).toMatchObject([expectedFields]);
  });

  test('an overlong title blocks the import and names its day', async () => {
    await choosePhotos(device, createDatedAssets(device, 1));

    await typeText(TITLE_LABEL, 'a'.repeat(81));
    await pressButton('Import 1 photo');

    expect(
      await screen.findByText(/^A title under September 3, 2025 is longer than 80/),
    ).toBeOnTheScreen();
  });

  test('an undated photo is imported under the date that the user chooses', async () => {
    await choosePhotos(device, [createPhotoAsset(device, { fileName: '2001-01-01.jpg' })]);

    await pressButton('Choose a date, Dated Jan 1, 2001, before Mira was born');
    await chooseDate('Date', '2025-12-24');
    await pressButton('Done');
    await finishImport();

    expect(await listSavedMemories(device, child)).toMatchObject([{ date: '2025-12-24' }]);
  });

  test('the result accounts for every photo', async () => {
    const assets = createDatedAssets(device, 4);
    await addMemory(device, child, { kind: 'photo', assets: [assets[0]] });
    const unreadableAsset = { ...createUnreadableAsset(device), fileName: '2025-04-01.jpg' };
    await choosePhotos(device, [...assets, unreadableAsset, createPhotoAsset(device)]);

    await pressControl('checkbox', /WA1\.jpg$/);
    await finishImport();

    expect(screen.getAllByText(/^\d/).map((text) => text.props.children)).toEqual([
      '2 photos imported',
      '1 duplicate skipped',
      '1 photo you left out',
      '1 photo without a date skipped',
      '1 photo could not be read',
      '2025-04-01.jpg',
    ]);
  });

  test('a pick of only duplicates needs no review', async () => {
    const assets = createDatedAssets(device, 1);
    await addMemory(device, child, { kind: 'photo', assets });

    await choosePhotos(device, assets);

    expect(await screen.findByText('Nothing new was imported')).toBeOnTheScreen();
  });

  test('an import that a full disk stopped can continue', async () => {
    await choosePhotos(device, createDatedAssets(device, 5));
    // The reserve of 20 MiB, and room for the first photos only.
    device.disk.setAvailableBytes(20 * 1024 ** 2 + 1500);
    await pressButton('Import 5 photos');
    await screen.findByText(/^There is not enough space on this phone/);
    await screen.findByText('3 photos not imported yet');
    device.disk.setAvailableBytes(1024 ** 3);

    await pressButton('Continue with the rest');
    await finishImport();

    expect(await listSavedMemories(device, child)).toHaveLength(5);
  });

  test('Cancel stops the import and reports the remaining photos', async () => {
    const { mediaProcessor } = device.adapters;
    const { encodeJpeg } = mediaProcessor;
    const encodingStart = createDeferred();
    mediaProcessor.encodeJpeg = (uri, options) =>
      encodingStart.promise.then(() => encodeJpeg(uri, options));
    await choosePhotos(device, createDatedAssets(device, 3));
    await pressButton('Import 3 photos');

    await pressButton('Cancel');
    encodingStart.resolve();

    expect(await screen.findByText('3 photos not imported yet')).toBeOnTheScreen();
  });

  test('grouping opens the Premium sheet', async () => {
    await choosePhotos(device, createDatedAssets(device, 2));

    await pressControl('switch', 'Group by day');

    expect(await screen.findByText(/^Occasions gather photos/)).toBeOnTheScreen();
  });

  test("discarding the review deletes the picker's copies", async () => {
    const assets = createDatedAssets(device, 1);
    await choosePhotos(device, assets);
    await screen.findByText('Look them over');

    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(async () =>
      expect(await device.adapters.files.getFileSize(assets[0].uri)).toBeNull(),
    );
  });

  test('the review renders only the photos near the viewport', async () => {
    await choosePhotos(device, createDatedAssets(device, 60));

    await screen.findByText('Import 60 photos');

    expect((await screen.findAllByRole('checkbox')).length).toBeLessThan(30);
  });
});

describe('for a shared child', () => {
  let owner;
  let viewer;
  let child;

  beforeEach(async () => {
    const server = await startApiServer();
    owner = await createSyncedDevice(server, 'owner@example.test');
    child = await addChild(owner);
    viewer = await joinFamily({ server, owner, child, role: 'viewer' });
  });

  test('imported photos reach the family by default', async () => {
    await choosePhotos(owner, createDatedAssets(owner, 2));

    await finishImport();
    await syncDevices(owner, viewer);

    expect(await listSavedMemories(viewer, child)).toHaveLength(2);
  });

  test('the private switch keeps them from the family', async () => {
    await choosePhotos(owner, createDatedAssets(owner, 2));

    await pressControl('switch', 'Private');
    await finishImport();
    await syncDevices(owner, viewer);

    expect(await listSavedMemories(viewer, child)).toEqual([]);
  });
});
