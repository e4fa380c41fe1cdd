import { useEffect, useState } from 'react';
import { useStore } from 'zustand/react';
import { createStore } from 'zustand/vanilla';
import { addListener } from '../listeners.js';
import { createAudioAsset } from './assets.js';

const IDLE_RECORDER = { isRecording: false, durationSec: 0, level: 0 };

/** A recording starts at 1 second, and grows only through `advanceRecording`. */
export function createFakeAudio(disk) {
  const recorder = createStore(() => IDLE_RECORDER);
  const interruptListeners = new Set();
  const errorListeners = new Set();
  const playedUris = [];

  async function startRecording() {
    recorder.setState({ isRecording: true, durationSec: 1, level: 0.5 });
  }

  async function stopRecording() {
    const { isRecording, durationSec } = recorder.getState();
    if (!isRecording) throw new Error('stopRecording was called without an active recording');
    recorder.setState(IDLE_RECORDER);
    return createAudioAsset({ disk }, { durationSec });
  }

  function useRecorder({ onInterrupt }) {
    const { durationSec, level } = useStore(recorder);
    useEffect(() => addListener(interruptListeners, onInterrupt), [onInterrupt]);
    useEffect(() => () => recorder.setState(IDLE_RECORDER), []);
    return { durationSec, level, startRecording, stopRecording };
  }

  function usePlayer(uri, { onError }) {
    const [isPlaying, setIsPlaying] = useState(false);
    const [positionSec, setPositionSec] = useState(0);
    useEffect(() => addListener(errorListeners, onError), [onError]);
    return {
      isPlaying,
      positionSec,
      async startPlayback() {
        playedUris.push(uri);
        setIsPlaying(true);
      },
      pausePlayback: async () => setIsPlaying(false),
      seekPlayback: async (targetPositionSec) => setPositionSec(targetPositionSec),
    };
  }

  return {
    useRecorder,
    usePlayer,

    playedUris,
    failPlayback(message) {
      for (const listener of [...errorListeners]) listener(message);
    },
    isRecording: () => recorder.getState().isRecording,
    advanceRecording(elapsedSec) {
      recorder.setState(({ durationSec }) => ({ durationSec: durationSec + elapsedSec }));
    },
    async interruptRecording() {
      const asset = await stopRecording();
      for (const listener of [...interruptListeners]) listener(asset);
    },
  };
}
