import { createDeviceWithChild } from '../../support/device.js';
import { addYearbook } from '../../support/features/yearbooks.js';

/** Returns a Premium `device` with a `child`, and the `id` of her yearbook for 2026. */
export async function createYearbookScenario(deviceOptions) {
  const { device, child } = await createDeviceWithChild(deviceOptions);
  return { device, child, id: await addYearbook(device, child) };
}
