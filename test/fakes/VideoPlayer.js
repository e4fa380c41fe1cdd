import { View } from 'react-native';

export default function VideoPlayer({ uri, label, style }) {
  return <View testID="video-player" accessible aria-label={label} uri={uri} style={style} />;
}
