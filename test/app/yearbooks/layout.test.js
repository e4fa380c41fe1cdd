import fc from 'fast-check';
import { getBounds, layOutPhotos } from '../../../src/services/yearbooks/layout/photoLayout.js';
import { wrapText } from '../../../src/services/yearbooks/layout/textLayout.js';
import { assertProperty } from '../../domain/properties.js';

const BOX = { left: 50, top: 100, width: 500, height: 600 };
const TOLERANCE = 1e-6;

describe('layOutPhotos', () => {
  const pixelCount = fc.integer({ min: 8, max: 4096 });
  const photoLists = fc.array(fc.record({ width: pixelCount, height: pixelCount }), {
    minLength: 1,
    maxLength: 6,
  });

  function checkLayouts(assertFrames) {
    assertProperty(photoLists, (photos) => assertFrames(layOutPhotos(photos, BOX)));
  }

  test('keeps the aspect ratio of every photo', () => {
    checkLayouts((frames) => {
      for (const { photo, width, height } of frames) {
        expect(width / height).toBeCloseTo(photo.width / photo.height);
      }
    });
  });

  test('gives every photo at least 200 dpi', () => {
    checkLayouts((frames) => {
      for (const { photo, width } of frames) {
        expect(photo.width / (width / 72)).toBeGreaterThan(200 - TOLERANCE);
      }
    });
  });

  test('stays inside the box', () => {
    checkLayouts((frames) => {
      expect(getBounds([BOX, ...frames])).toMatchObject({
        width: expect.closeTo(500),
        height: expect.closeTo(600),
      });
    });
  });

  test('places each photo to the right of or below the earlier ones', () => {
    checkLayouts((frames) => {
      const overlappingFrames = frames.filter((frame, index) =>
        frames
          .slice(0, index)
          .some(
            ({ left, top, width, height }) => frame.left < left + width && frame.top < top + height,
          ),
      );
      expect(overlappingFrames).toEqual([]);
    });
  });
});

describe('wrapText', () => {
  test.each([
    ['between words', 'aaaa åäöa aaaa', ['aaaa åäöa', 'aaaa']],
    ['inside a word that is wider than the line', 'WWWWWWWW', ['WWWWWW', 'WW']],
    ['between joined emoji and flags', '👨‍👩‍👧🇸🇪👍🏽🇸🇪👨‍👩‍👧', ['👨‍👩‍👧🇸🇪👍🏽🇸🇪', '👨‍👩‍👧']],
  ])('breaks %s', (title, text, expected) => {
    expect(wrapText(text, { fontSize: 10, maxWidth: 60 })).toEqual(expected);
  });
});
