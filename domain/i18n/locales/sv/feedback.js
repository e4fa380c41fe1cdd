export default {
  reactions: {
    add: 'Ge ett hjärta',
    remove: 'Ta tillbaka ditt hjärta',
  },
  comments: {
    showAll: 'Visa alla {{count}} kommentarer',
    write: 'Skriv en kommentar',
    send: 'Skicka kommentar',
    delete: 'Radera kommentar',
    deleteMessage: 'Den raderas för hela familjen och går inte att återställa.',
  },
};
