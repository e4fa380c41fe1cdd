import { imageSize } from 'image-size';
import jpeg from 'jpeg-js';
import UPNG from 'upng-js';

const DECODERS = { png: decodePng, bmp: decodeBmp };

/** Returns a PNG whose upper half is `topRgba` and whose lower half is `bottomRgba`. */
export function buildPng({ width, height, topRgba, bottomRgba }) {
  const data = new Uint8Array(width * height * 4);
  for (let offset = 0; offset < data.length; offset += 4) {
    data.set(offset < data.length / 2 ? topRgba : bottomRgba, offset);
  }
  return Buffer.from(UPNG.encode([data.buffer], width, height, 0));
}

/** Like Android's encoder, this puts transparent pixels on black. A JPEG is returned unchanged. */
export function convertToJpeg(bytes) {
  const { type, width, height } = imageSize(bytes);
  if (type === 'jpg') return bytes;
  const rgba = DECODERS[type](bytes, width, height);
  const data = rgba.map((value, index) => (value * rgba[index - (index % 4) + 3]) / 255);
  return jpeg.encode({ width, height, data }, 100).data;
}

/** Scales a PNG to `width` by `height` with nearest-neighbour sampling. */
export function resizePng(bytes, { width, height }) {
  const source = imageSize(bytes);
  const sourcePixels = new Uint32Array(decodePng(bytes).buffer);
  const pixels = new Uint32Array(width * height).map((value, index) => {
    const x = Math.floor(((index % width) * source.width) / width);
    const y = Math.floor((Math.floor(index / width) * source.height) / height);
    return sourcePixels[y * source.width + x];
  });
  return Buffer.from(UPNG.encode([pixels.buffer], width, height, 0));
}

function decodePng(bytes) {
  return new Uint8Array(UPNG.toRGBA8(UPNG.decode(bytes))[0]);
}

/** Reads a 24-bit BMP, whose rows are bottom-up and padded to 4 bytes. */
function decodeBmp(bytes, width, height) {
  const rgba = new Uint8Array(width * height * 4);
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  for (let y = 0; y < height; y += 1) {
    const rowOffset = bytes.readUInt32LE(10) + (height - 1 - y) * rowBytes;
    for (let x = 0; x < width; x += 1) {
      const [blue, green, red] = bytes.subarray(rowOffset + x * 3);
      rgba.set([red, green, blue, 255], (y * width + x) * 4);
    }
  }
  return rgba;
}
