import '../nativeMocks/install.js';
import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import VideoCamera from '../../../../src/adapters/media/VideoCamera.js';

jest.mock('expo-camera', () => ({ CameraView: jest.fn(() => null) }));

function renderCamera({ recordedUri = 'file:///a.mov', onError } = {}) {
  const ref = createRef();
  render(<VideoCamera ref={ref} facing="back" onError={onError} />);
  const [nativeProps] = CameraView.mock.lastCall;
  const nativeCamera = {
    recordAsync: jest.fn(async () => ({ uri: recordedUri })),
    stopRecording: jest.fn(),
  };
  nativeProps.ref.current = nativeCamera;
  return { camera: ref.current, nativeCamera, nativeProps };
}

test('recordVideo records H.264 up to maxDurationSec', async () => {
  const { camera, nativeCamera } = renderCamera();

  await camera.recordVideo({ maxDurationSec: 20 });

  expect(nativeCamera.recordAsync).toHaveBeenCalledWith({ maxDuration: 20, codec: 'avc1' });
});

test.each([
  ['file:///a.mov', 'video/quicktime'],
  ['file:///a.mp4', 'video/mp4'],
])('the recording %s has contentType %s', async (recordedUri, expectedContentType) => {
  const { camera } = renderCamera({ recordedUri });

  const asset = await camera.recordVideo({ maxDurationSec: 20 });

  expect(asset).toMatchObject({
    type: 'video',
    uri: recordedUri,
    contentType: expectedContentType,
  });
});

test('stopRecording stops the native recording', () => {
  const { camera, nativeCamera } = renderCamera();

  camera.stopRecording();

  expect(nativeCamera.stopRecording).toHaveBeenCalledTimes(1);
});

test('a mount failure reaches onError as an Error', () => {
  const onError = jest.fn();
  const { nativeProps } = renderCamera({ onError });

  nativeProps.onMountError({ message: 'Camera is in use' });

  expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'));
});
