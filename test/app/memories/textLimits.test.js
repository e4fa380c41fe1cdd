import { shortenText } from '../../../src/utils/shortenText.js';
import { createDeviceWithChild } from '../../support/device.js';
import { addMemory } from '../../support/fixtures.js';

test('saves a title of 80 emoji', async () => {
  const { device, child } = await createDeviceWithChild();
  const title = '😀'.repeat(80);

  expect(await addMemory(device, child, { title })).toMatchObject({ title });
});

test('reports a title of 81 emoji as 81 characters long', async () => {
  const { device, child } = await createDeviceWithChild();

  await expect(addMemory(device, child, { title: '😀'.repeat(81) })).rejects.toMatchObject({
    code: 'text_too_long',
    details: { length: 81, maxLength: 80 },
  });
});

test.each([
  ['ab😀😀', 3, 'ab😀…'],
  ['ab👍🏽c', 3, 'ab…'],
  ['ab👍🏽c', 4, 'ab👍🏽…'],
  ['ab👨‍👩‍👧', 4, 'ab…'],
  ['ab👨‍👩‍👧', 5, 'ab…'],
  ['ab❤️', 3, 'ab…'],
  ['🇸🇪🇳🇴', 3, '🇸🇪…'],
  ['ab🏴\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}', 5, 'ab…'],
])('shortening %s to %i code points splits no emoji', (text, maxLength, expectedText) => {
  expect(shortenText(text, maxLength)).toBe(expectedText);
});
