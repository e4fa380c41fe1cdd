export default {
  digest: {
    title: 'Mejl om det som är nytt',
    hint: 'Skickas bara när något är nytt, och innehåller varken foton eller text ur dagboken.',
    frequencies: { daily: 'Varje dag', weekly: 'Varje vecka', none: 'Inga mejl' },
  },
};
