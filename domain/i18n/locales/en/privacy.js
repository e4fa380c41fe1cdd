export default {
  privacy: {
    device: {
      title: 'Your journal starts on this phone',
      text: 'Minnebo has no public feed, advertising or analytics, and the app contacts only its own server. Before you start signing in, it sends nothing except a report that you submit.',
    },
    backups: {
      title: 'Backups and exports',
      text: 'An iPhone’s own backup includes the journal. Android’s cloud backup does not, but a transfer to a new phone can. Whoever gets one of your exports can open the memories in it.',
    },
    account: {
      title: 'Your account',
      text: 'The server keeps your email address, the name you choose, your language, your Premium receipts, and the model and last use of each signed-in device. It checks a Google Play receipt with Google, and logs when your account makes a request.',
    },
    sync: {
      title: 'Sync is your choice',
      text: 'Sync starts when you turn it on, sign in to get your journal back, invite someone or join a journal. It stores your whole journal on the server, including private memories, letters and their recovery codes. Synced content is not end-to-end encrypted, so the people who run the server can read it, even a locked letter.',
    },
    family: {
      title: 'What your family sees',
      text: 'Members see the child’s name, birth date and photo, shared memories with their hearts and comments, sent recaps and each other’s names. Only the owners see their email addresses. No member sees your private memories, letters or yearbooks.\n\nAn owner can export every shared memory. Unless it is another owner’s, they can also edit it, and hide or delete it even for its author. When you hide or delete something shared, Minnebo tells the server as soon as you are online and signed in, even with sync off, and until then says that the family can still see it. It leaves a member’s phone at that phone’s next sync. A removed member’s phone deletes the family’s memories at its next sync.\n\nA recap that you email travels as ordinary email. Emails, screenshots and saved copies cannot be taken back.',
    },
    browser: {
      title: 'Email and the family page',
      text: 'If you choose an email about what is new, it holds the child’s name, counts and a link, and no text or photos. Members can also read what is shared in a web browser. That page uses cookies only for the sign-in and the language, and never shows anything private.',
    },
    media: {
      title: 'Location',
      text: 'Minnebo never asks where you are. Photos and videos are saved without their location. If it cannot be removed from a video, Minnebo tells you. Some dashboard cameras and drones store the location in the picture itself, and there it stays.',
    },
    suggestions: {
      title: 'Suggested text',
      text: 'Suggested titles and recap stories are written on this phone. Nothing is sent anywhere to write them.',
    },
    reports: {
      title: 'Reports',
      text: 'A report sends your reason, your note, the memory’s title and text and a small copy of its first picture to the people who run Minnebo, even if the memory is private. A report of a comment sends that comment instead of the memory. If you are signed in, they also see your email address. A report is deleted after 90 days, or sooner if the memory is deleted from the server for good.',
    },
    deletion: {
      title: 'Deleting your data',
      text: 'The server keeps a deleted memory or a child’s deleted journal for 30 days, so that you can restore it.\n\nDelete all data cannot be undone. It empties the app on this phone. If you are signed in, it first deletes your account and the journals you own from the server. Memories you shared in someone else’s journal stay there, but your hearts and comments are deleted. Reports sent without an account can stay for up to 90 days.\n\nDeleted data can remain on the server’s disks and in its backups. Your other phones, phone backups and exports keep their copies. Signing out or turning off sync deletes nothing.',
    },
  },
  deleteAllData: {
    confirmationWord: 'DELETE',
    deviceWarning:
      'Every child, memory, photo, video, recording, recap, yearbook and letter in Minnebo on this phone is deleted.',
    accountWarning:
      'Everything in Minnebo on this phone is deleted. So is the account {{email}} with the journals it owns, and their members lose access. Memories you shared in someone else’s journal stay there. Your other phones keep their own copy.',
    signInFirst:
      'You are signed out. Sign in first to also delete your account and what it has synced.',
    subscription:
      'This does not end your subscription. Cancel it in the app store where you bought it.',
    remainingTitle: 'Some data stays on the server',
    remainingMessages: {
      signedOut:
        'You are signed out, so only this phone is emptied. Your account and anything it has synced are not deleted.',
      otherAccount:
        'This journal was synced with an account other than {{email}}. That account and its copy are not deleted.',
      unsentPrivacyChanges:
        'Someone else’s journal still has a memory that you deleted or made private. Sync first, or it stays there.',
    },
    remainingConfirm: 'Delete anyway',
    accountDeleted: 'Your account and the data on this phone are deleted',
    deviceDeleted: 'The data on this phone is deleted',
    cacheRemains:
      'Your journal is deleted, but some temporary files could not be deleted. They may hold photos or an export. Uninstall Minnebo to remove them.',
  },
  errors: {
    deletion_failed:
      'The server could not be reached or did not confirm the deletion, so your data may still be there. Nothing on this phone was deleted. Please try again later.',
    deletion_failed_offline:
      'You are offline, so your account could not be deleted. Nothing on this phone was deleted. Connect to the internet and try again.',
    deletion_failed_unauthenticated:
      'You have been signed out, and nothing on this phone was deleted. Sign in and try again.',
    deletion_incomplete: 'Some data on this phone could not be deleted. Please try again.',
  },
};
