import type { JSX } from 'hono/jsx/jsx-runtime';

import { groupBy } from '../../collections.ts';
import { formatPhotoUrl } from '../../modules/photos/keys.ts';
import type { StoryVisitPage } from '../../modules/stories/schemas.ts';
import { formatDay, formatPersonName, getSeason, getYear } from '../format.ts';
import { Avatar } from './Avatar.tsx';
import { Icon } from './Icon.tsx';
import { Photo, type PagePhoto, type PhotoBox } from './Photo.tsx';

export type PageVisit = Omit<StoryVisitPage['visits'][number], 'photos'> & { photos: PagePhoto[] };

interface TimelineProps {
  visits: PageVisit[];
  /** Decides the seasons. */
  lat: number;
  /** The page's path, without a query. */
  path: string;
  isFirstPage: boolean;
  nextCursor: string | null;
  /** Set in the diary, where a member downloads originals and deletes their own visits. */
  memberId?: string;
}

const COVER_BOX = { desktopWidthPx: 320, phoneWidthVw: 90, aspectRatio: 6 / 7 };
/** In a year with one or two visits. */
const LARGE_COVER_BOX = { ...COVER_BOX, desktopWidthPx: 490 };
const EXTRA_PHOTO_BOX = { desktopWidthPx: 160, phoneWidthVw: 30, aspectRatio: 1 };

interface VisitProps extends Pick<TimelineProps, 'lat' | 'path' | 'memberId'> {
  visit: PageVisit;
  coverBox: PhotoBox;
}

function VisitPhotos({ visit, coverBox, memberId }: VisitProps): JSX.Element {
  const day = formatDay(visit.takenAtLocal);
  if (visit.photos.length === 0) {
    return (
      <p class="visit-pending caption">The photo has not been backed up from the phone yet.</p>
    );
  }
  return (
    <div class="visit-photos">
      {visit.photos.map((photo, index) => (
        <a
          href={formatPhotoUrl(photo.id, 'display')}
          data-caption={day}
          data-original={memberId ? formatPhotoUrl(photo.id, 'original') : undefined}
        >
          <Photo
            photo={photo}
            alt={index === 0 ? `Photo of ${day}` : `Photo ${index + 1} of ${day}`}
            box={index === 0 ? coverBox : EXTRA_PHOTO_BOX}
          />
        </a>
      ))}
    </div>
  );
}

function Visit(props: VisitProps): JSX.Element {
  const { visit, lat, path, memberId } = props;
  const { id, takenAtLocal, isDateEstimated, note, author } = visit;
  return (
    <li class="visit" id={`visit-${id}`}>
      <div class="visit-heading">
        <span class={`season season-${getSeason(takenAtLocal, lat)}`} />
        <time datetime={takenAtLocal.slice(0, 10)}>{formatDay(takenAtLocal, 'dayMonth')}</time>
        {isDateEstimated && <span class="badge">estimated</span>}
        <span class="visit-author caption">
          <Avatar person={author} />
          <bdi>{formatPersonName(author)}</bdi>
        </span>
      </div>
      <VisitPhotos {...props} />
      {note && (
        <p class="prose" dir="auto">
          {note}
        </p>
      )}
      {author.id === memberId && (
        <a
          class="text-link caption"
          href={`${path}/visits/${id}/delete`}
          aria-label={`Delete the visit of ${formatDay(takenAtLocal)}`}
        >
          Delete
        </a>
      )}
    </li>
  );
}

/** The script fills and opens it. Without the script, a photo's link opens the file. */
function PhotoViewer({ hasDownload }: { hasDownload: boolean }): JSX.Element {
  return (
    <dialog class="viewer immersive" aria-label="Photo">
      <form method="dialog" class="viewer-bar">
        <p aria-live="polite" />
        {hasDownload && (
          <a class="text-link" href="/diary" download>
            <Icon name="download" />
            Original
          </a>
        )}
        <button class="icon-button" type="button" data-step="-1" aria-label="Newer photo">
          <Icon name="back" />
        </button>
        <button class="icon-button" type="button" data-step="1" aria-label="Older photo">
          <Icon name="forward" />
        </button>
        <button class="icon-button" aria-label="Close" autofocus>
          <Icon name="close" />
        </button>
      </form>
      <div class="viewer-photo" />
    </dialog>
  );
}

export function Timeline(props: TimelineProps): JSX.Element {
  const { visits, lat, path, isFirstPage, nextCursor, memberId } = props;
  const visitsByYear = groupBy(visits, ({ takenAtLocal }) => getYear(takenAtLocal));
  return (
    <section class="timeline container" id="visits">
      <header class="section-heading">
        <p class="overline">Timeline</p>
        <h2>{isFirstPage ? 'Visit by visit' : 'Earlier visits'}</h2>
      </header>
      {visits.length === 0 && <p class="secondary">There are no visits to show yet.</p>}
      {[...visitsByYear].map(([year, yearVisits]) => (
        <div class="year">
          <h3>{year}</h3>
          <ol>
            {yearVisits.map((visit) => (
              <Visit
                visit={visit}
                coverBox={yearVisits.length > 2 ? COVER_BOX : LARGE_COVER_BOX}
                lat={lat}
                path={path}
                memberId={memberId}
              />
            ))}
          </ol>
        </div>
      ))}
      <div class="pager">
        {!isFirstPage && (
          <a class="button" href={`${path}#visits`}>
            Latest visits
          </a>
        )}
        {nextCursor && (
          <a class="button" rel="next" href={`${path}?cursor=${encodeURIComponent(nextCursor)}`}>
            Earlier visits
          </a>
        )}
      </div>
      <PhotoViewer hasDownload={memberId !== undefined} />
    </section>
  );
}

/** The top of a timeline's later pages, which leave out the rest of the tree's page. */
export function TimelineTitle({ name, path }: { name: string; path: string }): JSX.Element {
  return (
    <header class="page-title container">
      <h1>
        <a href={path}>{name}</a>
      </h1>
    </header>
  );
}
