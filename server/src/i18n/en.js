export default {
  invitePage: {
    title: 'You are invited',
    subtitle: 'Someone close to you wants to share a child’s memories.',
    browserTitle: 'Without an app',
    browserMessage: 'See photos and videos right here. All you need is an email address.',
    continue: 'Continue in the browser',
    appTitle: 'With the app',
    openApp: 'Open in Minnebo',
    instructions:
      'If the app does not open, install Minnebo on your phone and join with this code:',
    validity: 'An invite works once and lasts 7 days. Only invited family can see the journal.',
  },
  familyPage: {
    title: '{{name, possessive}} journal',
    open: 'Open the journal',
    deviceName: 'Web browser',
    signedInAs: 'Signed in as {{email}}',
    children: 'Journals',
    sections: { memories: 'Memories', recaps: 'Recaps', email: 'Email' },
    noJournalTitle: 'No journal here yet',
    noJournalMessage:
      'Open the link in your invite to join a journal. If you joined with another email address, sign out and use that one.',
    empty: {
      memories: 'Nothing is shared yet. New memories will appear here.',
      recaps: 'No recaps yet. The ones you are sent will appear here.',
      new: 'Nothing is new right now.',
    },
    newTitle: 'New since your last email',
    showAll: 'Show all memories',
    showOlder: 'Show older',
    openPhoto: 'Show in full size',
    saveVideo: 'Save the video',
    missingFile: 'This photo, video or recording has not arrived yet.',
    hearts_one: 'A heart from {{names, list}}',
    hearts_other: 'Hearts from {{names, list}}',
    commentHint: 'Everyone in the journal can read it.',
    deleteComment: 'Delete',
    saveFrequency: 'Save my choice',
    frequencySaved: 'Your choice is saved.',
  },
  codeMessage: {
    validity: 'The code lasts 10 minutes and works once. Do not share it with anyone.',
    signIn: {
      subject: 'Your Minnebo sign-in code',
      title: 'Your sign-in code',
      subtitle: 'Enter it in Minnebo to sign in.',
      footer: 'If you did not ask for a code, you can ignore this email.',
    },
    emailChange: {
      subject: 'Confirm your new address in Minnebo',
      title: 'Your code',
      subtitle: 'Enter it in the app to change your account’s address to {{newEmail}}.',
      footer:
        'Nothing changes without the code. If you use Minnebo and did not ask for it, look under Settings, Account, Devices and sign out any that you do not recognise.',
    },
    accountDeletion: {
      subject: 'Your code for deleting your Minnebo account',
      title: 'Your code',
      subtitle: 'Enter it on the page to delete your account for good.',
      footer: 'If you did not ask for it, ignore this email. Nothing is deleted without the code.',
    },
  },
  recapMessage: {
    titles: {
      week: '{{name, possessive}} week',
      month: '{{name, possessive}} month',
      year: '{{name, possessive}} year',
    },
    photo: 'Photo {{number}}',
    open: 'See it in the journal',
    footer:
      'You got this email because you follow this journal in Minnebo. You can leave it under Family in the app.',
  },
  digestMessage: {
    title: 'New in {{name, possessive}} journal',
    subtitles: { daily: 'Your daily update', weekly: 'Your weekly update' },
    counts: {
      memory_one: '{{count}} new memory',
      memory_other: '{{count}} new memories',
      comment_one: '{{count}} new comment',
      comment_other: '{{count}} new comments',
      recap_one: '{{count}} new recap',
      recap_other: '{{count}} new recaps',
    },
    open: 'See what is new',
    footer: 'You chose this email in Minnebo. We only write when something is new.',
  },
  unsubscribe: {
    submit: 'Stop these emails',
    title: 'Stop these emails?',
    message:
      'You will get no more emails about what is new in this journal. You can still open it as usual.',
    doneTitle: 'No more of these emails',
    doneMessage:
      'You can turn them on again under Family in the app, or under Email in the journal here.',
  },
  accountDeletion: {
    title: 'Delete account',
    message: 'Enter the email address of your Minnebo account, and we will send you a code.',
    warning:
      'The account is deleted with its hearts, its comments and the journals it owns, and their members lose access. To leave a journal to another owner, first hand it over in the app.\n\nMemories you shared in someone else’s journal stay there. Your phones keep their own copy.',
    subscription:
      'If you pay for Premium, cancel it in the app store where you bought it. Deleting the account does not end it.',
    doneTitle: 'Your account is deleted',
    noAccountTitle: 'There is no account to delete',
    noAccountMessage: 'No Minnebo account has the address {{email}}.',
  },
  errorPage: {
    title: 'That did not work',
    otherOrigin: 'This did not come from Minnebo’s own page. Open the page and try again.',
  },
};
