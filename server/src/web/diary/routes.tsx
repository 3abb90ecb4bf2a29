import { Hono } from 'hono';
import { z } from 'zod';

import { listDiaryTrees } from '../../modules/diary/trees.ts';
import { listDiaryVisits, listVisitCovers } from '../../modules/diary/visits.ts';
import { hasOptedOutOfStory } from '../../modules/members/service.ts';
import { readCompareSelection } from '../compare/Compare.tsx';
import { Timeline, TimelineTitle } from '../components/Timeline.tsx';
import type { PageEnv } from '../context.ts';
import { renderPage } from '../renderPage.tsx';
import { requireViewer } from '../session.ts';
import { DiaryPage } from './DiaryPage.tsx';
import { requireMember } from './requireMember.ts';
import { TreePage } from './TreePage.tsx';

const diaryQuerySchema = z.object({
  sort: z.enum(['lastVisit', 'dueDate', 'name']).catch('lastVisit'),
  page: z.coerce.number().int().min(1).catch(1),
});

export const diaryRoutes = new Hono<PageEnv>();

diaryRoutes.get('/diary', async (c) => {
  const user = await requireViewer(c);
  const { sort, page } = diaryQuerySchema.parse(c.req.query());
  const trees = await listDiaryTrees(c.var.dependencies, user.id, sort);
  return renderPage(
    c,
    { title: 'Your trees' },
    <DiaryPage trees={trees} order={sort} pageNumber={page} />,
  );
});

diaryRoutes.get('/diary/trees/:treeId', async (c) => {
  const { dependencies } = c.var;
  const { userId, tree, path } = await requireMember(c);
  const cursor = c.req.query('cursor');
  const page = await listDiaryVisits(dependencies, tree, cursor);

  if (cursor !== undefined) {
    return renderPage(
      c,
      { title: tree.name },
      <>
        <TimelineTitle name={tree.name} path={path} />
        <Timeline {...page} lat={tree.lat} path={path} isFirstPage={false} memberId={userId} />
      </>,
    );
  }
  return renderPage(
    c,
    { title: tree.name },
    <TreePage
      tree={tree}
      page={page}
      path={path}
      userId={userId}
      hasOptedOut={await hasOptedOutOfStory(dependencies, { treeId: tree.id, userId })}
      covers={await listVisitCovers(dependencies, tree)}
      selection={readCompareSelection(c)}
      hasAddedVisit={c.req.query('added') !== undefined}
    />,
  );
});
