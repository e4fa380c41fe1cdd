export default {
  family: {
    unnamedMember: 'Family member',
  },
  join: {
    heading: 'Follow along',
    message: 'With an invite you see the memories that the family shares.',
    namePlaceholder: 'Such as Gran',
    accountHint: 'You join as {{email}}. The journal’s owners see this address.',
    submit: 'Join',
  },
  accessRemoved: {
    title: 'Access removed',
  },
  errors: {
    invalid_invite_unknown: 'No invite has this code. Check it and try again.',
    invalid_invite_used: 'This invite has already been used or was cancelled. Ask for a new one.',
    invalid_invite_expired: 'This invite has expired. Ask for a new one.',
    invalid_invite_alreadyMember: 'You have already joined this journal.',
  },
};
