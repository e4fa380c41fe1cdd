/** Copies of a memory can hold items with the same `id`. */
export function getMediaKey({ recordId, id }) {
  return `${recordId}/${id}`;
}
