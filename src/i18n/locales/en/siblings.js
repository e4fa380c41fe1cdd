export default {
  siblings: {
    alsoSaveFor: 'Also save for',
    alsoSavedFor: 'Also saved for {{names}}',
    importHint: 'Only those from {{date, longDate}} on',
    editChanges: 'Your changes also apply to {{names}}.',
    editIsShared: '{{names, possessive}} family sees them.',
    deleteTitle: 'Delete it for {{names}}?',
    deleteMessage: 'You can restore it for one child at a time from Recently deleted.',
    deleteConfirm: 'Delete for all',
    transferRow: 'Add or move to another child',
    transferTitle: 'Add or move',
    destination: 'To',
    actionLabel: 'What do you want to do?',
    add: {
      title: 'Keep it for both',
      hint: 'It stays in {{name, possessive}} journal, and your changes show in both',
      submit: 'Add memory',
      progress: 'Adding…',
      done: 'Added to {{name, possessive}} journal',
    },
    move: {
      title: 'Move it',
      hint: 'It leaves {{name, possessive}} journal',
      hint_shared:
        'It leaves {{name, possessive}} journal, and its comments and hearts are deleted',
      submit: 'Move memory',
      progress: 'Moving…',
      done: 'Moved to {{name, possessive}} journal',
    },
    visibilityLabel: 'May {{name, possessive}} family see it?',
    visibilityLabel_several: 'May {{name, possessive}} family see the added memories?',
    visibility: {
      shared: 'Yes, share it',
      shared_several: 'Yes, share them',
      private: 'No, keep it private',
      private_several: 'No, keep them private',
    },
  },
  merge: {
    offer: 'You have two journals for {{name}}. You can merge them and keep everything.',
    offerAction: 'Merge',
    row: 'Merge with another journal',
    title: 'Merge journals',
    introduction:
      'Two journals of one child become one. Every memory, letter, milestone and edited text is kept.',
    otherJournal: 'Merge with',
    startedOn: 'Started {{date, longDate}}',
    result: 'You get one journal for {{name}}, born {{date, longDate}}. This cannot be undone.',
    membersLoseAccess:
      'Anyone who is only in {{name, possessive}} journal from {{date, longDate}} loses access and needs a new invite.',
    visibilityHint: 'Private memories stay private.',
    submit: 'Merge journals',
    progress: 'Merging…',
    interrupted: 'You stopped partway, and nothing is lost. Merge again to move the rest.',
    done: 'The two journals are now one',
  },
  errors: {
    visibility_required: 'Choose whether the family may see this.',
    date_before_birth_sibling: '{{name}} was born after this date, on {{birthDate, longDate}}.',
    date_before_birth_merge:
      'A memory from {{date, longDate}} is older than the birth date {{birthDate, longDate}}. Correct that birth date first.',
  },
};
