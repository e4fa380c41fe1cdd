import UPNG from 'upng-js';
import { createId } from '../common/ids.js';

// JPEG has no alpha channel, Android's encoder fills it with black, and no adapter can draw a
// background. The pixels of a transparent image are therefore blended in JavaScript.

// The signatures of PNG, GIF and WebP.
const ALPHA_SIGNATURES = ['\x89PNG', 'GIF8', 'RIFF'];
const SIGNATURE_BYTES = 4;
// Screenshots are opaque but can have an alpha channel. A small copy tells them apart quickly.
const PROBE_DIMENSION = 256;
// Decoding and blending block the JavaScript thread, and need about 11 bytes per pixel.
const MAX_BLENDED_DIMENSION = 2048;

const OPAQUE = 255;
const WHITE = 255;
const BMP_HEADER_BYTES = 54;

/** Returns the URI of a temporary copy on white, or null if the image at `uri` is opaque. */
export async function flattenImage(context, uri) {
  if (!(await detectTransparency(context, uri))) return null;
  const image = await decodePixels(context, uri, MAX_BLENDED_DIMENSION);
  const outputUri = context.files.getCacheUri(`${createId(context)}.bmp`);
  await context.files.writeBytes(outputUri, 0, encodeBmpOnWhite(image));
  return outputUri;
}

async function detectTransparency(context, uri) {
  const signature = await context.files.readBytes(uri, 0, SIGNATURE_BYTES);
  if (!ALPHA_SIGNATURES.includes(String.fromCharCode(...signature))) return false;
  const { rgba } = await decodePixels(context, uri, PROBE_DIMENSION);
  return rgba.some((value, index) => index % 4 === 3 && value < OPAQUE);
}

/** The native decoder reads the user's file, so UPNG only sees an upright PNG of a bounded size. */
async function decodePixels({ files, mediaProcessor }, uri, maxDimension) {
  const png = await mediaProcessor.encodePng(uri, { maxDimension });
  const bytes = await files.readBytes(png.uri, 0, await files.getFileSize(png.uri));
  await files.deleteFile(png.uri);
  const image = UPNG.decode(bytes);
  return { width: image.width, height: image.height, rgba: new Uint8Array(UPNG.toRGBA8(image)[0]) };
}

/** BMP needs no compression. Its rows are bottom-up, blue first, and padded to 4 bytes. */
function encodeBmpOnWhite({ width, height, rgba }) {
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const bmp = new Uint8Array(BMP_HEADER_BYTES + rowBytes * height);
  writeBmpHeader(bmp, width, height);
  for (let y = 0; y < height; y += 1) {
    const rowOffset = BMP_HEADER_BYTES + (height - 1 - y) * rowBytes;
    for (let x = 0; x < width; x += 1) {
      const sourceOffset = (y * width + x) * 4;
      const targetOffset = rowOffset + x * 3;
      const opacity = rgba[sourceOffset + 3] / OPAQUE;
      const background = WHITE * (1 - opacity);
      bmp[targetOffset] = rgba[sourceOffset + 2] * opacity + background;
      bmp[targetOffset + 1] = rgba[sourceOffset + 1] * opacity + background;
      bmp[targetOffset + 2] = rgba[sourceOffset] * opacity + background;
    }
  }
  return bmp;
}

/** Writes the nonzero fields of BITMAPFILEHEADER and BITMAPINFOHEADER. */
function writeBmpHeader(bmp, width, height) {
  const view = new DataView(bmp.buffer);
  bmp.set(new TextEncoder().encode('BM'));
  view.setUint32(2, bmp.length, true); // bfSize
  view.setUint32(10, BMP_HEADER_BYTES, true); // bfOffBits
  view.setUint32(14, 40, true); // biSize
  view.setInt32(18, width, true); // biWidth
  view.setInt32(22, height, true); // biHeight
  view.setUint16(26, 1, true); // biPlanes
  view.setUint16(28, 24, true); // biBitCount
}
