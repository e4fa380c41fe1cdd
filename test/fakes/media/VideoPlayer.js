import { View } from 'react-native';

export default function VideoPlayer({ uri, headers, label, isPaused = false, style, onError }) {
  return (
    <View
      testID="video-player"
      accessible
      aria-label={label}
      uri={uri}
      headers={headers}
      isPaused={isPaused}
      onError={onError}
      style={style}
    />
  );
}
