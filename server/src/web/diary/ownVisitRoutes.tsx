import { Hono } from 'hono';

import { deleteOwnVisit, getOwnVisit } from '../../modules/diary/ownVisits.ts';
import { setHiddenFromPublic } from '../../modules/members/service.ts';
import { Panel } from '../components/Panel.tsx';
import type { PageEnv } from '../context.ts';
import { formatDay } from '../format.ts';
import { readForm } from '../forms.ts';
import { getIdParam } from '../params.ts';
import { renderPage } from '../renderPage.tsx';
import { requireMember } from './requireMember.ts';

export const ownVisitRoutes = new Hono<PageEnv>();

ownVisitRoutes.on(['GET', 'POST'], '/diary/trees/:treeId/visits/:visitId/delete', async (c) => {
  const { dependencies } = c.var;
  const { userId, tree, path } = await requireMember(c);
  const visit = await getOwnVisit(dependencies, userId, tree, getIdParam(c, 'visitId'));
  if (c.req.method === 'POST') {
    await deleteOwnVisit(dependencies, visit);
    return c.redirect(`${path}#visits`, 303);
  }

  return renderPage(
    c,
    { title: 'Delete this visit?' },
    <Panel
      title="Delete this visit?"
      lead={`Your visit of ${formatDay(visit.takenAtLocal)} and its photos go for everyone. For 30 days you can restore it in the app, under Recently deleted.`}
      back={{ url: `${path}#visits`, label: tree.name }}
    >
      <form class="stack" method="post">
        <button class="button button-danger">Delete visit</button>
      </form>
    </Panel>,
  );
});

ownVisitRoutes.post('/diary/trees/:treeId/opt-out', async (c) => {
  const { userId, tree, path } = await requireMember(c);
  const isHiddenFromPublic = (await readForm(c)).getText('state') !== 'off';
  await setHiddenFromPublic(c.var.dependencies, { treeId: tree.id, userId, isHiddenFromPublic });
  return c.redirect(`${path}#opt-out`, 303);
});
