import { clickButton, expect, SAMPLE_TREES, test } from './harness';
import { createInviteLink, joinTree } from './harness/inviteSteps';

const [SAMPLE_TREE] = SAMPLE_TREES;
const TREE = { ...SAMPLE_TREE, visits: SAMPLE_TREE.visits.slice(0, 1) };

async function openSharedTree(openPhone) {
  const owner = await openPhone({ trees: [TREE] });
  await owner.signIn('Jo');
  await owner.syncNow();
  await owner.openTree(TREE.name, '/invite');
  const invitePath = await createInviteLink(owner);
  const keeper = await openPhone();
  await keeper.signIn('Maya');
  await keeper.navigate(invitePath);
  await joinTree(keeper);
  await owner.syncNow();
  return { owner, keeper, invitePath };
}

test('a removed keeper loses the tree and cannot rejoin by the same link', async ({
  openPhone,
}) => {
  const { owner, keeper, invitePath } = await openSharedTree(openPhone);

  await clickButton(owner, /^Maya/);
  await clickButton(owner, 'Remove from tree');
  await clickButton(owner, 'Remove');

  await expect(owner.page.getByText('1 person')).toBeVisible();
  await keeper.syncNow();
  await expect(keeper.page.getByText('This tree isn’t here')).toBeVisible();
  await keeper.navigate(invitePath);
  await expect(keeper.page.getByText('This invite is no longer valid.')).toBeVisible();
});

test('an owner hands the tree over and leaves it with the new owner', async ({ openPhone }) => {
  const { owner, keeper } = await openSharedTree(openPhone);

  await clickButton(owner, /^Maya/);
  await clickButton(owner, 'Make owner');
  await clickButton(owner, 'Hand over');
  await clickButton(owner, 'Leave tree');
  await clickButton(owner, 'Leave');

  await expect(owner.page.getByText(/You can no longer add to/).last()).toBeVisible();
  await keeper.syncNow();
  await expect(keeper.page.getByRole('button', { name: 'Invite' })).toBeVisible();
  await expect(keeper.page.getByText('Jo', { exact: true })).toBeAttached();
});
