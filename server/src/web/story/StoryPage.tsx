import type { JSX } from 'hono/jsx/jsx-runtime';

import type { Story, StoryCredit } from '../../modules/stories/schemas.ts';
import { formatAppUrl } from '../appLinks.ts';
import { Compare, type CompareOption, type CompareSelection } from '../compare/Compare.tsx';
import { Avatar } from '../components/Avatar.tsx';
import { Figures, Hero, renderCover } from '../components/Hero.tsx';
import { Icon } from '../components/Icon.tsx';
import { Memorial } from '../components/Memorial.tsx';
import { Timeline } from '../components/Timeline.tsx';
import { formatCount, formatDay, formatPersonName } from '../format.ts';
import { PlaceMap } from '../map/PlaceMap.tsx';
import { Toggle } from '../components/Toggle.tsx';

interface StoryPageProps {
  story: Story;
  viewerId: string | null;
  selection: CompareSelection;
}

/** The first visit and the latest page of visits, oldest first. */
function listCompareOptions({ visits, oldestVisit }: Story): CompareOption[] {
  const laterVisits = visits.filter(({ id }) => id !== oldestVisit?.id).reverse();
  return [...(oldestVisit ? [oldestVisit] : []), ...laterVisits].flatMap(
    ({ id, takenAtLocal, photos: [photo] }) => (photo ? { id, takenAtLocal, photo } : []),
  );
}

function Credit({
  credit,
  path,
  viewerId,
}: {
  credit: StoryCredit;
  path: string;
  viewerId: string | null;
}): JSX.Element {
  const name = formatPersonName(credit);
  return (
    <li class="person">
      <Avatar person={credit} />
      <div>
        <strong>{name}</strong>
        <p class="caption">
          {credit.isOwner && 'Owner · '}
          {formatCount(credit.visitCount, 'visit')}
        </p>
      </div>
      {credit.id !== viewerId && (
        <Toggle
          action={`${path}/people/${credit.id}/follow`}
          isOn={credit.isFollowed}
          signInNextPath={viewerId === null ? path : null}
        >
          {credit.isFollowed ? 'Following' : 'Follow'}
          <span class="visually-hidden"> {name}</span>
        </Toggle>
      )}
    </li>
  );
}

export function StoryPage({ story, viewerId, selection }: StoryPageProps): JSX.Element {
  const { name, visits, oldestVisit, location, credits } = story;
  const path = `/s/${story.id}`;
  const signInNextPath = viewerId === null ? path : null;
  return (
    <>
      <Hero
        overline={story.memorial ? 'A memorial tree' : 'A tree’s story'}
        name={name}
        species={story.species}
        picture={renderCover(visits, name)}
      >
        {story.storyNote && (
          <p class="hero-story prose" dir="auto">
            {story.storyNote}
          </p>
        )}
        {oldestVisit && (
          <Figures
            figures={[
              ['Visits', story.visitCount.toLocaleString('en-GB')],
              ['Since', formatDay(oldestVisit.takenAtLocal, 'monthYear')],
              ['Keepers', String(credits.length)],
            ]}
          />
        )}
        <div class="actions" id="actions">
          <Toggle
            action={`${path}/follow`}
            isOn={story.isFollowed}
            signInNextPath={signInNextPath}
            isPrimary
          >
            <Icon name={story.isFollowed ? 'check' : 'bell'} />
            {story.isFollowed ? 'Following' : 'Follow'}
            <span class="visually-hidden"> this tree</span>
          </Toggle>
          <Toggle action={`${path}/like`} isOn={story.isLiked} signInNextPath={signInNextPath}>
            <Icon name="heart" />
            {story.isLiked ? 'Liked' : 'Like'}
            {story.likeCount > 0 && ` · ${story.likeCount.toLocaleString('en-GB')}`}
          </Toggle>
          <a class="text-link" href={formatAppUrl(path)}>
            <Icon name="phone" />
            Open in the app
          </a>
        </div>
        {story.isFollowed && <p class="caption">New photos appear under Following in the app.</p>}
      </Hero>
      {story.memorial && <Memorial memorial={story.memorial} />}
      <Compare options={listCompareOptions(story)} selection={selection} path={path} />
      <Timeline
        visits={visits}
        lat={location.lat}
        path={path}
        nextCursor={story.nextCursor}
        isFirstPage
      />
      <div class="details container">
        <section>
          <h2>Where it grows</h2>
          <PlaceMap location={location} />
        </section>
        <section id="keepers">
          {credits.length > 0 && (
            <>
              <h2>Kept by</h2>
              <ul class="card rows">
                {credits.map((credit) => (
                  <Credit credit={credit} path={path} viewerId={viewerId} />
                ))}
              </ul>
            </>
          )}
          <a class="text-link secondary" href={`/report/${story.id}`}>
            <Icon name="flag" />
            Report this story
          </a>
        </section>
      </div>
    </>
  );
}
