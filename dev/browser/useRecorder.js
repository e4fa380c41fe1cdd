import { useRecorder as useDeviceRecorder } from '../../src/adapters/media/useRecorder.js';

/** In a browser, expo-audio records WebM in place of MPEG-4. */
export function useRecorder({ onInterrupt }) {
  const recorder = useDeviceRecorder({ onInterrupt: (asset) => onInterrupt(labelAsWebm(asset)) });
  return { ...recorder, stopRecording: async () => labelAsWebm(await recorder.stopRecording()) };
}

function labelAsWebm(asset) {
  return { ...asset, contentType: 'audio/webm' };
}
