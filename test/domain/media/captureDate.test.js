import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { isCalendarDate } from '@minnebo/domain/calendarDate.js';
import { parseCaptureDate, parseCaptureTime } from '@minnebo/domain/media/captureDate.js';
import fc from 'fast-check';
import { assertProperty, calendarDateArbitrary } from '../properties.js';
import { setTimeZone, TIME_ZONES } from '../timeZones.js';

const FILE_NAMES_BY_DATE = {
  '2025-09-03': [
    // Cameras
    'IMG_20250903_101112.jpg',
    'IMG20250903101112.jpg',
    '00100lPORTRAIT_00100_BURST20250903101112345_COVER.jpg',
    '20250903_201112(0).heic',
    'VID_20250903_101112.mp4',
    'WIN_20250903_10_11_12_Pro.jpg',
    'DJI_20250903101112_0001_D.MP4',
    '2025-09-03 10.11.12.jpg',
    'Foto 2025-09-03 10 11 12.jpg',
    // Screenshots
    'Screenshot_20250903-101112_Chrome.jpg',
    'Screenshot_2025-09-03-10-11-12-345_com.android.chrome.jpg',
    'Screenshot_2025-09-03-10-11-12-34_6012fa4d4ddec268fc5c7112cbb265e7.jpg',
    'Screenshot 2025-09-03 at 10.11.12\u202fAM.png',
    'Skärmavbild 2025-09-03 kl. 10.11.12.png',
    'Skärmbild 2025-09-03 101112.png',
    'Skärminspelning 2025-09-03 kl. 10.11.12.mov',
    // Messaging apps
    'IMG-20250903-WA0012.jpg',
    'VID-20250903-WA2010.mp4',
    'WhatsApp Image 2025-09-03 at 10.11.12 (1).jpeg',
    'WhatsApp Bild 2025-09-03 kl. 10.11.12_20190101.jpg',
    '00000012-PHOTO-2025-09-03-10-11-12.jpg',
    'signal-2025-09-03-101112_002.jpeg',
    'photo_12_2025-09-03_10-11-12.jpg',
    'viber_bild_2025-09-03_10-11-12-345.jpg',
    // Named by a person
    'Mira 2025-9-3.jpg',
    '2025.09.03 dop.JPG',
    '2025_09_03.png',
    '2025-09-03-2015.jpg',
    '3 september 2025.jpg',
    '3 sep. 2025 10_11_12.png',
    '03SEP2025.jpg',
    '3-Sep-2025-10-11.jpg',
    'Sep 3 2025-10-11-12.jpg',
    'Maj 1 2025_09_03.jpg',
    'Sept 3, 2025.jpg',
    'September 3rd 2025.jpg',
    'Mira 2 years 2025 - Sep 3, 2025.jpg',
  ],
  '2025-12-18': [
    'ScreenRecording_12-18-2025 10-11-12_1.MP4',
    'photo_7@18-12-2025_10-11-12.jpg',
    '18-12-2025-10-11-12.jpg',
    '18.12.2025.jpg',
    '18 12 2025.jpg',
    '2025-12-18-1930.jpg',
  ],
  '2025-05-05': ['05-05-2025.jpg', '5 maj 2025.jpg', '5th May 2025.jpg'],
  '2025-10-01': ['1 okt 2025.jpg', '1 Oktober 2025.jpg', 'Oct 1 2025.jpg'],
};

const UNDATED_FILE_NAMES = [
  'IMG_4821.JPG',
  'IMG_2025.HEIC',
  'DSC02010.JPG',
  'P1020304.JPG',
  '1000020250.jpg',
  'Snapchat-2010030412.jpg',
  '1000000020250.jpg',
  'PXL_20250231_013000123.jpg',
  'received_2012030412345678.jpeg',
  '20120304-1A2B-4C3D-8E4F-201203041011.jpeg',
  'IMG-ab20120304cdef0123456789abcdef01-V.jpg',
  'IMG_20250231_101112.jpg',
  'Mira december 2025.jpg',
  '',
];

describe('EXIF', () => {
  for (const timeZone of TIME_ZONES) {
    test(`keeps the wall-clock date of a New York photo in ${timeZone}`, (testContext) => {
      setTimeZone(testContext, timeZone);
      const exif = { DateTimeOriginal: '2025:12:18 20:00:00', OffsetTimeOriginal: '-05:00' };

      assert.equal(parseCaptureDate({ exif, fileName: null }), '2025-12-18');
    });
  }

  test('prefers DateTimeOriginal to every other source', () => {
    const exif = {
      DateTimeOriginal: '2020:05:04 18:39:00',
      DateTimeDigitized: '2024:01:02 03:04:05',
    };

    assert.equal(parseCaptureDate({ exif, fileName: 'IMG_20250903.jpg' }), '2020-05-04');
  });

  test('prefers DateTimeDigitized to the file name', () => {
    const exif = { DateTimeDigitized: '2024:01:02 03:04:05' };

    assert.equal(parseCaptureDate({ exif, fileName: 'IMG_20250903.jpg' }), '2024-01-02');
  });

  test('ignores DateTime, which is the time of the last edit', () => {
    assert.equal(parseCaptureDate({ exif: { DateTime: '2024:01:02 03:04:05' } }), null);
  });

  for (const value of ['2025-12-18T20:00:00-05:00', '2025/12/18 20:00:00']) {
    test(`reads the nonstandard value ${value}`, () => {
      assert.equal(parseCaptureDate({ exif: { DateTimeOriginal: value } }), '2025-12-18');
    });
  }

  for (const value of ['0000:00:00 00:00:00', '    :  :     :  :  ', '2025:02:31 10:00:00']) {
    test(`uses the file name when the value is "${value}"`, () => {
      const exif = { DateTimeOriginal: value };

      assert.equal(parseCaptureDate({ exif, fileName: 'IMG_20250903.jpg' }), '2025-09-03');
    });
  }

  test('returns null for a zero value and an undated file name', () => {
    const exif = { DateTimeOriginal: '0000:00:00 00:00:00' };

    assert.equal(parseCaptureDate({ exif, fileName: 'IMG_4821.JPG' }), null);
  });
});

describe('parseCaptureTime', () => {
  test('returns the EXIF time to the second', () => {
    const exif = { DateTimeOriginal: '2020:05:04 18:39:07' };

    assert.equal(parseCaptureTime({ exif }), '2020-05-04T18:39:07');
  });

  test('returns null for a date without a time', () => {
    assert.equal(parseCaptureTime({ exif: { DateTimeOriginal: '2020:05:04' } }), null);
  });
});

describe('file names', () => {
  for (const [expected, fileNames] of Object.entries(FILE_NAMES_BY_DATE)) {
    for (const fileName of fileNames) {
      test(`reads ${expected} from ${fileName}`, () => {
        assert.equal(parseCaptureDate({ exif: null, fileName }), expected);
      });
    }
  }

  for (const fileName of [
    'PXL_20260504_013000123.mp4',
    'PXL_20260503_181112345.PORTRAIT.jpg',
    'FB_IMG_1777818151000.jpg',
    '1777858200000.jpg',
    'August 2 2026-05-03.jpg',
  ]) {
    test(`reads 2026-05-03 from ${fileName} in Los Angeles`, (testContext) => {
      setTimeZone(testContext, 'America/Los_Angeles');

      assert.equal(parseCaptureDate({ fileName }), '2026-05-03');
    });
  }

  for (const fileName of UNDATED_FILE_NAMES) {
    test(`finds no date in "${fileName}"`, () => {
      assert.equal(parseCaptureDate({ exif: null, fileName }), null);
    });
  }

  for (const fileName of ['03-09-2025.jpg', '03-09-2025-10-11-12.jpg']) {
    test(`returns null for the ambiguous order in ${fileName}`, () => {
      assert.equal(parseCaptureDate({ exif: null, fileName }), null);
    });
  }

  test('reads a year-first date whatever four digits follow it', () => {
    const separatorArbitrary = fc.constantFrom('', '-', '_', '.', ' ');
    const timeArbitrary = fc.integer({ min: 1000, max: 2359 });

    assertProperty(
      calendarDateArbitrary,
      separatorArbitrary,
      timeArbitrary,
      (date, separator, time) => {
        const fileName = `IMG_${[...date.split('-'), time].join(separator)}.jpg`;

        assert.equal(parseCaptureDate({ fileName }), date);
      },
    );
  });

  test('never returns an invalid date', () => {
    assertProperty(fc.stringMatching(/^20\d\d-?[01]\d-?[0-3]\d[-_ \d]{0,8}$/), (fileName) => {
      const date = parseCaptureDate({ fileName });

      assert.ok(date === null || isCalendarDate(date));
    });
  });
});
