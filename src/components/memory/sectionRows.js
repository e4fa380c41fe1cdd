/** Returns the rows of a `MemoryList`: each section's heading, followed by its memories. */
export function listSectionRows(sections) {
  return sections.flatMap(({ title, memories }) => [
    { id: title, kind: 'heading', title },
    ...memories,
  ]);
}
