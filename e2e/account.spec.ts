import { createEmailAddress, expect, type Phone, SAMPLE_TREES, test } from './harness';

const [SAMPLE_TREE] = SAMPLE_TREES;
const TREE = { ...SAMPLE_TREE, visits: SAMPLE_TREE.visits.slice(0, 2) };

async function enterEmailAndCode(phone: Phone, email: string) {
  const { page } = phone;
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  await codeField.fill(await phone.waitForSignInCode(email));
}

test("restores a guest's diary on a new phone, with photos and reminders", async ({
  openPhone,
}) => {
  const email = createEmailAddress();
  const oldPhone = await openPhone({ trees: [TREE], path: '/settings' });
  await oldPhone.page.getByRole('button', { name: 'Sign in' }).click();
  await enterEmailAndCode(oldPhone, email);
  await oldPhone.page.getByLabel('Your name').fill('Jo Whitlock');
  await oldPhone.page.getByRole('button', { name: 'Continue' }).click();
  await oldPhone.page.getByRole('button', { name: 'Add to my account' }).click();
  await oldPhone.page.getByRole('button', { name: /^Account/ }).waitFor();
  await oldPhone.syncNow();

  const newPhone = await openPhone({ isFreshInstall: true });
  await newPhone.page.getByRole('button', { name: 'I already have an account' }).click();
  for (const step of [1, 2, 3]) {
    await newPhone.page
      .getByLabel(`Step ${step} of 3`)
      .or(newPhone.page.getByText(`Step ${step} of 3`))
      .waitFor();
    await newPhone.page.getByRole('button', { name: 'Continue' }).click();
  }
  await enterEmailAndCode(newPhone, email);

  await expect(newPhone.page.getByRole('button', { name: TREE.name })).toBeVisible();
  await newPhone.syncNow();
  await newPhone.setState({ network: 'offline' });
  await newPhone.navigate('/export');
  await newPhone.page.getByRole('button', { name: /^Export/ }).click();
  await expect.poll(async () => (await newPhone.readGalleryFiles()).length).toBe(2);
  expect((await newPhone.getState()).notifications.length).toBeGreaterThan(0);
});

test('shows an empty diary after signing out, and the account’s after signing in', async ({
  openPhone,
}) => {
  const phone = await openPhone({ trees: [TREE] });
  const { page } = phone;
  const email = await phone.signIn();
  await phone.syncNow();
  await phone.navigate('/settings/account');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByText('Sign out?').waitFor();
  await page.getByRole('button', { name: 'Sign out' }).last().click();

  await page.getByRole('tab', { name: 'Trees' }).click();
  await expect(page.getByRole('heading', { name: 'No trees yet' }).last()).toBeVisible();
  await phone.signIn('Jo Whitlock', email);
  await expect(page.getByText(TREE.name).last()).toBeVisible();
});

test('keeps the diary on the phone when the account is deleted', async ({ openPhone }) => {
  const phone = await openPhone({ trees: [TREE] });
  const { page } = phone;
  await phone.signIn();
  await phone.syncNow();
  await phone.navigate('/settings/delete-account');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await phone.launch('/trees');
  await expect(page.getByText(TREE.name)).toBeVisible();
});
