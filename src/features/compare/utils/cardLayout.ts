import type { Size } from '@/shared/types/size';

export type Arrangement = 'sideBySide' | 'stacked';

/** The measurements of the then-and-now card, in units that scale with it. */
const WIDTH_UNITS: Record<Arrangement, number> = { sideBySide: 100, stacked: 72 };
export const CARD_UNITS = { padding: 2.5, gap: 1.2, footerHeight: 10 };

export interface CardLayout extends Size {
  arrangement: Arrangement;
  /** The length of one of `CARD_UNITS`, in points. */
  unit: number;
  photoWidth: number;
}

/** Portrait photos go side by side and landscape ones are stacked, which gives the squarer card. */
export function getDefaultArrangement(photoAspectRatio: number): Arrangement {
  return photoAspectRatio > 1 ? 'stacked' : 'sideBySide';
}

/** Returns the largest card that fits in `bounds`. */
export function getCardLayout(
  arrangement: Arrangement,
  photoAspectRatio: number,
  bounds: Size,
): CardLayout {
  const { padding, gap, footerHeight } = CARD_UNITS;
  const width = WIDTH_UNITS[arrangement];
  const isStacked = arrangement === 'stacked';
  const contentWidth = width - 2 * padding;
  const photoWidth = isStacked ? contentWidth : (contentWidth - gap) / 2;
  const photoHeight = photoWidth / photoAspectRatio;
  const height = padding + (isStacked ? 2 * photoHeight + gap : photoHeight) + footerHeight;
  const unit = Math.min(bounds.width / width, bounds.height / height);
  return {
    arrangement,
    unit,
    width: width * unit,
    height: height * unit,
    photoWidth: photoWidth * unit,
  };
}
