export default {
  reactions: {
    add: 'Give a heart',
    remove: 'Take back your heart',
  },
  comments: {
    showAll: 'Show all {{count}} comments',
    write: 'Write a comment',
    send: 'Send comment',
    delete: 'Delete comment',
    deleteMessage: 'It is deleted for the whole family, and cannot be restored.',
  },
};
