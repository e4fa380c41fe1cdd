export default {
  premium: {
    title: 'Minnebo Premium',
    yourPlan: 'Your plan',
    status: {
      free: { title: 'Free', subtitle: 'See what Premium adds' },
      premium: {
        title: 'Premium',
        subtitle: 'Active until {{date, longDate}}',
        subtitle_monthly: 'Monthly plan, active until {{date, longDate}}',
        subtitle_annual: 'Annual plan, active until {{date, longDate}}',
      },
      lapsed: {
        title: 'Free',
        subtitle: 'Premium ended on {{date, longDate}}. Everything you saved is still here.',
      },
    },
    coverage: {
      byOthers: '{{name, possessive}} journal has Premium through {{names}}.',
      byUser: 'Your Premium covers {{name, possessive}} journal for all its owners.',
      none: 'One owner’s Premium is enough for {{name, possessive}} journal.',
      ownersOnly: 'Only an owner can give {{name, possessive}} journal Premium.',
      purchase:
        'If you subscribe, you get Premium for {{names}}, and room for more children of your own.',
      noPurchase: 'If you subscribe, it only adds Premium to journals that you start yourself.',
    },
    headline: 'More to keep, and to give',
    headline_children: 'Room for every sibling',
    headline_photos: 'Keep all the good ones',
    headline_videoDurationSec: 'Keep the whole video',
    headline_voiceMemories: 'Keep more of that voice',
    headline_members: 'Invite the whole family',
    headline_occasions: 'The whole day, together',
    headline_onThisDay: 'Remember this day?',
    headline_customMilestones: 'Your very own milestones',
    headline_recaps: 'Every week has a story',
    headline_yearbooks: 'A year to hold in your hands',
    headline_letters: 'Write now, open later',
    summary: 'Yearbooks, recaps, letters and longer videos.',
    recapTitle: '{{name, possessive}} week',
    letterTitle: 'To {{name}}',
    reasons: {
      children: 'The free plan has room for one child, and Premium for {{premium.children}}.',
      photos:
        'The free plan has room for one photo per memory, and Premium for {{premium.photos}}.',
      videoDurationSec:
        'This video is longer than the free plan’s {{free.videoDurationSec}} seconds.',
      voiceMemories:
        'The free plan has room for {{free.voiceMemories}} voice memories per child, and Premium for {{premium.voiceMemories}}.',
      members: 'The free plan has room for one family member, and Premium for {{premium.members}}.',
      occasions: 'Occasions gather photos, videos and sound in one memory.',
      onThisDay: 'On This Day brings back what happened on today’s date.',
      customMilestones: 'Add the firsts that are on nobody’s list but yours.',
      recaps: 'Recaps turn a week, a month or a year into a short story for the family.',
      yearbooks: 'Twelve chapters in a PDF to print or share.',
      letters: 'A letter stays locked until the day you choose.',
    },
    benefits: {
      title: 'All this is in Premium',
      media: 'Occasions, and {{photos}} photos per memory',
      recordings: '{{videoDurationMin}}-minute videos and {{voiceMemories}} voice memories',
      stories: 'Recaps, yearbooks and On This Day',
      letters: 'Time-capsule letters and your own milestones',
      family: 'Up to {{children}} children and {{members}} family members',
    },
    products: { monthly: 'Monthly · {{priceText}}', annual: 'Annual · {{priceText}}' },
    restore: 'Restore purchase',
    checkAccount: 'Check my account for Premium',
    signInHint: 'You need an account, but syncing is still your choice.',
    activeSubscription:
      'Premium is active until {{date, longDate}}. You change or cancel the subscription in the app store where you bought it.',
    nothingToRestore: 'We found no subscription to restore.',
    activated: 'Premium is active',
    storeUnavailable: 'You cannot buy Premium in this version of Minnebo.',
    terms:
      'Premium renews automatically until you cancel in the app store. Everything you save stays if it ends.',
  },
  errors: {
    store_failed: 'The app store could not complete this. Please try again.',
    purchase_unverified:
      'Your purchase went through, but Minnebo could not confirm it yet. It tries again the next time you open the app, so you do not need to buy again.',
    invalid_receipt:
      'We could not confirm this purchase. It may belong to another Minnebo account. If so, sign in with that email.',
  },
};
