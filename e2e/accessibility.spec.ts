import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, SAMPLE_TREES, test } from './harness';
import { visitAccountScreens } from './harness/visitAccountScreens';
import { MAIN_SCREEN_TREES, visitMainScreens } from './harness/visitMainScreens';

async function expectNoViolations(page: Page, screenName: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  const failures = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(failures, screenName).toEqual([]);
}

test('the main screens have no WCAG 2.1 AA violation', async ({ openPhone }) => {
  test.slow();
  const phone = await openPhone({ trees: MAIN_SCREEN_TREES });

  await visitMainScreens(phone, (screenName) => expectNoViolations(phone.page, screenName));
});

test('the account and sharing screens have no WCAG 2.1 AA violation', async ({ openPhone }) => {
  test.slow();
  const [oak] = SAMPLE_TREES;
  const tree = { ...oak, visits: oak.visits.slice(-2) };

  await visitAccountScreens({
    owner: await openPhone({ trees: [tree] }),
    keeper: await openPhone(),
    tree,
    ownerName: 'Jo Whitlock',
    inspectScreen: expectNoViolations,
  });
});
