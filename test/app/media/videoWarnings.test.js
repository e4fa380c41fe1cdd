import { screen, waitFor } from '@testing-library/react-native';
import { readTruncatedVideo } from '../../fakes/media/sampleVideos.js';
import { createDeviceWithChild } from '../../support/device.js';
import { addUncleanedDraft, addUncleanedVideo } from '../../support/features/storedVideos.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton } from '../../support/userActions.js';

async function renderAppWithUnsupportedVideo(title) {
  const { device, child } = await createDeviceWithChild();
  await addUncleanedVideo(device, child, { bytes: readTruncatedVideo(), title });
  await renderApp(device);
}

test.each([
  ['First swim', /^A video in “First swim” from .*2026 may still reveal where it was filmed/],
  ['', /^A video from .*2026 may still reveal where it was filmed/],
])('the Timeline names a video that cannot be cleaned, titled %j', async (title, expectedText) => {
  await renderAppWithUnsupportedVideo(title);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the banner opens the memory, which explains the warning', async () => {
  await renderAppWithUnsupportedVideo('First swim');

  await pressButton('Show memory');

  expect(await screen.findByText(/could not check a video here/)).toBeOnTheScreen();
});

test('the banner is removed once the memory has been shown', async () => {
  await renderAppWithUnsupportedVideo('First swim');

  await pressButton('Show memory');

  await waitFor(() =>
    expect(
      screen.queryByText('Show memory', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );
});

test('the Composer warns about the video of a draft', async () => {
  const { device, child } = await createDeviceWithChild();
  await addUncleanedDraft(device, child, readTruncatedVideo());

  await renderApp(device, { initialUrl: `/memory/form?childId=${child.id}` });

  expect(await screen.findByText(/could not check a video here/)).toBeOnTheScreen();
});
