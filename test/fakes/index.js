import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFakeAppLock } from './appLock.js';
import { createFakeArchiver } from './archiver.js';
import { createFakeBackgroundTask } from './backgroundTask.js';
import { createFakeBilling } from './billing.js';
import { createFakeClock } from './clock.js';
import { createFakeCrypto } from './crypto.js';
import { createFakeDisk } from './disk.js';
import { createFakeDocumentPicker } from './documentPicker.js';
import { createFakeFiles } from './files.js';
import { createFakeFonts } from './fonts.js';
import { createFakeLocale } from './locale.js';
import { createFakeLogger } from './logger.js';
import { createFakeMediaPicker } from './media/mediaPicker.js';
import { createFakeMediaProcessor } from './media/mediaProcessor.js';
import { createFakeNetwork } from './network.js';
import { createFakeNotifications } from './notifications.js';
import { createFakePermissions } from './permissions.js';
import { createFakePrinter } from './printer.js';
import { createFakeSecureStore } from './secureStore.js';
import { createFakeSharing } from './sharing.js';
import { createFakeSqlite } from './sqlite.js';
import { createFakeSupport } from './support.js';
import { createFakeTextModel } from './textModel.js';

/**
 * Returns every adapter that needs no React, on a new temporary directory. `disk` and `dispose` are
 * not adapters: the first controls the storage, and the second deletes it.
 */
export function createFakeAdapters({
  plan = 'free',
  language = 'en',
  region = null,
  now,
  apiUrl = null,
  isOnline = true,
} = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'minnebo-device-'));
  const disk = createFakeDisk(directory);
  const clock = createFakeClock(now);
  const network = createFakeNetwork({ apiUrl, isOnline });
  const files = createFakeFiles(disk, network);
  const mediaPicker = createFakeMediaPicker();
  const sqlite = createFakeSqlite(directory);

  return {
    appLock: createFakeAppLock(mediaPicker),
    archiver: createFakeArchiver(disk),
    backgroundTask: createFakeBackgroundTask(),
    billing: createFakeBilling({ plan, clock }),
    clock,
    crypto: createFakeCrypto(),
    deviceInfo: { modelName: 'iPhone 15' },
    documentPicker: createFakeDocumentPicker(files),
    files,
    fonts: createFakeFonts(),
    locale: createFakeLocale({ language, region }),
    logger: createFakeLogger(),
    mediaPicker,
    mediaProcessor: createFakeMediaProcessor(disk),
    network,
    notifications: createFakeNotifications(clock),
    permissions: createFakePermissions(),
    printer: createFakePrinter(disk),
    secureStore: createFakeSecureStore(),
    sharing: createFakeSharing(),
    sqlite,
    support: createFakeSupport(),
    textModel: createFakeTextModel(),

    disk,
    dispose() {
      sqlite.terminateConnections();
      rmSync(directory, { recursive: true, force: true });
    },
  };
}
