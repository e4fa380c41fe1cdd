import { sendApiRequest } from '../common/api.js';

// The choice is kept only on the server, because an unsubscribe link changes it there.

export async function fetchDigestFrequency(context, childId) {
  const { frequency } = await sendApiRequest(context, { path: `/children/${childId}/digest` });
  return frequency;
}

export async function saveDigestFrequency(context, { childId, frequency }) {
  const request = { method: 'PUT', path: `/children/${childId}/digest`, body: { frequency } };
  await sendApiRequest(context, request);
}
