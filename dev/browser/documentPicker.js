import { downloadFile } from './sharing.js';

/** The browser's download directory stands in for the picked one. */
export function createDocumentPicker(devicePicker) {
  return { ...devicePicker, canSaveToDirectory: true, saveToDirectory: downloadFile };
}
