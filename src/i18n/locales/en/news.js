export default {
  news: {
    title: 'What is new',
    count_one: '{{count}} new',
    count_other: '{{count}} new',
    otherChild: 'There is something new in another journal',
    emptyTitle: 'You have seen everything',
    emptyMessage: 'New memories, comments and recaps from the family appear here.',
  },
};
