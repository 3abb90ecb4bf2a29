import { Hono } from 'hono';

import type { Dependencies } from '../../dependencies.ts';
import {
  followPerson,
  followStory,
  unfollowPerson,
  unfollowStory,
} from '../../modules/follows/service.ts';
import { likeStory, unlikeStory } from '../../modules/likes/service.ts';
import { formatPhotoUrl } from '../../modules/photos/keys.ts';
import type { Story } from '../../modules/stories/schemas.ts';
import { getStory, listStoryVisits } from '../../modules/stories/service.ts';
import { readCompareSelection } from '../compare/Compare.tsx';
import { Timeline, TimelineTitle } from '../components/Timeline.tsx';
import type { PageContext, PageEnv } from '../context.ts';
import { formatCount, getYear } from '../format.ts';
import { readForm } from '../forms.ts';
import { getIdParam } from '../params.ts';
import { renderPage, type LinkPreview } from '../renderPage.tsx';
import { requireViewer } from '../session.ts';
import { StoryPage } from './StoryPage.tsx';

type Action = (dependencies: Dependencies, userId: string, targetId: string) => Promise<void>;

function buildLinkPreview(story: Story): LinkPreview {
  const { memorial, species, oldestVisit, visitCount, visits } = story;
  const cover = visits[0]?.photos[0];
  const parts = [
    memorial && `In memory of ${memorial.personName}`,
    species,
    oldestVisit && `${formatCount(visitCount, 'visit')} since ${getYear(oldestVisit.takenAtLocal)}`,
  ];
  return {
    description: parts.filter(Boolean).join(' · ') || 'A tree’s story on Leafback',
    imageUrl: cover ? formatPhotoUrl(cover.id, 'medium') : null,
  };
}

/** Applies the state that a `Toggle` posted, and returns to its section of the story. */
async function applyToggle(
  c: PageContext,
  targetId: string,
  actions: { on: Action; off: Action },
  sectionId: string,
): Promise<Response> {
  const storyPath = `/s/${getIdParam(c, 'treeId')}`;
  const user = await requireViewer(c, storyPath);
  const state = (await readForm(c)).getText('state') === 'on' ? 'on' : 'off';
  await actions[state](c.var.dependencies, user.id, targetId);
  return c.redirect(`${storyPath}#${sectionId}`, 303);
}

export const storyRoutes = new Hono<PageEnv>();

storyRoutes.get('/s/:treeId', async (c) => {
  const { dependencies } = c.var;
  const viewerId = c.var.viewer?.id ?? null;
  const story = await getStory(dependencies, viewerId, c.req.param('treeId'));
  const path = `/s/${story.id}`;
  const options = { title: story.name, linkPreview: buildLinkPreview(story), signInNextPath: path };

  const cursor = c.req.query('cursor');
  if (cursor === undefined) {
    const selection = readCompareSelection(c);
    return renderPage(
      c,
      options,
      <StoryPage story={story} viewerId={viewerId} selection={selection} />,
    );
  }
  const page = await listStoryVisits(dependencies, viewerId, story.id, cursor);
  return renderPage(
    c,
    options,
    <>
      <TimelineTitle name={story.name} path={path} />
      <Timeline {...page} lat={story.location.lat} path={path} isFirstPage={false} />
    </>,
  );
});

storyRoutes.post('/s/:treeId/like', (c) =>
  applyToggle(c, getIdParam(c, 'treeId'), { on: likeStory, off: unlikeStory }, 'actions'),
);

storyRoutes.post('/s/:treeId/follow', (c) =>
  applyToggle(c, getIdParam(c, 'treeId'), { on: followStory, off: unfollowStory }, 'actions'),
);

storyRoutes.post('/s/:treeId/people/:personId/follow', (c) =>
  applyToggle(c, getIdParam(c, 'personId'), { on: followPerson, off: unfollowPerson }, 'keepers'),
);
