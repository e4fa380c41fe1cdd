import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'expo';

// The native half of expo-audio. Where iOS and Android differ, it has the stricter behaviour.

export const audioSystem = { mode: {}, recorder: null, players: [] };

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
  duration = 10;
  currentTime = 0;
  playing = false;
  isReleased = false;

  constructor() {
    super();
    audioSystem.players.push(this);
  }

  get currentStatus() {
    return { id: this.id, playing: this.playing, currentTime: this.currentTime };
  }

  updateStatus(changes) {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released');
    Object.assign(this, changes);
    this.emit('playbackStatusUpdate', this.currentStatus);
  }

  play() {
    this.updateStatus({ playing: this.currentTime < this.duration });
  }

  pause() {
    this.updateStatus({ playing: false });
  }

  async seekTo(currentTime) {
    this.updateStatus({ currentTime });
  }

  release() {
    this.isReleased = true;
  }
}

async function setAudioModeAsync(mode) {
  if (mode.allowsRecording && !mode.playsInSilentMode) throw new Error('Impossible audio mode');
  audioSystem.mode = mode;
}

export default { AudioPlayer, AudioRecorder, setAudioModeAsync };
