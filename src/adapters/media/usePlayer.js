import { useEventListener } from 'expo';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useRef } from 'react';
import { releaseAudioSession, retainAudioSession } from './audioSession.js';

// On iOS, setAudioModeAsync resets every field that a mode omits.
export const PLAYBACK_AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'doNotMix' };

// Without keepAudioSessionActive, iOS deactivates the audio session 100 ms after a pause, which
// stops a recording that has just started.
const PLAYER_OPTIONS = { updateInterval: 200, keepAudioSessionActive: true };
// The final position can fall a few milliseconds short of the duration.
const END_TOLERANCE_SEC = 0.1;

let activePlayer = null;

/** Only one recording plays at a time, and none while the microphone is recording. */
export function pauseActivePlayer() {
  if (!activePlayer) return;
  activePlayer.pause();
  clearActivePlayer(activePlayer);
}

function clearActivePlayer(player) {
  if (activePlayer === player) activePlayer = null;
  releaseAudioSession(player);
}

async function startPlayer(player) {
  pauseActivePlayer();
  activePlayer = player;
  retainAudioSession(player);
  const hasEnded = player.duration > 0 && player.currentTime >= player.duration - END_TOLERANCE_SEC;
  if (hasEnded) await player.seekTo(0);
  await setAudioModeAsync(PLAYBACK_AUDIO_MODE);
  // In the meantime the player can have been released, or another one started.
  if (activePlayer === player) player.play();
}

export function usePlayer(uri, { headers, onError } = {}) {
  const player = useAudioPlayer({ uri, headers }, PLAYER_OPTIONS);
  const latestStatus = useAudioPlayerStatus(player);
  // When `uri` changes, as in a recycled list row, the hook keeps the previous player's status.
  const status = latestStatus.id === player.id ? latestStatus : player.currentStatus;

  // The status also covers the end of the file, and a pause or resumption by the system.
  useEffect(() => {
    if (!status.playing) return;
    retainAudioSession(player);
    return () => releaseAudioSession(player);
  }, [player, status.playing]);

  // Only one update has the error, and React can skip that one when it renders.
  useEventListener(player, 'playbackStatusUpdate', ({ error }) => {
    if (error) onError(error);
  });

  // A player cannot seek before it has loaded its file, which is when it has a duration.
  const pendingPositionRef = useRef(null);
  const hasDuration = status.duration > 0;
  useEffect(() => {
    if (!hasDuration || pendingPositionRef.current === null) return;
    player.seekTo(pendingPositionRef.current);
    pendingPositionRef.current = null;
  }, [player, hasDuration]);

  // Calling a released player throws.
  useEffect(() => () => clearActivePlayer(player), [player]);

  return {
    isPlaying: status.playing,
    positionSec: status.currentTime,
    startPlayback: () => startPlayer(player),
    pausePlayback: async () => player.pause(),
    async seekPlayback(positionSec) {
      if (hasDuration) await player.seekTo(positionSec);
      else pendingPositionRef.current = positionSec;
    },
  };
}
