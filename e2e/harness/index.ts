import { test as baseTest, expect } from '@playwright/test';

import { createPhone, type PhoneOptions } from './createPhone';
import type { Phone } from './Phone';

export { expect };
export { SAMPLE_LIBRARY_TREES, SAMPLE_TREES } from '../../dev/samples/sampleTrees';
export { captureScreen } from './captureScreen';
export { clickButton } from './clickButton';
export { createEmailAddress } from './Phone';
export type { Phone };

interface Fixtures {
  /** Starts the app on a new phone. Call it again for a second phone. */
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
}

export const test = baseTest.extend<Fixtures>({
  openPhone: async ({ browser }, runTest) => {
    const phones: Phone[] = [];

    await runTest(async (options = {}) => {
      const phone = await createPhone(browser, options);
      phones.push(phone);
      await phone.launch(options.path ?? '/');
      return phone;
    });

    await Promise.all(phones.map((phone) => phone.page.context().close()));
    expect(phones.flatMap((phone) => phone.uncaughtErrors)).toEqual([]);
  },
});
