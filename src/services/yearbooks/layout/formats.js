import { PAPER_SIZES } from '@minnebo/domain/yearbook.js';

// Lengths are in points from the edge of the PDF page. `panelInset` is the margin around a coloured
// page, and the content moves `bindingOffset` away from the binding.

/** 8.5 inches. */
export const SHOP_TRIM_SIZE = 612;
const SHOP_BLEED = 9;
const SHOP_PAGE_SIZE = SHOP_TRIM_SIZE + 2 * SHOP_BLEED;

export const FORMATS = {
  a4: createHomeFormat(PAPER_SIZES.a4),
  letter: createHomeFormat(PAPER_SIZES.letter),
  // Content is at least 39 points inside the trim, and 57 at the binding. Shops ask for 36.
  shop: {
    pageSize: { width: SHOP_PAGE_SIZE, height: SHOP_PAGE_SIZE, bleed: SHOP_BLEED },
    contentBox: { left: 57, top: 50, width: 516, height: 510 },
    footerTop: 571,
    panelInset: 0,
    bindingOffset: 9,
    maxPagePhotoCount: 4,
    minPictureHeight: 220,
  },
};

function createHomeFormat({ width, height }) {
  return {
    pageSize: { width, height, bleed: 0 },
    contentBox: { left: 48, top: 56, width: width - 96, height: height - 124 },
    footerTop: height - 46,
    // Home printers cannot print to the edge of the paper.
    panelInset: 24,
    bindingOffset: 0,
    maxPagePhotoCount: 5,
    minPictureHeight: 260,
  };
}
