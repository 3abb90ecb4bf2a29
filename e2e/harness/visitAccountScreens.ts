import { expect, type Page } from '@playwright/test';

import type { SampleTree } from '../../dev/samples/sampleTree';
import { clickButton } from './clickButton';
import { createInviteLink, joinTree } from './inviteSteps';
import { createEmailAddress, type Phone } from './Phone';

export interface AccountTour {
  /** A guest whose diary has `tree`. */
  owner: Phone;
  /** A guest with an empty diary. */
  keeper: Phone;
  tree: SampleTree;
  ownerName: string;
  inspectScreen: (page: Page, name: string) => Promise<void>;
}

async function inspectAtText(
  tour: AccountTour,
  { page }: Phone,
  name: string,
  text: string | RegExp,
): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  await tour.inspectScreen(page, name);
}

async function visitSignInScreens(tour: AccountTour): Promise<void> {
  const { owner } = tour;
  const email = createEmailAddress();
  await owner.navigate('/sign-in');
  await owner.page.getByRole('textbox', { name: 'Email' }).fill(email);
  await inspectAtText(tour, owner, 'sign-in-email', 'Keep your trees safe');
  await clickButton(owner, 'Email me a code');
  await inspectAtText(tour, owner, 'sign-in-code', 'Check your email');
  const code = await owner.waitForSignInCode(email);
  await owner.page.getByRole('textbox', { name: 'Code' }).fill(code);
  await owner.page.getByLabel('Your name').fill(tour.ownerName);
  await inspectAtText(tour, owner, 'sign-in-name', 'What should we call you?');
  await clickButton(owner, 'Continue');
  await inspectAtText(tour, owner, 'sign-in-merge', 'Bring your trees along?');
  await clickButton(owner, 'Add to my account');
  await expect(owner.page.getByText('Bring your trees along?')).toBeHidden();

  await owner.navigate('/settings/account');
  await inspectAtText(tour, owner, 'account', 'Everything is backed up');
  await clickButton(owner, 'Delete account');
  await inspectAtText(tour, owner, 'delete-account', 'Keep my diary on this phone');
}

async function visitStoryScreens(tour: AccountTour): Promise<void> {
  const { owner, keeper, tree } = tour;
  await owner.openTree(tree.name, '/share');
  await clickButton(owner, 'Publish story');
  await clickButton(owner, 'Publish');
  await inspectAtText(tour, owner, 'share', 'Share the link');

  await keeper.navigate(`/s/${await owner.getTreeId(tree.name)}`);
  await clickButton(keeper, 'Follow tree');
  await inspectAtText(tour, keeper, 'story', 'Kept by');
  await clickButton(keeper, 'Tree options');
  await clickButton(keeper, 'Report this story');
  await inspectAtText(tour, keeper, 'report', 'Send report');
  await keeper.navigate('/follows');
  await inspectAtText(tour, keeper, 'follows', tree.species!);
  await keeper.navigate('/following');
  await inspectAtText(tour, keeper, 'feed', tree.visits.at(-1)!.note!);
}

async function visitInviteScreens(tour: AccountTour): Promise<void> {
  const { owner, keeper, tree } = tour;
  await owner.openTree(tree.name, '/invite');
  await keeper.navigate(await createInviteLink(owner));
  await inspectAtText(tour, keeper, 'join', 'Join this tree');
  await joinTree(keeper);
  await clickButton(keeper, /^Kept by/);
  await inspectAtText(tour, keeper, 'keepers', 'Leave tree');
  await owner.syncNow();
  await inspectAtText(tour, owner, 'invite', '2 people');
}

/** Opens each screen that needs the server in turn, and calls `inspectScreen` once it has loaded. */
export async function visitAccountScreens(tour: AccountTour): Promise<void> {
  await visitSignInScreens(tour);
  await tour.keeper.signIn('Maya Whitlock');
  await visitStoryScreens(tour);
  await visitInviteScreens(tour);
}
