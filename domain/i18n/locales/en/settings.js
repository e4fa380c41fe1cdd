export default {
  settings: {
    privacy: 'Privacy',
  },
};
