import { buildTreeDirectory, isContainedPath } from './archivePaths';

it.each([
  ['Dad’s oak 🌳', 'photos/001 Dad’s oak 🌳'],
  ['../../etc', 'photos/001 etc'],
  ['<script>"a,b"\nc\\d', 'photos/001 script a,b c d'],
  ['..', 'photos/001'],
  ['🌳'.repeat(80), `photos/001 ${'🌳'.repeat(50)}`],
])('turns the name %j into one directory', (name, expected) => {
  expect(buildTreeDirectory(0, name)).toBe(expected);
});

it.each(['../a.jpg', 'photos/../../a.jpg', 'photos\\..\\a.jpg', '/a.jpg', 'C:a.jpg'])(
  'finds that %s leaves the archive',
  (path) => {
    expect(isContainedPath(path)).toBe(false);
  },
);
