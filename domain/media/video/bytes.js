export function readRange(file, { start, end }) {
  return file.readBytes(start, end - start);
}

/** Compares two contents of `block`, and ignores the bytes between its ranges. */
export function areRangesEqual(block, leftBytes, rightBytes) {
  return block.ranges.every(({ start, end }) => {
    const selectRange = (bytes) => bytes.subarray(start - block.start, end - block.start);
    return areBytesEqual(selectRange(leftBytes), selectRange(rightBytes));
  });
}

/** Hermes has no native comparison, and a loop over 32-bit words takes a quarter of the steps. */
function areBytesEqual(leftBytes, rightBytes) {
  if (leftBytes.length !== rightBytes.length) return false;
  const leftWords = copyToWords(leftBytes);
  const rightWords = copyToWords(rightBytes);
  const wordCount = leftWords.length;
  for (let index = 0; index < wordCount; index += 1) {
    if (leftWords[index] !== rightWords[index]) return false;
  }
  return true;
}

function copyToWords(bytes) {
  const words = new Int32Array(Math.ceil(bytes.length / Int32Array.BYTES_PER_ELEMENT));
  new Uint8Array(words.buffer).set(bytes);
  return words;
}
