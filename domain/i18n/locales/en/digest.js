export default {
  digest: {
    title: 'Email about what is new',
    hint: 'Sent only when something is new. It holds no photos or text from the journal.',
    frequencies: { daily: 'Every day', weekly: 'Every week', none: 'No email' },
  },
};
