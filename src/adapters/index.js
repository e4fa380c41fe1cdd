import AnchoredList from './AnchoredList.js';
import { appLock } from './appLock.js';
import { archiver } from './archiver.js';
import { backgroundTask } from './backgroundTask.js';
import { billing } from './billing.js';
import { clock } from './clock.js';
import { crypto } from './crypto.js';
import DatePicker from './DatePicker.js';
import { deviceInfo } from './deviceInfo.js';
import { documentPicker } from './documentPicker.js';
import { files } from './files.js';
import { fonts } from './fonts.js';
import { locale } from './locale.js';
import { logger } from './logger.js';
import { mediaPicker } from './media/mediaPicker.js';
import { mediaProcessor } from './media/mediaProcessor.js';
import { usePlayer } from './media/usePlayer.js';
import { useRecorder } from './media/useRecorder.js';
import VideoCamera from './media/VideoCamera.js';
import VideoPlayer from './media/VideoPlayer.js';
import { createNetwork } from './network.js';
import { notifications } from './notifications.js';
import { permissions } from './permissions.js';
import { printer } from './printer.js';
import { secureStore } from './secureStore.js';
import { sharing } from './sharing.js';
import { sqlite } from './sqlite.js';
import { createSupport } from './support.js';
import { textModel } from './textModel.js';

/** Returns the device implementation of every adapter. Call it once. */
export function createDeviceAdapters() {
  return {
    appLock,
    archiver,
    audio: { usePlayer, useRecorder },
    backgroundTask,
    billing,
    clock,
    crypto,
    deviceInfo,
    documentPicker,
    files,
    fonts,
    locale,
    logger,
    mediaPicker,
    mediaProcessor,
    network: createNetwork(process.env.EXPO_PUBLIC_API_URL),
    notifications,
    permissions,
    printer,
    secureStore,
    sharing,
    sqlite,
    support: createSupport(process.env.EXPO_PUBLIC_SUPPORT_EMAIL),
    textModel,
    AnchoredList,
    DatePicker,
    VideoCamera,
    VideoPlayer,
  };
}
