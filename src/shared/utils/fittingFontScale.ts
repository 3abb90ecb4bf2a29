import { MAX_FONT_SCALE } from '../constants/theme';

/** The serif's advance width as a fraction of its font size, averaged over a word with wide letters. */
const SERIF_CHARACTER_WIDTH = 0.58;
/** Beyond this, `text` is in a script without spaces, which wraps between characters. */
const MAX_WORD_LENGTH = 16;

/** Returns the largest font scale at which each word of the serif `text` fits `lineWidth`. */
export function getFittingFontScale(text: string, fontSize: number, lineWidth: number): number {
  // A line may break after a hyphen.
  const words = text.replaceAll('-', '- ').split(/\s/);
  const longestWordLength = Math.max(...words.map((word) => word.length));
  if (longestWordLength > MAX_WORD_LENGTH) {
    return MAX_FONT_SCALE;
  }
  const wordWidth = longestWordLength * SERIF_CHARACTER_WIDTH * fontSize;
  return Math.max(1, Math.min(lineWidth / wordWidth, MAX_FONT_SCALE));
}
