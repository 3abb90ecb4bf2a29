import { createTextSchema } from './textSchema';

it('counts an emoji as one character', () => {
  expect(createTextSchema(2).parse('🌳🌳')).toBe('🌳🌳');
});

it('names the limit when the text is too long', () => {
  expect(createTextSchema(2).safeParse('oak').error?.issues[0]?.message).toBe(
    'Use 2 characters or fewer.',
  );
});

it('trims before it counts', () => {
  expect(createTextSchema(3).parse('  oak\n')).toBe('oak');
});

it('removes NUL and unpaired surrogates', () => {
  expect(createTextSchema(3).parse('o\0a\ud83ck')).toBe('oak');
});
