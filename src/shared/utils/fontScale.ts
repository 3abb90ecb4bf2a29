import { MAX_FONT_SCALE, spacing, typography } from '../constants/theme';

/** The serif's advance width as a fraction of its font size, averaged over a word with wide letters. */
const SERIF_CHARACTER_WIDTH = 0.52;
/** Beyond this, `text` is in a script without spaces, which wraps between characters. */
const MAX_WORD_LENGTH = 16;

/** Returns the largest font scale at which no word of `text`, in the display style, is broken. */
export function getMaxDisplayFontScale(text: string, screenWidth: number): number {
  const longestWordLength = Math.max(...text.split(/[\s-]/).map((word) => word.length));
  if (longestWordLength > MAX_WORD_LENGTH) {
    return MAX_FONT_SCALE;
  }
  const wordWidth = longestWordLength * SERIF_CHARACTER_WIDTH * typography.display.fontSize;
  const fittingScale = (screenWidth - 2 * spacing.screen) / wordWidth;
  return Math.max(1, Math.min(fittingScale, MAX_FONT_SCALE));
}
