import { setIsAudioActiveAsync } from 'expo-audio';
import { useEffect, useId } from 'react';
import { Platform } from 'react-native';

// On iOS, the players, the recorder and the camera activate one shared audio session, and another
// app's music resumes only after its deactivation. Deactivation stops all of them, so each one is
// an owner of the session while it runs.

// Lets the last owner's playback stop, and avoids a deactivation between consecutive owners.
const DEACTIVATION_DELAY_MS = 500;

const owners = new Set();
let deactivationTimerId = null;

export function retainAudioSession(owner) {
  clearTimeout(deactivationTimerId);
  owners.add(owner);
}

export function releaseAudioSession(owner) {
  const wasOwner = owners.delete(owner);
  // Android abandons the audio focus by itself, and a deactivation there disables all playback.
  if (wasOwner && owners.size === 0 && Platform.OS === 'ios') {
    deactivationTimerId = setTimeout(deactivateAudioSession, DEACTIVATION_DELAY_MS);
  }
}

/** Retains the audio session while the calling component is mounted. */
export function useAudioSession() {
  const owner = useId();
  useEffect(() => {
    retainAudioSession(owner);
    return () => releaseAudioSession(owner);
  }, [owner]);
}

function deactivateAudioSession() {
  // A rejection only leaves the other app's music paused.
  setIsAudioActiveAsync(false).catch(() => {});
}
