import { screen } from '@testing-library/react-native';
import { createDeviceWithChild } from '../../support/device.js';
import { openComposer, submitComposer } from '../../support/features/composer.js';
import {
  addDailyMemories,
  listLoadedTitles,
  scrollUntil,
} from '../../support/features/timeline.js';
import { chooseDate, typeText } from '../../support/userActions.js';

describe('after saving a memory that is older than the loaded pages', () => {
  beforeEach(async () => {
    const { device, child } = await createDeviceWithChild();
    await addDailyMemories(device, child, 31);
    await openComposer(device, 'Text');
    await typeText('Story', 'The first night at home.');
    await chooseDate('Date', '2025-03-16');
    await submitComposer();
  });

  test('the Timeline starts at that memory', async () => {
    expect(await screen.findByText('The first night at home.')).toBeOnTheScreen();
  });

  test('the newer memories load above it', async () => {
    await screen.findByText('The first night at home.');

    await scrollUntil(() => expect(listLoadedTitles()[0]).toBe('Memory 1'));
  });
});
