import { getRecoveryCode } from '../../../src/services/letters/keys.js';
import { lockLetter } from '../../../src/services/letters/letters.js';
import { createDeviceWithChild } from '../device.js';

/** Noon on the default unlock date, the day after the device's. */
export const UNLOCK_TIME = '2026-06-18T12:00:00';

export function addLetter(device, child, fields) {
  return lockLetter(device.context, {
    childId: child.id,
    title: 'For your birthday',
    body: 'You fell asleep in the blueberries.',
    unlockDate: '2026-06-18',
    ...fields,
  });
}

/** Returns `{ device, child, letter, code }` for a Premium phone with one locked letter. */
export async function createDeviceWithLetter(fields, deviceOptions) {
  const { device, child } = await createDeviceWithChild(deviceOptions);
  const letter = await addLetter(device, child, fields);
  return { device, child, letter, code: await getRecoveryCode(device.context) };
}

/** A phone transfer moves the database, but not the secure store. */
export function clearSecureStore(device) {
  device.adapters.secureStore.values.clear();
}
