import { screen } from '@testing-library/react-native';
import { createDeviceWithChild } from '../../support/device.js';
import { listSavedMemories } from '../../support/features/composer.js';
import {
  choosePhotos,
  createDatedAssets,
  finishImport,
} from '../../support/features/photoImport.js';
import { pressControl, typeText } from '../../support/userActions.js';

const TITLE_LABEL = 'Title for September 3, 2025';

let device;
let child;

beforeEach(async () => {
  ({ device, child } = await createDeviceWithChild());
  await choosePhotos(device, createDatedAssets(device, 2));
});

function togglePhoto(index) {
  return pressControl('checkbox', new RegExp(`WA${index}\\.jpg$`));
}

test('with Premium, a day becomes one occasion by default', async () => {
  await finishImport();

  expect(await listSavedMemories(device, child)).toMatchObject([{ kind: 'occasion' }]);
});

test.each([
  ['switch', 'Group by day'],
  ['button', 'Split: September 3, 2025'],
])('the %s "%s" makes each photo a memory', async (role, name) => {
  await pressControl(role, name);
  await screen.findByText('Group');
  await finishImport();

  expect(await listSavedMemories(device, child)).toHaveLength(2);
});

test('a group does not take the title of an unticked photo', async () => {
  await pressControl('button', 'Split: September 3, 2025');
  await togglePhoto(1);
  await typeText(TITLE_LABEL, 'Blurry');
  await togglePhoto(0);
  await togglePhoto(1);

  await pressControl('button', 'Group: September 3, 2025');
  await finishImport();

  expect(await listSavedMemories(device, child)).toMatchObject([
    { title: 'Moment on September 3, 2025' },
  ]);
});

test('a group keeps its own title when its first photo is unticked', async () => {
  await typeText(TITLE_LABEL, 'At the lake');

  await togglePhoto(0);
  await finishImport();

  expect(await listSavedMemories(device, child)).toMatchObject([{ title: 'At the lake' }]);
});
