import { screen, waitFor } from '@testing-library/react-native';
import { deleteMemory } from '../../src/services/memories.js';
import { addLetter } from '../support/features/letters.js';
import { createDeviceWithRecap } from '../support/features/recaps.js';
import { addYearbook } from '../support/features/yearbooks.js';
import { addMemory, createAudioAsset, createPhotoAsset } from '../support/fixtures.js';
import { renderApp } from '../support/renderApp.js';
import { listRoutePaths } from '../support/routes.js';

/** Opens the route on a journal with one record of every type, and waits until it has loaded. */
async function openRoute(routePath) {
  const { device, child, recap } = await createDeviceWithRecap();
  const assets = [createPhotoAsset(device), createAudioAsset(device)];
  const memory = await addMemory(device, child, { kind: 'occasion', date: '2025-06-17', assets });
  await deleteMemory(device.context, (await addMemory(device, child)).id);
  const idsByEntity = {
    memory: memory.id,
    recap: recap.id,
    letter: (await addLetter(device, child)).id,
    yearbook: await addYearbook(device, child, { year: 2025 }),
  };
  const id = idsByEntity[routePath.split('/')[1]];
  const query = new URLSearchParams({
    childId: child.id,
    memoryId: memory.id,
    month: 6,
    ...(id && { id }),
  });
  const initialUrl = routePath.endsWith('[id]')
    ? routePath.replace('[id]', id)
    : `${routePath}?${query}`;

  await renderApp(device, { initialUrl });
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
}

/** Returns the role and name of every pressable and text input. */
function listControls() {
  return screen.root
    .findAll(({ type, props }) => type === 'TextInput' || (type === 'View' && props.onClick))
    .map(({ type, props }) => ({
      role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
      name: props['aria-label'] ?? props.accessibilityLabel,
    }));
}

test.each(listRoutePaths())('every control of %s has a role and a name', async (routePath) => {
  await openRoute(routePath);

  const controls = listControls();

  expect(controls).not.toHaveLength(0);
  expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
});
