export default {
  settings: {
    privacy: 'Integritet',
  },
};
