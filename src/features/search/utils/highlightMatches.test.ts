import fc from 'fast-check';

import { highlightMatches } from './highlightMatches';
import { splitTerms } from './searchQuery';

function markText(text: string, query: string) {
  return highlightMatches(text, splitTerms(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

it.each([
  ['Full blossom, more Blossom', 'blossom', 'Full [blossom], more [Blossom]'],
  ['Große Straße am See', 'strasse', 'Große [Straße] am See'],
  ['Le che\u0302ne vert', 'che', 'Le [che\u0302]ne vert'],
  ['Nan’s oak', 'nans', '[Nan’s] oak'],
  ['🌳🌳 İstanbul plane', 'plane', '🌳🌳 İstanbul [plane]'],
  ['公園の桜が満開', '満開 公園', '[公園]の桜が[満開]'],
  ['은행나무'.normalize('NFD'), '나무', '은행[나무]'.normalize('NFD')],
  ['ｶﾞｼﾞｭﾏﾙの木', 'ガジュマル', '[ｶﾞｼﾞｭﾏﾙ]の木'],
  ['Hornbeam', 'horn rnbe', '[Hornbe]am'],
])('marks %j for %j', (text, query, expected) => {
  expect(markText(text, query)).toBe(expected);
});

it('starts a few words before a match that is far in', () => {
  const note = 'We walked up from the station in the rain\nand found the first blossom open.';

  expect(markText(note, 'blossom')).toBe('…and found the first [blossom] open.');
});

it('keeps every character of a short text', () => {
  const word = fc.string({ unit: 'grapheme', maxLength: 6 }).map((text) => text.replace(/\s/g, ''));

  fc.assert(
    fc.property(word, word, (text, query) => {
      const segments = highlightMatches(text, splitTerms(query));
      expect(segments.map((segment) => segment.text).join('')).toBe(text);
    }),
    { seed: 1 },
  );
});
