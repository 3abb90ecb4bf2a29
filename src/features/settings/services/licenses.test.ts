import { dependencies } from '../../../../package.json';
import { listPackageLicenses } from './licenses';

it('lists every direct dependency', () => {
  const names = listPackageLicenses().map(({ name }) => name);

  expect(names).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});

it('has a full text for every package', () => {
  expect(listPackageLicenses().filter(({ text }) => text.length < 400)).toEqual([]);
});

it.each([
  ['react-native', 'Copyright (c) Meta Platforms'],
  ['drizzle-orm', 'TERMS AND CONDITIONS FOR USE, REPRODUCTION, AND DISTRIBUTION'],
  ['Newsreader', 'SIL OPEN FONT LICENSE Version 1.1'],
])('has the text of %s', (packageName, expectedText) => {
  const license = listPackageLicenses().find(({ name }) => name === packageName);

  expect(license?.text).toContain(expectedText);
});
