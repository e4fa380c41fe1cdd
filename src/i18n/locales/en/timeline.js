export default {
  timeline: {
    addMemory: 'Add memory',
    importPhotos: 'Import photos',
    showAll: 'Show all memories',
    filterLabel: 'Filter',
    filters: {
      all: 'All',
      photos: 'Photos',
      quotes: 'Quotes',
      voice: 'Voice',
      milestones: 'Milestones',
    },
    emptyTitle: 'Save your first moment',
    emptyMessage:
      'A photo, a funny word or the sound of {{name, possessive}} voice. Small things are enough.',
    emptyViewerTitle: 'No memories yet',
    emptyViewerMessage: 'They appear here as soon as the family shares something about {{name}}.',
    emptyFilter: {
      photos: 'No photos or videos here yet',
      quotes: 'No quotes here yet',
      voice: 'No recordings here yet',
      milestones: 'No milestones here yet',
    },
  },
};
