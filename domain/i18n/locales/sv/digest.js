export default {
  digest: {
    title: 'Mejl om nytt i dagboken',
    hint: 'Vi mejlar bara när något är nytt, och aldrig med foton eller text ur dagboken.',
    frequencies: { daily: 'Varje dag', weekly: 'Varje vecka', none: 'Inga mejl' },
  },
};
