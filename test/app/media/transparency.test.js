import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import jpeg from 'jpeg-js';
import { importAsset } from '../../../src/services/media/importing.js';
import { buildPng } from '../../fakes/media/rasterImages.js';
import { createDevice } from '../../support/device.js';
import { createPhotoAsset } from '../../support/fixtures.js';
import { listCachedNames } from '../../support/storage.js';

const DARK_BLUE = [10, 30, 90, 255];
const TRANSPARENT = [0, 0, 0, 0];

let device;

beforeEach(async () => {
  device = await createDevice();
});

/** The upper half of the image is dark blue. An odd width needs row padding in a BMP. */
function importPng(bottomRgba, width = 33) {
  const bytes = buildPng({ width, height: 32, topRgba: DARK_BLUE, bottomRgba });
  return importAsset(device.context, createPhotoAsset(device, { bytes }));
}

function readCornerColors(path) {
  const bytes = readFileSync(fileURLToPath(device.adapters.files.getDocumentUri(path)));
  const { data } = jpeg.decode(bytes, { formatAsRGBA: false });
  return { top: [...data.subarray(0, 3)], bottom: [...data.subarray(-3)] };
}

/** Allows for JPEG's rounding, up to 5 in each channel. */
function matchColor(rgb) {
  return rgb.map((value) => expect.closeTo(value, -1));
}

test.each(['localPath', 'thumbnailPath'])('%s has a transparent drawing on white', async (key) => {
  const item = await importPng(TRANSPARENT);

  expect(readCornerColors(item[key])).toEqual({
    top: matchColor([10, 30, 90]),
    bottom: matchColor([255, 255, 255]),
  });
});

test('blends a translucent colour with white', async () => {
  const item = await importPng([200, 0, 0, 128]);

  expect(readCornerColors(item.localPath).bottom).toEqual(matchColor([227, 127, 127]));
});

test.each([
  ['an opaque', 3000, DARK_BLUE],
  ['a transparent', 2048, TRANSPARENT],
])('stores %s PNG that is 3000 pixels wide at %i', async (description, expectedWidth, rgba) => {
  expect(await importPng(rgba, 3000)).toMatchObject({ width: expectedWidth });
});

test('leaves only the picked file in the cache', async () => {
  await importPng(TRANSPARENT);

  expect(await listCachedNames(device, '')).toEqual(['native']);
  expect(await listCachedNames(device, 'native')).toHaveLength(1);
});
