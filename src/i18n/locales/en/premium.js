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
        'A purchase would add Premium for {{names}}, and room for more children of your own.',
      noPurchase: 'A purchase would only add Premium to journals that you start yourself.',
    },
    reasons: {
      children: 'The free plan has room for one child.',
      photos: 'The free plan allows one photo per memory.',
      videoDurationSec: 'This video is longer than the free plan’s {{videoDurationSec}} seconds.',
      voiceMemories: 'The free plan has room for {{voiceMemories}} voice memories per child.',
      members: 'The free plan lets you invite one family member.',
      occasions:
        'Occasions gather photos, videos and sound in one memory. They are part of Premium.',
      onThisDay: 'On This Day is part of Premium.',
      customMilestones: 'Your own milestones are part of Premium.',
      recaps: 'Recaps are part of Premium.',
      yearbooks: 'Yearbooks are part of Premium.',
      letters: 'Letters are part of Premium.',
    },
    benefits: {
      media: 'Occasions, and {{photos}} photos per memory',
      recordings: 'Videos of {{videoDurationMin}} minutes and {{voiceMemories}} voice memories',
      stories: 'Recaps, yearbooks and On This Day',
      letters: 'Time-capsule letters and your own milestones',
      family: 'Up to {{children}} children and {{members}} family members',
    },
    products: { monthly: 'Monthly · {{priceText}}', annual: 'Annual · {{priceText}}' },
    restore: 'Restore purchase',
    checkAccount: 'Check my account for Premium',
    signInHint: 'You sign in first, which does not turn on sync.',
    activeSubscription:
      'Premium is active until {{date, longDate}}. You change or cancel the subscription in the app store where you bought it.',
    nothingToRestore: 'No active subscription was found.',
    activated: 'Premium is active',
    storeUnavailable: 'Purchases are not available in this version of Minnebo.',
    terms:
      'Renews until you cancel it in the app store. Everything you save stays if Premium ends.',
  },
  errors: {
    store_failed: 'The app store could not complete this. Please try again.',
    purchase_unverified:
      'Your purchase went through, but Minnebo could not confirm it yet. It tries again the next time you open the app, so you do not need to buy again.',
    invalid_receipt:
      'This purchase could not be confirmed. It may belong to another Minnebo account. If so, sign in with that email.',
  },
};
