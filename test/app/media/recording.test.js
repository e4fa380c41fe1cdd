import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createDeviceWithChild } from '../../support/device.js';
import { addMemory, createAudioAsset } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton } from '../../support/userActions.js';

let device;
let seekBar;

beforeEach(async () => {
  const scenario = await createDeviceWithChild();
  device = scenario.device;
  const assets = [createAudioAsset(device, { durationSec: 80 })];
  const { id } = await addMemory(device, scenario.child, { kind: 'voice', assets });
  await renderApp(device, { initialUrl: `/memory/${id}` });
  await screen.findByRole('button', { name: 'Share recording' });
  seekBar = screen.getByLabelText('Playback position');
});

test('a drag plays the recording from where it ends', async () => {
  await act(async () => fireEvent(seekBar, 'layout', { nativeEvent: { layout: { width: 200 } } }));

  act(() => fireGestureHandler(getByGestureTestId('seek-drag'), [{ x: 10 }, { x: 150 }]));

  await screen.findByRole('button', { name: 'Pause recording' });
  expect(screen.getByText('1:00')).toBeOnTheScreen();
});

test('a screen reader moves the position by 5 seconds', async () => {
  fireEvent(seekBar, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(await screen.findByText('0:05')).toBeOnTheScreen();
});

test('the recording opens in the share sheet', async () => {
  await pressButton('Share recording');

  await waitFor(() =>
    expect(device.adapters.sharing.sharedFiles).toMatchObject([
      { title: 'Minnebo-2026-06-17.m4a' },
    ]),
  );
});
