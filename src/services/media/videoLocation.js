// MP4, QuickTime and 3GP files are trees of boxes (ISO/IEC 14496-12). A box starts with its 32-bit
// size and a four-character type.
const HEADER_BYTES = 8;
const TYPE_OFFSET = 4;
// Size 1 means that a 64-bit size follows the type. Size 0 means that the box runs to the end.
const LARGE_SIZE_MARKER = 1;
const LARGE_HEADER_BYTES = 16;
const TO_END_MARKER = 0;

// An older QuickTime file does not start with `ftyp`.
const FIRST_BOX_TYPES = ['ftyp', 'moov', 'mdat', 'wide', 'free', 'skip', 'pnot'];
// Cameras write the location to `udta` or `meta`. Editors copy it to XMP in `uuid`, and can leave a
// whole previous `moov` behind as `free` or `skip`.
const METADATA_BOX_TYPES = ['udta', 'meta', 'uuid', 'free', 'skip'];
const CONTAINER_TYPES_BY_DEPTH = ['moov', 'trak', 'mdia'];

// Bounds the time spent on a corrupt file. Three minutes with one fragment per frame need 22,000.
const MAX_BOX_COUNT = 50_000;
const WRITE_CHUNK_BYTES = 256 * 1024;

/**
 * Erases the metadata boxes of the video at `uri` in place. Each becomes a zero-filled `free` box
 * of the same size, so the sample offsets stay valid. A file in another format is left unchanged.
 * Throws, before it writes anything, if a malformed box could hide a location.
 */
export async function eraseVideoLocation(files, uri) {
  const reader = { files, uri, boxCount: 0 };
  const root = { payloadStart: 0, end: await files.getFileSize(uri) };
  const firstBox = await readBox(reader, 0, root.end);
  if (!FIRST_BOX_TYPES.includes(firstBox?.type)) return;

  for (const box of await findMetadataBoxes(reader, root, 0)) {
    await eraseBox(files, uri, box);
  }
}

async function findMetadataBoxes(reader, parent, depth) {
  const metadataBoxes = [];
  let offset = parent.payloadStart;
  while (offset + HEADER_BYTES <= parent.end) {
    const box = await readBox(reader, offset, parent.end);
    // Some cameras append a trailer after the last top-level box, which players ignore.
    if (!box && depth === 0) break;
    if (!box) throw new Error(`box at offset ${offset} does not fit in its ${parent.type} box`);

    if (METADATA_BOX_TYPES.includes(box.type)) {
      metadataBoxes.push(box);
    } else if (box.type === CONTAINER_TYPES_BY_DEPTH[depth]) {
      metadataBoxes.push(...(await findMetadataBoxes(reader, box, depth + 1)));
    }
    offset = box.end;
  }
  return metadataBoxes;
}

/** Returns null if the box at `start` is smaller than its header or runs past `parentEnd`. */
async function readBox(reader, start, parentEnd) {
  reader.boxCount += 1;
  if (reader.boxCount > MAX_BOX_COUNT) {
    throw new Error(`boxCount exceeds the maximum ${MAX_BOX_COUNT}`);
  }

  const header = new Uint8Array(LARGE_HEADER_BYTES);
  header.set(await reader.files.readBytes(reader.uri, start, header.length));
  const { size, headerBytes } = parseBoxSize(header, parentEnd - start);
  if (size < headerBytes || start + size > parentEnd) return null;

  const type = String.fromCharCode(...header.subarray(TYPE_OFFSET, HEADER_BYTES));
  return { type, start, payloadStart: start + headerBytes, end: start + size };
}

function parseBoxSize(header, remainingBytes) {
  const view = new DataView(header.buffer);
  const size = view.getUint32(0);
  if (size === LARGE_SIZE_MARKER) {
    return { size: Number(view.getBigUint64(HEADER_BYTES)), headerBytes: LARGE_HEADER_BYTES };
  }
  return { size: size === TO_END_MARKER ? remainingBytes : size, headerBytes: HEADER_BYTES };
}

async function eraseBox(files, uri, box) {
  await files.writeBytes(uri, box.start + TYPE_OFFSET, new TextEncoder().encode('free'));
  for (let offset = box.payloadStart; offset < box.end; offset += WRITE_CHUNK_BYTES) {
    const byteCount = Math.min(WRITE_CHUNK_BYTES, box.end - offset);
    await files.writeBytes(uri, offset, new Uint8Array(byteCount));
  }
}
