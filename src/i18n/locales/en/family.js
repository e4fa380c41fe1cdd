export default {
  family: {
    shared: 'Shared journal',
    formerJournal: 'Earlier journal',
    notShared: 'Not shared',
    inviteHint: 'Let those closest to {{name}} follow along.',
    emptyTitle: 'Nobody is invited yet',
    emptyMessage:
      'You choose who can look and who can add memories. Anything you mark Private is never shared.',
    members: 'Members',
    pendingInvites: 'Waiting to join',
    you: '{{memberName}} (you)',
    role: 'What can they do?',
    roles: { owner: 'Owner', contributor: 'Contributor', viewer: 'Viewer' },
    roleHints: {
      owner: 'Looks after the journal with you',
      contributor: 'Sees shared memories, adds their own, gives hearts and comments',
      viewer: 'Sees shared memories and recaps, but cannot give hearts or comment',
    },
    remove: 'Remove access',
    removeTitle: 'Remove {{memberName}}?',
    removeMessage:
      '{{memberName}} can no longer open {{name, possessive}} journal, starting now. The memories they have shared stay with you.',
    join: 'Join with a code',
    joinHint: 'If you have an invite',
    leave: 'Leave {{name, possessive}} journal',
    leaveTitle: 'Leave {{name, possessive}} journal?',
    leaveMessage:
      'The family’s memories are removed from this phone, and you need a new invite to come back. Any memories you have shared stay in the journal.',
    leaveConfirm: 'Leave',
    leaveUnsyncedTitle: 'Your change has not reached the family',
    leaveUnsyncedMessage:
      'The family still has a memory that you deleted or made private. Sync first, or it stays in their journal.',
    leaveUnsyncedConfirm: 'Leave anyway',
    signedOut:
      'While you are signed out, your changes do not reach the family. If you make a memory private, they still see it.',
    signInAndSync: 'Sign in and sync',
    syncDisabled: 'Sync is off, so you and the family do not get each other’s new memories.',
    enableSync: 'Turn on sync',
    outdated: 'This list may not be up to date. {{reason}}',
  },
  owners: {
    primary: 'Primary owner',
    makePrimary: 'Make primary owner',
    promotion: {
      title: 'Make {{memberName}} an owner?',
      message:
        'Check that this is the right person:\n{{email}}\n\nAn owner edits {{name, possessive}} profile, invites and removes members, and can export everything that is shared. Your private memories and letters stay yours alone.',
      confirm: 'Make owner',
    },
    demotion: {
      title: 'Remove {{memberName}} as an owner?',
      message:
        '{{memberName}} stays in the family and keeps their own memories and letters, but no longer looks after {{name, possessive}} journal. Any Premium they have stops covering it.',
      confirm: 'Change role',
    },
    transfer: {
      title: 'Hand the journal over to {{memberName}}?',
      message:
        '{{email}} becomes the primary owner, who alone can remove owners, including you, and delete {{name, possessive}} journal. Only they can hand it back.\n\nYou stay an owner. Your private memories and letters are not handed over.',
      confirm: 'Hand over',
      done: '{{memberName}} is now the primary owner',
    },
    offer: 'Hand {{name, possessive}} journal over to {{memberName}}',
    offerHint: 'Otherwise the others keep only what they wrote',
    notPrimaryTitle: 'The journal stays with the family',
    notPrimaryMessage:
      'Only the primary owner can delete {{name, possessive}} journal. You can leave it on the Family tab.',
    openFamily: 'Go to Family',
    lettersOnly: 'Only the journal’s owners can write letters to {{name}}.',
    recapSender:
      '{{memberName}} sent this recap, so only they can change it. The family gets just one for these days.',
    openSentRecap: 'Show it',
  },
  siblingMembers: {
    title: 'Add from a sibling',
    hint: 'They need no new invite',
    label: 'Who gets {{name, possessive}} journal?',
    empty: 'There is nobody to add',
    ownerHint: 'An owner starts as a contributor. You can then make them an owner here too.',
    submit: 'Add to journal',
    syncAndSubmit: 'Sync and add',
    added_one: '{{count}} person added',
    added_other: '{{count}} people added',
  },
  invite: {
    title: 'Invite family',
    signInTitle: 'Sign in to invite',
    signInMessage:
      'All it takes is your email. Nothing in {{name, possessive}} journal is shared until you invite someone.',
    syncNotice:
      'To invite, we turn on sync and save your whole journal to {{email}}. The family sees only what you share.',
    earlierMemories: 'Memories you have already saved',
    earlierOptions: { shared: 'Share them', private: 'Keep them private' },
    earlierHints: {
      shared: 'The family sees the story so far.',
      private: 'You can share them one by one later. Until then, new recaps leave them out.',
    },
    newMemoriesHint: 'New memories are shared unless you mark them Private.',
    namePlaceholder: 'Such as Mum',
    submit: 'Create invite',
    syncAndSubmit: 'Sync and invite',
    preparing: 'Getting the journal ready',
    readyTitle: 'Your invite is ready',
    readyMessage: 'Send it to one person. Whoever uses the link or the code first gets in.',
    code: 'Invite code',
    validity: 'Works once, until {{expiresAt, dayAndMonth}}',
    share: 'Share invite',
    message:
      'You are invited to {{name, possessive}} journal in Minnebo.\n\n{{inviteUrl}}\n\nOpen the link on your phone, or enter the code {{code}} in the app. It works once, until {{expiresAt, longDate}}.',
    summary: '{{roleName}} · until {{expiresAt, dayAndMonth}}',
    pendingTitle: 'Unused invite',
    cancel: 'Cancel invite',
    cancelTitle: 'Cancel this invite?',
    cancelMessage: 'Its link and code stop working. Anyone who has just used it loses access.',
    keep: 'Keep invite',
  },
  join: {
    title: 'Join a journal',
    codeHint: 'You can also paste the whole link.',
    signIn: 'Sign in to join',
    uploadTitle: 'Joining turns on sync',
    uploadMessages: {
      ownJournal:
        'Sync also saves your own journal to {{email}}, private memories and letters included. The family you join cannot see it.',
      otherAccount:
        'This phone was last synced with another account. Sync saves its journal to {{email}}, private memories and letters included.',
    },
    uploadConfirm: 'Sync and join',
  },
  ownMemories: {
    title: 'My memories',
    open: 'Show my memories',
    explanation:
      'You can delete your private memories. To hide one that you shared, ask the journal’s owner.',
    emptyTitle: 'You have no memories left here',
  },
  accessRemoved: {
    message_zero:
      'You can no longer open {{name, possessive}} journal. To come back, ask the owner for a new invite.',
    message_one:
      'You can no longer open {{name, possessive}} journal. The memory you added is still on this phone.',
    message_other:
      'You can no longer open {{name, possessive}} journal. The {{count}} memories you added are still on this phone.',
    export: 'Export my memories',
    exportAll: 'Export what I wrote',
    letters: 'Show my letters',
    deleteLetters_one:
      'Your letter is deleted for good, also from your account and your other phones.',
    deleteLetters_other:
      'Your {{count}} letters are deleted for good, also from your account and your other phones.',
    delete: 'Remove this journal',
    deleteTitle: 'Remove {{name, possessive}} journal?',
    deleteMessage_zero: 'You can still join again with a new invite.',
    deleteMessage_one:
      'The memory you added is deleted from this phone. If it is private or in Recently deleted, sync also deletes it for good from your account and your other phones. If the family can see it, they keep it. Export it first if you want to keep it.',
    deleteMessage_other:
      'The {{count}} memories you added are deleted from this phone. Sync also deletes the private and recently deleted ones for good from your account and your other phones. The family keeps those it can see. Export them first if you want to keep them.',
    deleteConfirm: 'Remove',
  },
  report: {
    title: 'Report memory',
    disclosureTitle: 'What leaves this phone',
    content:
      'Your reason, your note and this memory’s title and text go to the people who run Minnebo.',
    contentWithImage:
      'Your reason, your note, this memory’s title and text, and a small copy of its first picture go to the people who run Minnebo.',
    withEmail: 'They also see your address, {{email}}.',
    withoutEmail: 'No name or email is included, unless you sign in before it is sent.',
    reason: 'Reason',
    reasons: {
      inappropriate: 'Inappropriate content',
      wrong: 'Wrong information',
      other: 'Something else',
    },
    note: 'Note',
    notePlaceholder: 'Optional',
    submit: 'Send report',
    sent: 'Report sent',
    queued: 'Report saved. We send it as soon as we can connect.',
    alreadySent: 'You reported this memory on {{sentAt, longDate}}.',
    alreadyQueued: 'You have already reported this memory. That report is waiting to be sent.',
  },
  errors: {
    already_shared:
      'Another owner has already sent a recap of these days, so this one stays with you.',
    quota_exceeded_transfer:
      'There is no room for this journal in their account, so it is still yours.',
    members_required: 'Choose at least one person.',
    earlierVisibility_required: 'Choose whether the family may see your earlier memories.',
    privacy_not_synced:
      'The invite has to wait: a memory that you made private or deleted is not synced yet. Tap Retry on the Timeline, then invite again.',
    invite_code_length: 'An invite code has {{length}} letters and digits.',
    reason_required: 'Choose a reason.',
  },
};
