import { createDevice } from '../../support/device.js';
import { addChild } from '../../support/fixtures.js';
import { addYearbook } from '../../support/yearbooks.js';

/** Returns a Premium `device` with a `child`, and the `id` of her yearbook for 2026. */
export async function createYearbookScenario(deviceOptions) {
  const device = await createDevice({ plan: 'premium', ...deviceOptions });
  const child = await addChild(device);
  return { device, child, id: await addYearbook(device, child) };
}
