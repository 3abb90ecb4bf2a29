import { nameFormSchema } from './schema';

it.each([
  [80, undefined],
  [81, 'Use 80 characters or fewer.'],
])('checks a display name of %i emoji', (count, expectedError) => {
  const { error } = nameFormSchema.safeParse({ displayName: '🌳'.repeat(count) });

  expect(error?.issues[0].message).toBe(expectedError);
});
