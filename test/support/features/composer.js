import { screen, waitFor } from '@testing-library/react-native';
import { getTimelinePage } from '../../../src/services/timeline.js';
import { createDevice } from '../device.js';
import { addChild } from '../fixtures.js';
import { renderApp } from '../renderApp.js';
import { pressButton, selectOption } from '../userActions.js';

/** Starts the app, and opens the Composer from the Timeline with the kind named `kindLabel`. */
export async function openComposer(device, kindLabel = 'Photo') {
  await renderApp(device);
  await pressButton('Add memory');
  await selectOption(kindLabel);
}

export async function openComposerOnNewDevice(kindLabel, deviceOptions) {
  const device = await createDevice(deviceOptions);
  const child = await addChild(device);
  await openComposer(device, kindLabel);
  return { device, child };
}

export function pickFromLibrary(device, assets) {
  device.adapters.mediaPicker.queueAssets(assets);
  return pressButton('Choose from library');
}

/** Opens the picker with `buttonName`, and returns the function that lets it return `assets`. */
export async function startSlowPick({ adapters: { mediaPicker } }, buttonName, assets) {
  const finishPick = mediaPicker.holdAssets(assets);
  await pressButton(buttonName);
  await waitFor(() => expect(mediaPicker.isPicking()).toBe(true));
  return finishPick;
}

export async function recordVideo(device) {
  await pressButton('Record video');
  await pressButton('Start recording');
  await screen.findByRole('button', { name: 'Stop recording' });
  device.camera.advanceRecording(3);
  await pressButton('Stop recording');
}

export async function submitComposer() {
  await pressButton('Save');
  await screen.findByText(/^Saved under|^Changes saved/);
}

/** Returns the first page of the child's Timeline. */
export async function listSavedMemories(device, child) {
  return (await getTimelinePage(device.context, { childId: child.id })).memories;
}
