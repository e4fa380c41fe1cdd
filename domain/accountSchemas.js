import { z } from 'zod';
import { normalizeLine } from './text.js';

const MAX_DEVICE_NAME_LENGTH = 60;

// The user cannot correct a device's name, so a long one is shortened instead of rejected.
export const deviceNameSchema = z
  .string()
  .overwrite((name) => normalizeLine(name.slice(0, MAX_DEVICE_NAME_LENGTH)))
  .nullish();
