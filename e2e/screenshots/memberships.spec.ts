import { captureScreen, clickButton, type Phone, SAMPLE_TREES, test } from '../harness';
import { addVisit } from '../harness/addVisit';
import { createInviteLink, joinTree } from '../harness/inviteSteps';

const [SAMPLE_TREE] = SAMPLE_TREES;
const TREE = { ...SAMPLE_TREE, visits: SAMPLE_TREE.visits.slice(0, 2) };

async function captureAt({ page }: Phone, text: string | RegExp, name: string) {
  await page.getByText(text).last().waitFor();
  await captureScreen(page, name);
}

async function captureCentered({ page }: Phone, text: string | RegExp, name: string) {
  await page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, name);
}

test('memberships', async ({ openPhone }) => {
  test.slow();
  const owner = await openPhone({ trees: [TREE] });
  await owner.openTree(TREE.name, '/invite');
  await captureAt(owner, 'Sign in to invite', 'invite-guest');
  await owner.signIn('Jo Whitlock');
  await owner.syncNow();
  await captureAt(owner, '1 person', 'invite-empty');
  const invitePath = await createInviteLink(owner);

  const keeper = await openPhone({ path: invitePath });
  await captureAt(keeper, 'Sign in to join', 'join-guest');
  await keeper.signIn('Maya Whitlock');
  await captureAt(keeper, 'Join this tree', 'join');
  await joinTree(keeper);
  await addVisit(keeper, 'Brought the children.');
  await keeper.page.getByText('Visit saved').waitFor({ state: 'hidden' });
  await captureScreen(keeper.page, 'tree-keeper');
  await captureCentered(keeper, /^Kept by/, 'tree-keeper-members');
  await captureCentered(keeper, 'Brought the children.', 'tree-keeper-timeline');
  await clickButton(keeper, /^Kept by/);
  await captureAt(keeper, 'Leave tree', 'keepers');
  await clickButton(keeper, 'Leave tree');
  await captureAt(keeper, 'Leave this tree?', 'leave');
  await clickButton(keeper, 'Cancel');
  await keeper.syncNow();
  await keeper.setState({ network: 'offline' });
  await keeper.page.getByRole('switch').last().click();
  await captureAt(keeper, /Saved on this phone/, 'keepers-offline');
  await keeper.navigate('/join/unknown');
  await captureAt(keeper, /The invite opens here/, 'join-offline');
  await keeper.setState({ network: 'wifi' });
  await captureAt(keeper, 'This invite is no longer valid.', 'join-invalid');
  await keeper.navigate(invitePath);
  await captureAt(keeper, 'You already keep this tree', 'join-member');

  await owner.syncNow();
  await captureAt(owner, 'Invite keepers', 'invite');
  await owner.setState({ network: 'offline' });
  await captureCentered(owner, 'Hide my visits from the public', 'invite-offline');
  await owner.setState({ network: 'wifi' });
  await clickButton(owner, 'Revoke');
  await captureAt(owner, 'Revoke this link?', 'revoke');
  await clickButton(owner, 'Cancel');
  await clickButton(owner, /^Maya/);
  await captureAt(owner, 'Make owner', 'keeper-menu');
  await clickButton(owner, 'Remove from tree');
  await captureAt(owner, 'Remove Maya Whitlock?', 'remove');
  await clickButton(owner, 'Cancel');
  await owner.navigate('/settings/delete-account');
  await captureAt(owner, 'Hand over shared trees first', 'delete-account');
  await owner.openTree(TREE.name);
  await clickButton(owner, 'Tree options');
  await clickButton(owner, 'Delete tree');
  await captureAt(owner, /1 visit was added by other people/, 'delete-tree');
  await clickButton(owner, 'Hand it to a keeper instead');
  await captureAt(owner, /Choose who looks after/, 'hand-over');
  await clickButton(owner, /^Maya/);
  await captureAt(owner, /the owner\?/, 'hand-over-confirm');
  await clickButton(owner, 'Hand over');
  await captureAt(owner, 'You are one of its keepers.', 'hand-over-done');

  await keeper.syncNow();
  await keeper.openTree(TREE.name, '/invite');
  await clickButton(keeper, /^Jo/);
  await clickButton(keeper, 'Remove from tree');
  await clickButton(keeper, 'Remove');
  await keeper.page.getByText('1 person').last().waitFor();
  await owner.navigate('/settings/account');
  await captureCentered(owner, 'Trees you no longer keep', 'former-trees');
});
