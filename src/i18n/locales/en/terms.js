export default {
  terms: {
    lastUpdated: 'Last updated {{date, longDate}}',
    license: {
      title: 'Using Minnebo',
      text: 'By using Minnebo, you accept these terms. The app is for adults who keep or follow a child’s journal, and you may use it on your own phones for private purposes. The terms of the app store where you got it also apply.',
    },
    content: {
      title: 'Your memories are yours',
      text: 'You keep all rights to what you save. When you sync, share or send a report, you allow us to store that content and pass it on for that purpose only. The Privacy page says who can read it.',
    },
    conduct: {
      title: 'Sharing with care',
      text: 'Share only what you have the right to share, and respect the child and everyone else who appears in it. Illegal, abusive or hateful content is not allowed, nor is anything that exploits a child.\n\nYou can report any memory, and a journal’s owner can remove any member. We may delete content or accounts that break these rules.',
    },
    premium: {
      title: 'Premium',
      text: 'Premium is a monthly or annual subscription. You see the price before you buy, and pay through your app store account. It renews automatically unless you cancel in the app store at least 24 hours before the period ends. The app store also handles refunds.\n\nEverything you have saved stays when Premium ends.',
    },
    backups: {
      title: 'Keep a copy',
      text: 'Without sync or a backup, your journal is only on this phone, and we cannot bring it back if the phone is lost. Sync has a storage limit and can be unavailable at times, so make an export now and then. If you write letters, keep their recovery code too.',
    },
    liability: {
      title: 'Our responsibility',
      text: 'We cannot promise that Minnebo is free of faults. Milestone information is general and is not medical advice, and suggested text can be wrong. As far as the law allows, we are not liable for indirect loss. Nothing here limits your legal rights as a consumer.',
    },
    termination: {
      title: 'Leaving, and new terms',
      text: 'You can export your journal and delete your data and account in Settings at any time. That does not cancel a subscription, and neither does removing the app.\n\nIf these terms change, the new ones appear here when you update the app.',
    },
  },
};
