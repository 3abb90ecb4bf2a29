/** Lowercase letters that Unicode decomposition does not reduce to their base letters. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ħ: 'h',
  ŧ: 't',
  ŋ: 'n',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Latin, Greek and Cyrillic accents, and the optional vowel marks of Hebrew and Arabic. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u0670]/g;
/** Soft hyphen, Arabic tatweel, zero-width and direction marks, and variation selectors. */
const INVISIBLE_CHARACTERS = /[\u00ad\u0640\u200b-\u200f\u2060\ufe00-\ufe0f\ufeff]/g;
const APOSTROPHES = /['‘’‛ʻʼ`´′＇]/g;
const DOUBLE_QUOTES = /[“”„]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_OFFSET = 0x60;

function toHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET);
}

/**
 * Removes apostrophes, and differences of case, accent, character width, kana, and quote and dash
 * style. The database stores the result, so a change here needs a migration of `searchText`.
 */
export function normalizeSearchText(text: string): string {
  return text
    .replace(APOSTROPHES, '')
    .replace(DOUBLE_QUOTES, '"')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(DASHES, '-')
    .replace(KATAKANA, toHiragana)
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC');
}
