export default {
  memory: {
    kinds: {
      photo: 'Photo',
      video: 'Video',
      voice: 'Voice',
      text: 'Text',
      quote: 'Quote',
      occasion: 'Occasion',
      milestone: 'Milestone',
    },
    author: 'By {{name}}',
  },
};
