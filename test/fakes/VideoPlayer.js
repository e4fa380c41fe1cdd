import { View } from 'react-native';

export default function VideoPlayer({ uri, headers, label, style, onError }) {
  return (
    <View
      testID="video-player"
      accessible
      aria-label={label}
      uri={uri}
      headers={headers}
      onError={onError}
      style={style}
    />
  );
}
