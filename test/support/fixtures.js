import { saveChild } from '../../src/services/children/children.js';
import { endReservations, listMediaPaths } from '../../src/services/media/files.js';
import { importAsset } from '../../src/services/media/importing.js';
import { buildMemory, saveMemory } from '../../src/services/memories.js';
import { createAudioAsset, createPhotoAsset, createVideoAsset } from '../fakes/media/assets.js';

export * from '../fakes/media/assets.js';

const ASSET_FACTORIES_BY_KIND = {
  photo: createPhotoAsset,
  video: createVideoAsset,
  voice: createAudioAsset,
  occasion: createPhotoAsset,
};

/** Saves and selects a child. By default she is Mira, 15 months old on the device's clock. */
export function addChild(device, fields) {
  return saveChild(device.context, { name: 'Mira', birthDate: '2025-03-14', ...fields });
}

/** Saves a memory of `child`, by default a text of today. A kind that needs media gets one asset. */
export async function addMemory(device, child, { kind = 'text', assets, ...fields } = {}) {
  const { context } = device;
  const media = await Promise.all(
    (assets ?? createDefaultAssets(device, kind)).map((asset) => importAsset(context, asset)),
  );
  const defaults = { childId: child.id, kind, title: 'A quiet morning', body: 'We read a book.' };
  const memory = await saveMemory(context, buildMemory(context, { ...defaults, media, ...fields }));
  endReservations(context, listMediaPaths(media));
  return memory;
}

function createDefaultAssets(device, kind) {
  const createAsset = ASSET_FACTORIES_BY_KIND[kind];
  return createAsset ? [createAsset(device)] : [];
}
