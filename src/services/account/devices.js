import { sendApiRequest } from '../common/api.js';

/** Returns `{ id, name, lastSeenAt, isCurrent }` for each signed-in device, this one first. */
export async function listDevices(context) {
  return (await sendApiRequest(context, { path: '/account/devices' })).devices;
}

export function signOutDevice(context, { id }) {
  return sendApiRequest(context, { method: 'DELETE', path: `/account/devices/${id}` });
}
