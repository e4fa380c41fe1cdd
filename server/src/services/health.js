import { isDiskSpaceLow } from './media/diskReserve.js';
import { assertMediaMounted } from './media/mediaStore.js';

export async function getHealthStatus(context) {
  try {
    await assertMediaMounted(context);
  } catch (error) {
    context.log.error({ err: error }, 'health check failed');
    return 'media_unavailable';
  }
  return (await isDiskSpaceLow(context.config)) ? 'low_disk_space' : 'ok';
}
