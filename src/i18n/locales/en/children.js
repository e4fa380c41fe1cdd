export default {
  onboarding: {
    title: 'Welcome to Minnebo',
    subtitle:
      'A private journal of your child’s life. It stays on this phone until you choose to share it.',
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
    namePlaceholder: 'First name or nickname',
    birthDate: 'Birth date',
    bornOn: 'Born {{date, longDate}}',
    addPhoto: 'Add a photo',
    fetchingPhoto: 'Fetching the photo…',
    changePhoto: 'Change photo',
    removePhoto: 'Remove photo',
    photoIsOptional: 'Optional',
    deleteJournal: 'Delete {{name, possessive}} journal',
    deleteWarning:
      'Every memory, photo, video, recording, recap, yearbook and letter in {{name, possessive}} journal is deleted. If the journal is synced, it also disappears from your other phones and for everyone you share it with.',
  },
};
