import { getToken } from '../common/session.js';
import { fetchOriginalUrl, hasLocalOriginal } from '../sync/files/originals.js';
import { openOriginal } from './eviction.js';

/** A video or recording plays while it loads, and a photo is shown when it is complete. */
export function canStream(item) {
  return item.type !== 'photo';
}

/** Returns `{ uri, headers, isStream }`, from which a stored or drafted item is shown at full size. */
export async function openOriginalSource(context, item, signal) {
  if (canStream(item) && !(await hasLocalOriginal(context, item))) {
    const uri = await fetchOriginalUrl(context, item, signal);
    // With the session's token, the URL also works after its expiry.
    const headers = { Authorization: `Bearer ${await getToken(context)}` };
    return { uri, headers, isStream: true };
  }
  return { uri: context.files.getDocumentUri(await openOriginal(context, item, signal)) };
}
