import { listAddableMediaTypes } from '@minnebo/domain/memory.js';
import { Keyboard } from 'react-native';

/** Returns `{ name, icon, onPress }` for each way to add media to `memory`, the main one first. */
export function listMediaSources(memory, { pickFromLibrary, capturePhoto, openRecorder }) {
  const types = listAddableMediaTypes(memory);
  return [
    types.some((type) => type !== 'audio') &&
      buildSource('chooseFromLibrary', 'images-outline', pickFromLibrary),
    types.includes('photo') && buildSource('takePhoto', 'camera-outline', capturePhoto),
    types.includes('video') &&
      buildSource('recordVideo', 'videocam-outline', () => openRecorder('video')),
    types.includes('audio') &&
      buildSource('recordVoice', 'mic-outline', () => openRecorder('audio')),
  ].filter(Boolean);
}

function buildSource(name, icon, openSource) {
  return {
    name,
    icon,
    onPress() {
      Keyboard.dismiss();
      openSource();
    },
  };
}
