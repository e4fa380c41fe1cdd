export default {
  recentlyDeleted: {
    explanation:
      'Memories that you delete stay here for {{dayCount}} days, in case you change your mind.',
    sharingNote: 'The family cannot see them unless you restore them.',
    emptyTitle: 'Nothing has been deleted lately',
    noMemoriesTitle: 'No deleted memories',
    daysLeft_one: '1 day left',
    daysLeft_other: '{{count}} days left',
    undelete: 'Restore',
    undeleted: 'The memory from {{date, longDate}} is back',
    purge: 'Delete now',
    purgeAll: 'Delete all now',
    purgeTitle_one: 'Delete this memory for good?',
    purgeTitle_other: 'Delete {{count}} memories for good?',
    purgeMessage: 'The text, photos, videos and recordings go too. This cannot be undone.',
  },
  deletedChildren: {
    title: '{{name, possessive}} journal',
    deadline: 'You can get it back until {{purgeAt, longDate}}. The family will need new invites.',
    unavailable: 'Could not check for deleted journals. {{reason}}',
    undeleteTitle: 'Restore {{name, possessive}} journal?',
    undeleteMessage:
      'This turns on sync, which saves every journal on this phone to your account, private memories and letters included.',
    undeleteConfirm: 'Sync and restore',
    undeleted: '{{name, possessive}} journal is back',
  },
};
