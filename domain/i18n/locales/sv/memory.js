export default {
  memory: {
    kinds: {
      photo: 'Foto',
      video: 'Video',
      voice: 'Röst',
      text: 'Text',
      quote: 'Citat',
      occasion: 'Händelse',
      milestone: 'Milstolpe',
    },
    author: 'Av {{name}}',
  },
};
