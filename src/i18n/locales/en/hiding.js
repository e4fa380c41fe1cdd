export default {
  hiding: {
    badge: 'Family can still see this',
    badge_unknown: 'Family may still see this',
    explanations: {
      pending:
        'The family can still see this until your change has been sent. That needs a connection, and you must be signed in.',
      refused:
        'The family can still see this, because you can no longer hide it. Ask an owner of the journal to do so.',
      unknown:
        'This comes from a backup and has not been synced since. The family may still see it until you sync.',
    },
    pending_one:
      'The family can still see {{count}} item that you hid or deleted. The change has not been sent yet.',
    pending_other:
      'The family can still see {{count}} items that you hid or deleted. The changes have not been sent yet.',
    unknown_one: 'Until you sync, the family may still see {{count}} item that you hid or deleted.',
    unknown_other:
      'Until you sync, the family may still see {{count}} items that you hid or deleted.',
    refused_one:
      'The family still sees {{names}}. You can no longer hide it, but the journal’s owner can.',
    refused_other:
      'The family still sees {{names}}. You can no longer hide them, but the journal’s owner can.',
    refused_owner_one:
      'The family still sees {{names}}. Its author is now an owner, so only they can hide it.',
    refused_owner_other:
      'The family still sees {{names}}. An owner’s memories can only be hidden by that owner.',
    refusedItems_one:
      'The family still sees {{count}} item that you can no longer hide. Ask an owner of the journal to hide it.',
    refusedItems_other:
      'The family still sees {{count}} items that you can no longer hide. Ask an owner of the journal to hide them.',
    acknowledge: 'I understand',
    moreMemories_one: '{{count}} more memory',
    moreMemories_other: '{{count}} more memories',
    deleted: 'Moved to Recently deleted. The family sees it until the change has been sent.',
    privateHint: 'The family sees this until the change has been sent',
    recapMemories_one:
      'One memory here is now private or deleted. The recap is hidden once that change has been sent.',
    recapMemories_other:
      '{{count}} memories here are now private or deleted. The recap is hidden once those changes have been sent.',
    disconnection_one:
      'The family can still see {{count}} item that you hid or deleted. To send that change, you must be online and signed in to the journal’s account.',
    disconnection_other:
      'The family can still see {{count}} items that you hid or deleted. To send those changes, you must be online and signed in to the journal’s account.',
  },
  authorLoss: {
    unknownAuthor: 'Someone else',
    delete: {
      title: 'Delete someone else’s memory?',
      message:
        '{{name}} added this memory and loses it too. Only you can restore it from Recently deleted.',
      confirm: 'Delete memory',
    },
    hide: {
      title: 'Hide someone else’s memory?',
      message: '{{name}} added this memory and loses it too. Only you can share it again.',
      confirm: 'Make private',
    },
  },
};
