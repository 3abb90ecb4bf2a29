import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './harness';
import { MAIN_SCREEN_TREES, visitMainScreens } from './harness/visitMainScreens';

test('the main screens have no WCAG 2.1 AA violation', async ({ openPhone }) => {
  test.slow();
  const phone = await openPhone({ trees: MAIN_SCREEN_TREES });
  const violations: string[] = [];

  await visitMainScreens(phone, async (screenName) => {
    const results = await new AxeBuilder({ page: phone.page })
      .setLegacyMode()
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
      .analyze();
    for (const { id, nodes } of results.violations) {
      violations.push(...nodes.map(({ html }) => `${screenName}: ${id}: ${html}`));
    }
  });

  expect(violations).toEqual([]);
});
