export default {
  news: {
    title: 'What’s new',
    count_one: '{{count}} new',
    count_other: '{{count}} new',
    otherChild: 'There is something new in another journal',
    emptyTitle: 'You’re all caught up',
    emptyMessage: 'New memories, comments and recaps from the family appear here.',
  },
};
