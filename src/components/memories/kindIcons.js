export const KIND_ICONS = {
  photo: 'image-outline',
  video: 'videocam-outline',
  voice: 'mic-outline',
  text: 'document-text-outline',
  quote: 'chatbubble-outline',
  occasion: 'gift-outline',
  milestone: 'star-outline',
};
