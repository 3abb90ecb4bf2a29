import { describeKeepers } from './describeKeepers';

it.each([
  [[], null],
  [['Maya'], 'Kept by you and Maya'],
  [['Maya', 'Sam'], 'Kept by you, Maya and Sam'],
  [['Maya', 'Sam', 'Kit'], 'Kept by you, Maya and 2 others'],
])('describes the other members %j', (otherNames, expected) => {
  expect(describeKeepers(otherNames)).toBe(expected);
});
