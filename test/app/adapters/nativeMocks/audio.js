import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'expo';
import { Platform } from 'react-native';

// The native half of expo-audio. Where iOS and Android differ, it has the stricter behaviour.

export const audioSystem = {
  mode: {},
  isSessionActive: false,
  isPlaybackEnabled: true,
  recorder: null,
  players: [],
};

class AudioRecorder extends EventEmitter {
  id = randomUUID();
  uri = 'file:///cache/recording.m4a';
  isPrepared = false;
  isRecording = false;
  durationMillis = 0;
  metering = -160;

  constructor() {
    super();
    audioSystem.recorder = this;
  }

  async prepareToRecordAsync(options) {
    if (this.isPrepared) throw new Error('AudioRecorder has already been prepared');
    audioSystem.isSessionActive = true;
    this.isPrepared = true;
    if (options) this.uri = `file:///cache/recording-${randomUUID()}${options.extension}`;
  }

  record() {
    if (!audioSystem.mode.allowsRecording) throw new Error('Recording not allowed on iOS');
    this.isRecording = this.isPrepared;
  }

  getStatus() {
    return { durationMillis: this.durationMillis, metering: this.metering };
  }

  async stop() {
    Object.assign(this, { isPrepared: false, isRecording: false, durationMillis: 0 });
  }

  release() {}
}

class AudioPlayer extends EventEmitter {
  id = randomUUID();
  // The file has loaded, and has its duration, once it plays.
  duration = 0;
  currentTime = 0;
  playing = false;
  isReleased = false;

  constructor() {
    super();
    audioSystem.players.push(this);
  }

  get currentStatus() {
    const { id, playing, currentTime, duration } = this;
    return { id, playing, currentTime, duration };
  }

  updateStatus(changes) {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released');
    Object.assign(this, changes);
    this.emit('playbackStatusUpdate', this.currentStatus);
  }

  play() {
    if (!audioSystem.isPlaybackEnabled) return;
    audioSystem.isSessionActive = true;
    this.duration = 10;
    this.updateStatus({ playing: this.currentTime < this.duration });
  }

  pause() {
    this.updateStatus({ playing: false });
  }

  async seekTo(currentTime) {
    this.updateStatus({ currentTime: Math.min(currentTime, this.duration) });
  }

  release() {
    Object.assign(this, { isReleased: true, playing: false });
  }
}

async function setAudioModeAsync(mode) {
  if (mode.allowsRecording && !mode.playsInSilentMode) throw new Error('Impossible audio mode');
  audioSystem.mode = mode;
}

async function setIsAudioActiveAsync(isActive) {
  audioSystem.isSessionActive = isActive;
  if (Platform.OS === 'android') audioSystem.isPlaybackEnabled = isActive;
  if (isActive) return;
  audioSystem.players.filter(({ playing }) => playing).forEach((player) => player.pause());
  if (audioSystem.recorder) audioSystem.recorder.isRecording = false;
}

export default { AudioPlayer, AudioRecorder, setAudioModeAsync, setIsAudioActiveAsync };
