import { screen } from '@testing-library/react-native';
import { EXPECTED } from '../../support/releasedFixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { syncDevice } from '../../support/sync.js';
import { openReleasedDevice, startReleasedServer } from './scenario.js';

const { memberAddition, ownerAddition } = EXPECTED.unsentMemories;

test('the app opens the Timeline on a device of release 1.0.0', async () => {
  const owner = await openReleasedDevice('owner-device');

  await renderApp(owner);

  expect(await screen.findByText(ownerAddition.title)).toBeOnTheScreen();
});

test('the app resumes sync by itself on a device of release 1.0.0', async () => {
  const server = await startReleasedServer();
  await syncDevice(await openReleasedDevice('member-device', server));
  const owner = await openReleasedDevice('owner-device', server);

  await renderApp(owner);

  expect(await screen.findByText(memberAddition.title)).toBeOnTheScreen();
});
