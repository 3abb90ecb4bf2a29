import type { Phone } from './Phone';

/** Clicks the last match, which is the one in the open sheet or on the top screen. */
export function clickButton({ page }: Phone, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}
