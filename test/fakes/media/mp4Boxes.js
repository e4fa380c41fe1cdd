// Builders for the boxes of MP4 and QuickTime files. A field is a Buffer, a Latin-1 string, or a
// number, which takes 32 bits.

export const FILE_TYPE_BOX = buildBox('ftyp', 'isom', 0, 'isom');
/** The file offset of the payload that `buildMovie` takes. */
export const PAYLOAD_OFFSET = FILE_TYPE_BOX.length + 8;

export function encodeFields(...fields) {
  return Buffer.concat(fields.flat().map(encodeField));
}

export function buildBox(type, ...fields) {
  const payload = encodeFields(...fields);
  return encodeFields(8 + payload.length, type, payload);
}

export function buildMovie(payload, ...moovChildren) {
  return encodeFields(FILE_TYPE_BOX, buildBox('mdat', payload), buildBox('moov', ...moovChildren));
}

/**
 * Returns a `trak` box. Each of `chunks` is `{ offset, sampleSizes }`. `tables` replaces boxes of
 * the sample table by type, and `extraBoxes` appends to a container by type.
 */
export function buildTrack({
  id = 1,
  handler = 'vide',
  name = '',
  chunks = [],
  tables,
  extraBoxes = {},
}) {
  const buildContainer = (type, ...children) => buildBox(type, ...children, extraBoxes[type] ?? []);
  const stbl = buildContainer('stbl', Object.values({ ...buildTables(chunks), ...tables }));
  const hdlr = buildBox('hdlr', 0, 0, handler, 0, 0, 0, name);
  const mdia = buildContainer('mdia', hdlr, buildContainer('minf', stbl));
  return buildContainer('trak', buildBox('tkhd', 0, 0, 0, id), mdia);
}

function buildTables(chunks) {
  const sampleSizes = chunks.flatMap((chunk) => chunk.sampleSizes);
  const offsets = chunks.map((chunk) => chunk.offset);
  const chunkEntries = chunks.flatMap((chunk, index) => [index + 1, chunk.sampleSizes.length, 1]);
  return {
    stsc: buildBox('stsc', 0, chunks.length, chunkEntries),
    stsz: buildBox('stsz', 0, 0, sampleSizes.length, sampleSizes),
    stco: buildBox('stco', 0, chunks.length, offsets),
  };
}

function encodeField(field) {
  if (typeof field === 'string') return Buffer.from(field, 'latin1');
  if (typeof field !== 'number') return field;
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(field >>> 0);
  return bytes;
}
