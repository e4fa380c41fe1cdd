import { createFakeNotifications } from '../../test/fakes/notifications.js';
import AnchoredList from './AnchoredList.js';
import { appLock } from './appLock.js';
import { archiver } from './archiver.js';
import { backgroundTask } from './backgroundTask.js';
import DatePicker from './DatePicker.js';
import { createDocumentPicker } from './documentPicker.js';
import { files, startFileWorker } from './files.js';
import { inspectVideo } from './inspectVideo.js';
import { mediaPicker } from './mediaPicker.js';
import { printer } from './printer.js';
import { secureStore } from './secureStore.js';
import { sharing } from './sharing.js';
import { useRecorder } from './useRecorder.js';
import VideoCamera from './VideoCamera.js';

export { readUrlOptions } from './urlOptions.js';

/** Returns stand-ins for the device adapters that do not work in a browser. */
export async function createBrowserAdapters(deviceAdapters) {
  await startFileWorker();
  return {
    appLock,
    archiver,
    audio: { ...deviceAdapters.audio, useRecorder },
    backgroundTask,
    deviceInfo: { modelName: 'Browser preview' },
    documentPicker: createDocumentPicker(deviceAdapters.documentPicker),
    files,
    mediaPicker,
    mediaProcessor: { ...deviceAdapters.mediaProcessor, inspectVideo },
    notifications: createFakeNotifications(deviceAdapters.clock),
    printer,
    secureStore,
    sharing,
    AnchoredList,
    DatePicker,
    VideoCamera,
  };
}
