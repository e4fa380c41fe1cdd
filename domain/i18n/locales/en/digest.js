export default {
  digest: {
    title: 'Email about what is new',
    hint: 'We only write when something is new, and never with photos or text from the journal.',
    frequencies: { daily: 'Every day', weekly: 'Every week', none: 'No email' },
  },
};
