import { Hono } from 'hono';

import { acceptInvite, getInvitePreview } from '../../modules/invites/join.ts';
import type { PageContext, PageEnv } from '../context.ts';
import { formatPersonName } from '../format.ts';
import { describeFormError, readForm } from '../forms.ts';
import { renderPage } from '../renderPage.tsx';
import { requireViewer } from '../session.ts';
import { JoinPage } from './JoinPage.tsx';

async function renderInvite(c: PageContext, token: string, error?: string): Promise<Response> {
  const { dependencies, viewer } = c.var;
  const invite = await getInvitePreview(dependencies, viewer?.id ?? null, token);
  const path = `/join/${token}`;
  const description = `${formatPersonName(invite.owner)} invites you to add your photos of this tree.`;
  return renderPage(
    c,
    {
      title: `Join ${invite.name}`,
      status: error ? 409 : 200,
      linkPreview: { description, imageUrl: invite.coverUrl },
      signInNextPath: null,
    },
    <JoinPage invite={invite} path={path} viewer={viewer} error={error} />,
  );
}

export const joinRoutes = new Hono<PageEnv>();

joinRoutes.get('/join/:token', (c) => renderInvite(c, c.req.param('token')));

joinRoutes.post('/join/:token', async (c) => {
  const user = await requireViewer(c);
  const token = c.req.param('token');
  // An unticked box leaves a returning keeper's earlier opt-out in place.
  const isHiddenFromPublic = (await readForm(c)).getText('isHiddenFromPublic') ? true : undefined;
  try {
    await acceptInvite(c.var.dependencies, user.id, token, isHiddenFromPublic);
  } catch (error) {
    const { message } = describeFormError(c, error, {
      member_limit_reached: 'This tree already has 100 keepers, which is the most it can have.',
    });
    return renderInvite(c, token, message);
  }
  return c.redirect(`/join/${token}`, 303);
});
