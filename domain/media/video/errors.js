import { AppError } from '../../errors.js';

export const UNSUPPORTED_VIDEO_CODE = 'video_unsupported';

/** The error for a file that is not MP4, QuickTime or 3GP, or whose samples cannot be located. */
export function createFormatError(message) {
  return new AppError(UNSUPPORTED_VIDEO_CODE, message);
}
