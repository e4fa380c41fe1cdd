import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

const CONTENT_TYPE = 'video/mp4';
const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

export default function VideoCamera({ ref, facing, style, onReady, onError }) {
  const videoRef = useRef(null);
  const recorderRef = useRef(null);
  const reportError = useEffectEvent((error) => onError(error));

  useEffect(() => {
    const video = videoRef.current;
    const facingMode = facing === 'front' ? 'user' : 'environment';
    const streamPromise = navigator.mediaDevices
      .getUserMedia({ audio: true, video: { facingMode } })
      .then((stream) => {
        video.srcObject = stream;
        return stream;
      })
      .catch((error) => {
        reportError(error);
      });
    return () => {
      streamPromise.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    };
  }, [facing]);

  useImperativeHandle(ref, () => ({
    recordVideo({ maxDurationSec }) {
      recorderRef.current = new MediaRecorder(videoRef.current.srcObject, {
        mimeType: CONTENT_TYPE,
      });
      return recordAsset(recorderRef.current, maxDurationSec);
    },
    stopRecording: () => recorderRef.current?.stop(),
  }));

  return (
    <View style={style}>
      <video ref={videoRef} autoPlay muted style={VIDEO_STYLE} onPlaying={() => onReady()} />
    </View>
  );
}

async function recordAsset(recorder, maxDurationSec) {
  recorder.start();
  const timer = setTimeout(() => recorder.stop(), maxDurationSec * 1000);
  const { data } = await new Promise((resolve) => {
    recorder.addEventListener('dataavailable', resolve);
  });
  clearTimeout(timer);
  return {
    type: 'video',
    uri: URL.createObjectURL(data),
    contentType: CONTENT_TYPE,
    fileName: null,
    exif: null,
    durationSec: null,
  };
}
