import type { JSX } from 'hono/jsx/jsx-runtime';

import type { TreeRow } from '../../db/schema/trees.ts';
import type { DiaryVisitPage, VisitCover } from '../../modules/diary/visits.ts';
import { Compare, type CompareSelection } from '../compare/Compare.tsx';
import { Figures, Hero, renderCover } from '../components/Hero.tsx';
import { Icon } from '../components/Icon.tsx';
import { Memorial } from '../components/Memorial.tsx';
import { Timeline } from '../components/Timeline.tsx';
import { Toggle } from '../components/Toggle.tsx';
import { formatDay } from '../format.ts';
import { PlaceMap } from '../map/PlaceMap.tsx';

interface TreePageProps {
  tree: TreeRow;
  path: string;
  userId: string;
  page: DiaryVisitPage;
  covers: VisitCover[];
  selection: CompareSelection;
  hasAddedVisit: boolean;
  hasOptedOut: boolean;
}

function OptOut({ tree, path, hasOptedOut }: TreePageProps): JSX.Element {
  const whileShown =
    tree.privacy === 'public'
      ? 'Your visits show in this tree’s public story, under your name.'
      : 'If the owner makes this tree public, your visits will show in its story, under your name.';
  return (
    <section id="opt-out">
      <h2>Your visits</h2>
      <div class="card rows">
        <p>{hasOptedOut ? 'Only this tree’s keepers see your visits.' : whileShown}</p>
        <Toggle action={`${path}/opt-out`} isOn={hasOptedOut} signInNextPath={null}>
          {hasOptedOut ? 'Show them in the story' : 'Keep them out of the story'}
        </Toggle>
      </div>
    </section>
  );
}

export function TreePage(props: TreePageProps): JSX.Element {
  const { tree, path, userId, page, covers, selection, hasAddedVisit } = props;
  const { name, lat, lng, placeName } = tree;
  const isPublic = tree.privacy === 'public';
  const [firstVisit] = covers;
  const compareOptions = covers.flatMap(({ photo, ...visit }) =>
    photo ? { ...visit, photo } : [],
  );
  return (
    <>
      {hasAddedVisit && (
        <div class="container">
          <p class="banner page-banner" role="status">
            <Icon name="check" />
            Your visit is saved. It reaches every keeper’s phone with their next backup.
          </p>
        </div>
      )}
      <Hero
        overline={
          <>
            <Icon name={isPublic ? 'globe' : 'lock'} />
            {isPublic ? 'Public' : 'Private'}
          </>
        }
        name={name}
        species={tree.species}
        picture={renderCover(page.visits, name)}
      >
        {tree.storyNote && (
          <p class="hero-story prose" dir="auto">
            {tree.storyNote}
          </p>
        )}
        {firstVisit && (
          <Figures
            figures={[
              ['Visits', covers.length.toLocaleString('en-GB')],
              ['Since', formatDay(firstVisit.takenAtLocal, 'monthYear')],
            ]}
          />
        )}
        <div class="actions">
          <a class="button button-primary" href={`${path}/add-visit`}>
            <Icon name="plus" />
            Add a visit
          </a>
          {isPublic && (
            <a class="button" href={`/s/${tree.id}`}>
              See the public story
            </a>
          )}
        </div>
      </Hero>
      {tree.memorial && <Memorial memorial={tree.memorial} />}
      <Compare options={compareOptions} selection={selection} path={path} />
      <Timeline {...page} lat={lat} path={path} isFirstPage memberId={userId} />
      <div class="details container">
        <section>
          <h2>Where it grows</h2>
          <PlaceMap location={{ lat, lng, placeName, radiusMeters: null }} />
        </section>
        {(userId !== tree.ownerId || props.hasOptedOut) && <OptOut {...props} />}
      </div>
    </>
  );
}
