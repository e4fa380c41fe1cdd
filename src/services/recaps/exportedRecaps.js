import { isRecapAutomatic } from '@minnebo/domain/recap.js';
import { buildMarker, loadContent } from './content.js';
import { isRecapWriter, listRecapHeaders } from './periods.js';

/** HTML holds the automatic recaps as the app shows them. After a JSON restore they are derived again. */
export async function listExportedRecaps(context, { children: [child], recaps }, format) {
  if (format === 'json') {
    return recaps.map((recap) => (isRecapAutomatic(recap) ? buildMarker(recap) : recap));
  }
  const exportedRecaps = recaps.filter((recap) => !isRecapAutomatic(recap));
  const headers = isRecapWriter(child) ? await listRecapHeaders(context, child, {}) : [];
  for (const header of headers.filter(isRecapAutomatic)) {
    exportedRecaps.push((await loadContent(context, child, header)).recap);
  }
  return exportedRecaps;
}
