export default {
  onboarding: {
    title: 'Welcome to Minnebo',
    subtitle:
      'Photos, funny words and first steps, kept on this phone until you sync or share them.',
    start: 'Start the journal',
    join: 'I have an invite',
    signIn: 'I already have a journal',
    restore: 'Restore from a backup',
  },
  child: {
    sectionTitle: 'Children',
    add: 'Add child',
    editTitle: 'Edit child',
    switchLabel: '{{name}}, switch child',
    name: 'Child’s name',
    namePlaceholder: 'First name',
    birthDate: 'Birth date',
    bornOn: 'Born {{date, longDate}}',
    addPhoto: 'Add a photo',
    fetchingPhoto: 'Fetching the photo…',
    changePhoto: 'Change photo',
    removePhoto: 'Remove photo',
    unnamed: 'Your child',
    track: { birth: 'Day one', adulthood: 'Age 18', adulthoodYear: 'Turns 18 in {{year}}' },
    deleteJournal: 'Delete {{name, possessive}} journal',
  },
  childDeletion: {
    contents_zero: '{{name, possessive}} journal has no memories.',
    contents_one: '{{name, possessive}} journal has {{count}} memory.',
    contents_other: '{{name, possessive}} journal has {{count}} memories.',
    local:
      'It is deleted from this phone with every photo, video, recording, recap, yearbook and letter.',
    syncedTitle: 'Can be restored for {{dayCount}} days',
    synced:
      'It is deleted from all your phones with every photo, video, recording, recap, yearbook and letter, and the family loses access at once.\n\nYou can restore it from Recently deleted, but you will have to invite everyone again. After {{dayCount}} days it is gone for good.',
    unsent_one:
      '{{count}} memory has not been synced and cannot be restored: {{names}}. Sync or export first to keep it.',
    unsent_other:
      '{{count}} memories have not been synced and cannot be restored: {{names}}. Sync or export first to keep them.',
    familyKeeps:
      'This phone has not synced the journal, so the family keeps it. To delete it for them too, turn on sync first.',
    submit: 'Delete journal',
    unavailableTitle: 'Cannot delete it right now',
    unavailableMessage:
      'This journal is also in your account, and has to be deleted there too. {{reason}}',
  },
};
