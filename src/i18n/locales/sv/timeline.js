export default {
  timeline: {
    addMemory: 'Lägg till minne',
    importPhotos: 'Importera foton',
    showAll: 'Visa alla minnen',
    filterLabel: 'Filter',
    filters: {
      all: 'Alla',
      photos: 'Foton',
      quotes: 'Citat',
      voice: 'Röst',
      milestones: 'Milstolpar',
    },
    emptyTitle: 'Spara ditt första ögonblick',
    emptyMessage:
      'Ett foto, ett roligt ord eller ljudet av {{name, possessive}} röst. Det lilla räcker långt.',
    emptyViewerTitle: 'Inga minnen än',
    emptyViewerMessage: 'De dyker upp här så fort familjen delar något om {{name}}.',
    emptyFilter: {
      photos: 'Inga foton eller videor här än',
      quotes: 'Inga citat här än',
      voice: 'Inga inspelningar här än',
      milestones: 'Inga milstolpar här än',
    },
  },
};
