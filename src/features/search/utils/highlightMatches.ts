import { normalizeSearchText } from '@/shared/utils/normalizeSearchText';

/** A character with the marks, Hangul jamo and half-width voicing marks that attach to it. */
const CHARACTER_PATTERN = /[^][\p{M}\u1160-\u11ff\uff9e\uff9f]*/gu;
/** An excerpt keeps about this many characters before the first match. */
const LEADING_CHARACTER_COUNT = 24;
const ELLIPSIS = '…';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const normalizedCharacters = new Map<string, string>();

function normalizeCharacter(character: string): string {
  const normalized = normalizedCharacters.get(character) ?? normalizeSearchText(character);
  normalizedCharacters.set(character, normalized);
  return normalized;
}

/** Tells for each of `characters` whether it is part of an occurrence of one of `terms`. */
function markMatches(characters: string[], terms: string[]): boolean[] {
  const pieces = characters.map(normalizeCharacter);
  const normalizedText = pieces.join('');
  // Normalising changes lengths ("ß" becomes "ss"), so each code unit records its character.
  const characterIndexes = pieces.flatMap((piece, index) =>
    Array<number>(piece.length).fill(index),
  );

  const isMatched = characters.map(() => false);
  for (const term of terms) {
    let start = normalizedText.indexOf(term);
    while (start !== -1) {
      const lastIndex = characterIndexes[start + term.length - 1] ?? 0;
      isMatched.fill(true, characterIndexes[start], lastIndex + 1);
      start = normalizedText.indexOf(term, start + 1);
    }
  }
  return isMatched;
}

/** Returns the index of the word at which to start, so that the first match is near the start. */
function findExcerptStart(characters: string[], firstMatchIndex: number): number {
  if (firstMatchIndex <= 1.5 * LEADING_CHARACTER_COUNT) {
    return 0;
  }
  const start = firstMatchIndex - LEADING_CHARACTER_COUNT;
  return start + characters.slice(start, firstMatchIndex).indexOf(' ') + 1;
}

/**
 * Splits `text`, on one line, into the parts that match the normalised `terms` and those between.
 * If the first match is far in, the text before it is cut to a few words.
 */
export function highlightMatches(text: string, terms: string[]): TextSegment[] {
  const characters = text.replace(/\s+/g, ' ').match(CHARACTER_PATTERN) ?? [];
  const isMatched = markMatches(characters, terms);
  const start = findExcerptStart(characters, isMatched.indexOf(true));

  const segments: TextSegment[] = start === 0 ? [] : [{ text: ELLIPSIS, isMatch: false }];
  characters.slice(start).forEach((character, index) => {
    const isMatch = isMatched[start + index] === true;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
  });
  return segments;
}
