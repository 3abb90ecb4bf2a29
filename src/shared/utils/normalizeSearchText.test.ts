import { normalizeSearchText } from './normalizeSearchText';

it.each([
  ['accents', 'Chêne', 'chene'],
  ['decomposed accents', 'Che\u0302ne', 'chêne'],
  ['stroked letters', 'Łódź', 'lodz'],
  ['the sharp s', 'Straße', 'strasse'],
  ['Cyrillic case', 'ДУБ', 'дуб'],
  ['the Turkish dotted and dotless i', 'İSTANBUL ıhlamur', 'istanbul ihlamur'],
  ['the Greek final sigma', 'ΠΛΑΤΑΝΟΣ', 'πλάτανος'],
  ['apostrophe style', 'Nan’s', "nan's"],
  ['a missing apostrophe', 'Nan’s', 'nans'],
  ['dash style', '1948–2019', '1948-2019'],
  ['character width', 'ＯＡＫ ｻｸﾗ', 'oak サクラ'],
  ['katakana and hiragana', 'イチョウ', 'いちょう'],
  ['Arabic vowel marks', 'شَجَرَة', 'شجرة'],
  ['a soft hyphen', 'Ross\u00adkastanie', 'rosskastanie'],
])('ignores %s', (_difference, text, query) => {
  expect(normalizeSearchText(text)).toBe(normalizeSearchText(query));
});

it.each([
  ['voiced kana', 'がき', 'かき'],
  ['Hangul final consonants', '남', '나'],
  ['Devanagari vowel signs', 'नीम', 'नम'],
])('keeps %s distinct', (_difference, text, query) => {
  expect(normalizeSearchText(text)).not.toContain(normalizeSearchText(query));
});
