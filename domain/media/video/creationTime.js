import { DAY_MS, getLocalDateTime, isCalendarDate } from '../../calendarDate.js';
import {
  decodeFourCharacterCode,
  getBox,
  listBoxes,
  parseChildBoxes,
  readBoxTree,
  readText,
  readUint,
  readVersion,
} from './boxes.js';
import { UNSUPPORTED_VIDEO_CODE } from './errors.js';

const CREATION_DATE_KEY = 'com.apple.quicktime.creationdate';
// Older iPhones write `©day`, and an iPhone's MP4 export writes `date`.
const USER_DATA_DATE_TYPES = ['©day', 'date'];
const DATE_TIME_PATTERN = /(\d{4}-\d\d-\d\d)T((?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d)(?:\.\d+)?(Z?)/;
const KEY_ENTRIES_OFFSET = 8;
const MAX_TEXT_BYTES = 64;

const HEADER_TIME_OFFSET = 4;
const HEADER_EPOCH_MS = Date.UTC(1904, 0, 1);
// A clock that was never set starts in 1904, 1970, 1980 or 2000, or on 2001-01-01.
const MIN_TIMESTAMP_MS = Date.UTC(2002, 0, 1);

/**
 * Returns when the uncleaned video `file` was recorded, as `YYYY-MM-DDTHH:mm:ss`: QuickTime's local
 * creation date, else the movie header's UTC time in the device's time zone, else null.
 */
export async function readCreationTime(file, now) {
  const moov = await ignoreFormatError(async () => getBox(await readBoxTree(file), 'moov'));
  if (!moov) return null;
  for (const readTime of [readKeyedTime, readUserDataTime, readHeaderTime]) {
    const time = await ignoreFormatError(() => readTime(moov));
    if (time && isPlausibleTime(time, now)) {
      return time.wallClockTime ?? getLocalDateTime(time.timestampMs);
    }
  }
  return null;
}

/** Malformed metadata must not reject a video that plays. */
async function ignoreFormatError(readValue) {
  try {
    return await readValue();
  } catch (error) {
    if (error.code === UNSUPPORTED_VIDEO_CODE) return null;
    throw error;
  }
}

/** A wall clock in another time zone can be up to a day ahead of `now`. */
function isPlausibleTime({ timestampMs }, now) {
  return timestampMs >= MIN_TIMESTAMP_MS && timestampMs <= now.getTime() + DAY_MS;
}

function readKeyedTime(moov) {
  const metaBoxes = [...moov.children, ...listUserData(moov)].filter(({ type }) => type === 'meta');
  return metaBoxes.flatMap(listCreationDateItems).map(parseDateTime).find(Boolean);
}

/** `keys` lists the names. The type of an `ilst` item is the 1-based index of its name. */
function listCreationDateItems(meta) {
  // In MP4, `meta` starts with a zero version and flags. In QuickTime, it starts with a box.
  const container = { children: parseChildBoxes(meta, readUint(meta, 0) === 0 ? 4 : 0) };
  const keyIndex = listBoxes(container, 'keys')
    .flatMap((keys) => parseChildBoxes(keys, KEY_ENTRIES_OFFSET))
    .findIndex((key) => readText(key, MAX_TEXT_BYTES) === CREATION_DATE_KEY);
  return listBoxes(container, 'ilst')
    .flatMap((ilst) => parseChildBoxes(ilst, 0))
    .filter((item) => item.type === decodeFourCharacterCode(keyIndex + 1));
}

function readUserDataTime(moov) {
  return listUserData(moov)
    .filter(({ type }) => USER_DATA_DATE_TYPES.includes(type))
    .map(parseDateTime)
    .find(Boolean);
}

function listUserData(moov) {
  return listBoxes(moov, 'udta').flatMap((udta) => parseChildBoxes(udta, 0));
}

function readHeaderTime(moov) {
  const mvhd = getBox(moov, 'mvhd');
  const seconds = readUint(mvhd, HEADER_TIME_OFFSET, readVersion(mvhd) === 1 ? 8 : 4);
  return { timestampMs: HEADER_EPOCH_MS + seconds * 1000, wallClockTime: null };
}

/** Searches the payload, because the fields before the text differ between the box types. */
function parseDateTime(box) {
  const [, date, time, utcSuffix] = DATE_TIME_PATTERN.exec(readText(box, MAX_TEXT_BYTES)) ?? [];
  if (!isCalendarDate(date)) return null;
  const dateTime = `${date}T${time}`;
  return { timestampMs: Date.parse(`${dateTime}Z`), wallClockTime: utcSuffix ? null : dateTime };
}
