import AnchoredList from '../../src/adapters/AnchoredList.js';
import { createFakeAudio } from './audio.js';
import DatePicker from './DatePicker.js';
import { createFakeVideoCamera } from './videoCamera.js';
import VideoPlayer from './VideoPlayer.js';

/** Returns the component and hook adapters, which `createFakeAdapters` leaves out. */
export function createFakeReactAdapters(disk) {
  return {
    audio: createFakeAudio(disk),
    AnchoredList,
    DatePicker,
    VideoPlayer,
    ...createFakeVideoCamera(disk),
  };
}
