import { Hono } from 'hono';

import { emailSchema } from '../../modules/auth/schemas.ts';
import { listSharedTrees } from '../../modules/diary/trees.ts';
import { transferOwnership } from '../../modules/members/service.ts';
import { deleteAccount } from '../../modules/users/deleteAccount.ts';
import { StateView } from '../components/StateView.tsx';
import type { PageContext, PageEnv } from '../context.ts';
import { readForm } from '../forms.ts';
import { renderPage } from '../renderPage.tsx';
import { endSession, requireViewer } from '../session.ts';
import {
  AccountPage,
  DeleteAccountPage,
  NO_NEW_OWNER,
  type DeleteAccountPageProps,
} from './AccountPages.tsx';

function renderDeleteForm(
  c: PageContext,
  props: DeleteAccountPageProps,
): Response | Promise<Response> {
  const status = (props.error ?? props.email?.error) ? 400 : 200;
  return renderPage(c, { title: 'Delete account', status }, <DeleteAccountPage {...props} />);
}

export const accountRoutes = new Hono<PageEnv>();

accountRoutes.get('/diary/account', async (c) =>
  renderPage(c, { title: 'Account' }, <AccountPage user={await requireViewer(c)} />),
);

accountRoutes.get('/diary/account/delete', async (c) => {
  const user = await requireViewer(c);
  return renderDeleteForm(c, {
    user,
    sharedTrees: await listSharedTrees(c.var.dependencies, user.id),
  });
});

accountRoutes.post('/diary/account/delete', async (c) => {
  const { dependencies } = c.var;
  const user = await requireViewer(c);
  const form = await readForm(c);
  const sharedTrees = await listSharedTrees(dependencies, user.id);
  const newOwnerIds = new Map(sharedTrees.map(({ id }) => [id, form.getText(id)]));
  const value = form.getText('email');
  const props = { user, sharedTrees, newOwnerIds, email: { value } };

  if (emailSchema.safeParse(value).data !== user.email) {
    return renderDeleteForm(c, { ...props, email: { value, error: `Type ${user.email}.` } });
  }
  const isEveryTreeDecided = sharedTrees.every(({ id, keepers }) =>
    [NO_NEW_OWNER, ...keepers.map((keeper) => keeper.id)].includes(form.getText(id)),
  );
  if (!isEveryTreeDecided) {
    const error = 'The keepers of your trees have changed. Check who takes each tree.';
    return renderDeleteForm(c, { ...props, error });
  }

  for (const [treeId, userId] of newOwnerIds) {
    if (userId === NO_NEW_OWNER) continue;
    await transferOwnership(dependencies, { treeId, userId, actorId: user.id });
  }
  await deleteAccount(dependencies, user.id);
  await endSession(c);
  return c.redirect('/account-deleted', 303);
});

accountRoutes.get('/account-deleted', (c) =>
  renderPage(
    c,
    { title: 'Account deleted' },
    <StateView
      icon="check"
      title="Your account is deleted"
      text="Your diary is gone from our server. What is on your phone stays there until you remove it."
      isPage
    />,
  ),
);
