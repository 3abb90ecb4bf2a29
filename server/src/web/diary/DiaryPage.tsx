import type { JSX } from 'hono/jsx/jsx-runtime';

import type { DiaryTreeSummary, TreeOrder } from '../../modules/diary/trees.ts';
import { formatPhotoUrl } from '../../modules/photos/keys.ts';
import { formatAppUrl } from '../appLinks.ts';
import { RingsMark } from '../components/RingsMark.tsx';
import { StateView } from '../components/StateView.tsx';
import { formatCount, formatDay } from '../format.ts';

const PAGE_SIZE = 60;

const ORDER_LABELS: Record<TreeOrder, string> = {
  lastVisit: 'Last visit',
  dueDate: 'Due date',
  name: 'Name',
};

interface DiaryPageProps {
  trees: DiaryTreeSummary[];
  order: TreeOrder;
  /** From 1. */
  pageNumber: number;
}

function TreeCard({ tree }: { tree: DiaryTreeSummary }): JSX.Element {
  const { id, name, species, coverPhotoId, lastVisitAtLocal, isDue } = tree;
  const lastVisit = lastVisitAtLocal ? formatDay(lastVisitAtLocal, 'medium') : 'No visits yet';
  return (
    <li>
      <a class="tree-card" href={`/diary/trees/${id}`}>
        <div class="tree-card-photo">
          {coverPhotoId ? (
            <img src={formatPhotoUrl(coverPhotoId, 'thumbnail')} alt="" loading="lazy" />
          ) : (
            <RingsMark ringCount={5} />
          )}
          {isDue && <span class="badge">Due</span>}
        </div>
        <h2>{name}</h2>
        <p class="caption">
          {species && `${species} · `}
          <span>{lastVisit}</span>
        </p>
      </a>
    </li>
  );
}

export function DiaryPage({ trees, order, pageNumber }: DiaryPageProps): JSX.Element {
  if (trees.length === 0) {
    return (
      <StateView
        icon="sprout"
        title="No trees yet"
        text="Add a tree in the Leafback app and sign in there with the same address, or open an invite from someone else. Your trees then appear here."
        isPage
      >
        <a class="button button-primary" href={formatAppUrl('/')}>
          Open the app
        </a>
      </StateView>
    );
  }

  const dueCount = trees.filter(({ isDue }) => isDue).length;
  const pageCount = Math.ceil(trees.length / PAGE_SIZE);
  const pageIndex = Math.min(pageNumber, pageCount) - 1;
  return (
    <section class="container">
      <header class="page-title split">
        <div>
          <h1>Your trees</h1>
          <p class="secondary">
            {formatCount(trees.length, 'tree')}
            {dueCount > 0 && ` · ${dueCount} due a visit`}
          </p>
        </div>
        <nav class="chips" aria-label="Sort by">
          {Object.entries(ORDER_LABELS).map(([value, label]) => (
            <a href={`/diary?sort=${value}`} aria-current={value === order ? 'true' : undefined}>
              {label}
            </a>
          ))}
        </nav>
      </header>
      <ul class="tree-grid">
        {trees.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE).map((tree) => (
          <TreeCard tree={tree} />
        ))}
      </ul>
      <div class="pager">
        {pageIndex > 0 && (
          <a class="button" rel="prev" href={`/diary?sort=${order}&page=${pageIndex}`}>
            Previous trees
          </a>
        )}
        {pageIndex + 1 < pageCount && (
          <a class="button" rel="next" href={`/diary?sort=${order}&page=${pageIndex + 2}`}>
            More trees
          </a>
        )}
      </div>
    </section>
  );
}
