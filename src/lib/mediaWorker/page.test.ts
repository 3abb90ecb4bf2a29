import { readFileSync } from 'node:fs';

import { buildPageFile, PAGE_PATH } from '../../../scripts/mediaWorkerPage';

it('has a generated page that matches the source (run `npm run media-worker:build`)', () => {
  const isCurrent = readFileSync(PAGE_PATH, 'utf8') === buildPageFile();

  expect(isCurrent).toBe(true);
});
