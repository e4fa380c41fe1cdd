export default {
  hiding: {
    badge: 'Family can still see this',
    badge_unknown: 'Family may still see this',
    explanations: {
      pending:
        'The family can still see this until your change reaches them. For that, you need to be online and signed in.',
      refused:
        'The family can still see this, and you can no longer hide it yourself. Ask an owner of the journal to help.',
      unknown:
        'This comes from a backup and has not been synced since. The family may still see it until you sync.',
    },
    pending_one:
      'The family can still see {{count}} thing you hid or deleted. Your change has not reached them yet.',
    pending_other:
      'The family can still see {{count}} things you hid or deleted. Your changes have not reached them yet.',
    unknown_one: 'Until you sync, the family may still see {{count}} thing you hid or deleted.',
    unknown_other: 'Until you sync, the family may still see {{count}} things you hid or deleted.',
    refused_one:
      'The family still sees {{names}}. You can no longer hide it, but the journal’s owner can.',
    refused_other:
      'The family still sees {{names}}. You can no longer hide them, but the journal’s owner can.',
    refused_owner_one:
      'The family still sees {{names}}. Whoever added it is now an owner, so only they can hide it.',
    refused_owner_other:
      'The family still sees {{names}}. Only the owner who added them can hide them.',
    refusedItems_one:
      'The family still sees {{count}} thing you can no longer hide. Ask an owner of the journal to hide it.',
    refusedItems_other:
      'The family still sees {{count}} things you can no longer hide. Ask an owner of the journal to hide them.',
    acknowledge: 'I understand',
    moreMemories_one: '{{count}} more memory',
    moreMemories_other: '{{count}} more memories',
    deleted: 'Moved to Recently deleted. The family sees it until your change reaches them.',
    privateHint: 'The family sees this until your change reaches them',
    recapMemories_one:
      'One memory here is now private or deleted. The family sees the recap until that change reaches them.',
    recapMemories_other:
      '{{count}} memories here are now private or deleted. The family sees the recap until those changes reach them.',
    disconnection_one:
      'The family can still see {{count}} thing you hid or deleted. To hide it from them, you need to be online and signed in to the journal’s account.',
    disconnection_other:
      'The family can still see {{count}} things you hid or deleted. To hide those from them, you need to be online and signed in to the journal’s account.',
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
