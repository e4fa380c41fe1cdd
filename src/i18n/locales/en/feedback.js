export default {
  reactions: {
    hint: 'Tap the heart to make this a favourite',
    count_one: '{{count}} heart',
    count_other: '{{count}} hearts',
  },
  comments: {
    title: 'Comments',
    count_one: '{{count}} comment',
    count_other: '{{count}} comments',
    show: 'Show comments',
    emptyTitle: 'No comments yet',
    privateNotice: 'This memory is private. If you share it, the family sees its comments too.',
    time: '{{createdAt, shortDate}} · {{createdAt, clockTime}}',
    ownName: 'You',
    ownTitle: 'Your comment',
    authorTitle: 'Comment from {{name}}',
    options: 'Options: {{title}}',
    deleteTitle: 'Delete this comment?',
    discardTitle: 'Discard your comment?',
    discardMessage: 'It has not been sent.',
  },
  memory: {
    conflictCopy_comment: 'Comment not sent',
    conflictCopyExplanation_comment:
      'By the time this was sent, you could no longer comment in this journal. Your words are kept here, and only you can see them.',
  },
  backup: {
    counts: {
      comments_one: '{{count}} comment',
      comments_other: '{{count}} comments',
      reactions_one: '{{count}} heart',
      reactions_other: '{{count}} hearts',
    },
  },
  report: {
    title_comment: 'Report comment',
    content_comment: 'Your reason, your note and this comment go to the people who run Minnebo.',
    alreadySent_comment: 'You reported this comment on {{sentAt, longDate}}.',
    alreadyQueued_comment: 'Your earlier report of this comment is waiting to be sent.',
  },
};
