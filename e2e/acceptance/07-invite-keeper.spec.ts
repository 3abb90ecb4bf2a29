import {
  clickButton,
  createEmailAddress,
  expect,
  type Phone,
  SAMPLE_TREES,
  test,
} from '../harness';
import { addVisit } from '../harness/addVisit';
import { createInviteLink, joinTree } from '../harness/inviteSteps';

const [SAMPLE_TREE] = SAMPLE_TREES;
const TREE = { ...SAMPLE_TREE, visits: SAMPLE_TREE.visits.slice(0, 1) };
const TALL_SCREEN = { viewport: { width: 390, height: 1800 } };

async function signUp(phone: Phone, displayName: string) {
  const email = createEmailAddress();
  await phone.page.getByRole('textbox', { name: 'Email' }).fill(email);
  await clickButton(phone, 'Email me a code');
  const code = await phone.waitForSignInCode(email);
  await phone.page.getByRole('textbox', { name: 'Code' }).fill(code);
  await phone.page.getByLabel('Your name').fill(displayName);
  await clickButton(phone, 'Continue');
}

test('an invited keeper’s visit is credited to them, and they cannot edit the tree', async ({
  openPhone,
}) => {
  const owner = await openPhone({ trees: [TREE], context: TALL_SCREEN });
  await owner.openTree(TREE.name);
  await clickButton(owner, 'Invite');
  await clickButton(owner, 'Sign in to invite');
  await signUp(owner, 'Jo Whitlock');
  await clickButton(owner, 'Add to my account');
  const invitePath = await createInviteLink(owner);

  const keeper = await openPhone({ path: invitePath });
  await expect(keeper.page.getByText('Jo Whitlock invites you to keep')).toBeVisible();
  await clickButton(keeper, 'Sign in to join');
  await signUp(keeper, 'Maya');
  await joinTree(keeper);
  await addVisit(keeper, 'Brought the children');
  await keeper.syncNow();

  await owner.syncNow();
  await clickButton(owner, 'Back');
  await expect(owner.page.getByText('Brought the children')).toBeVisible();
  await expect(owner.page.getByText('Maya', { exact: true })).toBeVisible();

  await clickButton(keeper, 'Tree options');
  await expect(keeper.page.getByRole('button', { name: 'Import photos' })).toBeVisible();
  await expect(keeper.page.getByRole('button', { name: 'Edit', exact: true })).toHaveCount(0);
  await keeper.launch(`/tree/${await keeper.getTreeId(TREE.name)}/edit`);
  await expect(keeper.page.getByRole('heading', { name: /Only the owner/ })).toBeVisible();
});
