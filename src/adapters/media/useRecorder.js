import { RecordingPresets, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { releaseAudioSession, retainAudioSession } from './audioSession.js';
import { pauseActivePlayer, PLAYBACK_AUDIO_MODE } from './usePlayer.js';

// On Android the LOW_QUALITY preset is AMR, which iOS cannot play.
const RECORDING_OPTIONS = { ...RecordingPresets.HIGH_QUALITY, isMeteringEnabled: true };
const RECORDING_AUDIO_MODE = { ...PLAYBACK_AUDIO_MODE, allowsRecording: true };
const IDLE_STATE = { isRecording: false, durationSec: 0, level: 0 };
const KEEP_AWAKE_TAG = 'voiceRecorder';
const POLL_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -60;

export function useRecorder({ onInterrupt }) {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [state, setState] = useState(IDLE_STATE);
  // A repeated call shares the first call's promise: preparing twice throws on Android.
  const startPromiseRef = useRef(null);
  const stopPromiseRef = useRef(null);

  async function startRecording() {
    try {
      startPromiseRef.current ??= startRecorder(recorder);
      await startPromiseRef.current;
    } catch (error) {
      startPromiseRef.current = null;
      releaseAudioSession(recorder);
      throw error;
    }
    stopPromiseRef.current = null;
    setState({ ...IDLE_STATE, isRecording: true });
  }

  function stopRecording() {
    stopPromiseRef.current ??= stopRecorder(recorder, state.durationSec).finally(() => {
      startPromiseRef.current = null;
      releaseAudioSession(recorder);
      setState(IDLE_STATE);
    });
    return stopPromiseRef.current;
  }

  const handleInterruption = useEffectEvent(async () => {
    if (!stopPromiseRef.current) onInterrupt(await stopRecording());
  });

  // The library pauses for a phone call or in the background without an event, and later resumes
  // automatically. The file is unplayable until the recorder stops, so both cases end the
  // recording.
  useEffect(() => {
    if (!state.isRecording) return;
    const timer = setInterval(() => {
      if (recorder.isRecording) setState(readRecorderState(recorder));
      else handleInterruption();
    }, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') handleInterruption();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [recorder, state.isRecording]);

  useEffect(() => () => releaseAudioSession(recorder), [recorder]);
  useWakeLock(state.isRecording);

  return { durationSec: state.durationSec, level: state.level, startRecording, stopRecording };
}

/** The screen timeout would move the app to the background and end the recording. */
function useWakeLock(isEnabled) {
  useEffect(() => {
    if (!isEnabled) return;
    // Both calls reject while Android has no activity, and the recording does not depend on them.
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => {});
    return () => {
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => {});
    };
  }, [isEnabled]);
}

async function startRecorder(recorder) {
  retainAudioSession(recorder);
  pauseActivePlayer();
  await setAudioModeAsync(RECORDING_AUDIO_MODE);
  // Without options, iOS overwrites the previous recording's file.
  await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
  recorder.record();
}

async function stopRecorder(recorder, polledDurationSec) {
  // durationMillis is 0 once the recorder has stopped, which the system can already have done.
  const durationSec = recorder.getStatus().durationMillis / 1000 || polledDurationSec;
  await recorder.stop();
  const { uri } = recorder;
  await setAudioModeAsync(PLAYBACK_AUDIO_MODE);
  return { type: 'audio', uri, contentType: 'audio/mp4', fileName: null, exif: null, durationSec };
}

function readRecorderState(recorder) {
  const { durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
  const level = Math.min(Math.max(1 - metering / SILENCE_DECIBELS, 0), 1);
  return { isRecording: true, durationSec: durationMillis / 1000, level };
}
