import AnchoredList from '../../src/adapters/AnchoredList.js';
import DatePicker from './DatePicker.js';
import { createFakeAudio } from './media/audio.js';
import { createFakeVideoCamera } from './media/videoCamera.js';
import VideoPlayer from './media/VideoPlayer.js';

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
