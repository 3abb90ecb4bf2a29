import { raw } from 'hono/html';
import type { JSX } from 'hono/jsx/jsx-runtime';

import { DAY_MS } from '../../time.ts';
import { Icon } from '../components/Icon.tsx';
import { Photo, type PagePhoto } from '../components/Photo.tsx';
import type { PageContext } from '../context.ts';
import { formatCount, formatDay } from '../format.ts';
import { cropPair, type PairCrop, type Placement } from './cropPair.ts';

const DAYS_PER_MONTH = 365.25 / 12;

export interface CompareOption {
  /** The visit's id. */
  id: string;
  takenAtLocal: string;
  photo: PagePhoto;
}

export interface CompareSelection {
  beforeId: string | undefined;
  afterId: string | undefined;
  styleNonce: string | undefined;
}

export function readCompareSelection(c: PageContext): CompareSelection {
  const { before: beforeId, after: afterId } = c.req.query();
  return { beforeId, afterId, styleNonce: c.var.secureHeadersNonce };
}

function formatPlacement({ left, top, width, height, rotationDeg }: Placement): string {
  const box = Object.entries({ left, top, width, height }).map(
    ([property, fraction]) => `${property}:${(fraction * 100).toFixed(3)}%`,
  );
  return `${box.join(';')};rotate:${rotationDeg.toFixed(3)}deg`;
}

/** Holds numbers only, so it needs no escaping. */
function formatCropStyle({ aspectRatio, before, after }: PairCrop): string {
  return [
    `.wipe{--aspect-ratio:${aspectRatio.toFixed(5)}}`,
    `.wipe-before img{${formatPlacement(before)}}`,
    `.wipe-after img{${formatPlacement(after)}}`,
  ].join('');
}

function describeInterval(before: CompareOption, after: CompareOption): string {
  const [start = 0, end = 0] = [before, after].map(({ takenAtLocal }) =>
    Date.parse(takenAtLocal.slice(0, 10)),
  );
  const dayCount = Math.abs(end - start) / DAY_MS;
  const monthCount = Math.round(dayCount / DAYS_PER_MONTH);
  if (dayCount === 0) return 'On the same day';
  if (monthCount < 2) return `${formatCount(dayCount, 'day')} apart`;
  if (monthCount < 24) return `${formatCount(monthCount, 'month')} apart`;
  return `${formatCount(Math.floor(monthCount / 12), 'year')} apart`;
}

interface VisitSelectProps {
  name: string;
  label: string;
  options: CompareOption[];
  selected: CompareOption;
}

function VisitSelect({ name, label, options, selected }: VisitSelectProps): JSX.Element {
  return (
    <div class="field">
      <label for={name}>{label}</label>
      <select id={name} name={name}>
        {options.map(({ id, takenAtLocal }) => (
          <option value={id} selected={id === selected.id}>
            {formatDay(takenAtLocal, 'medium')}
          </option>
        ))}
      </select>
    </div>
  );
}

interface CompareProps {
  /** Oldest first. With fewer than two, nothing shows. */
  options: CompareOption[];
  selection: CompareSelection;
  /** The page's path, without a query. */
  path: string;
}

export function Compare({ options, selection, path }: CompareProps): JSX.Element {
  const before = options.find(({ id }) => id === selection.beforeId) ?? options[0];
  const after = options.find(({ id }) => id === selection.afterId) ?? options.at(-1);
  if (options.length < 2 || !before || !after) return <></>;

  const crop = cropPair(before.photo, after.photo);
  const box = { desktopWidthPx: 720, phoneWidthVw: 90, aspectRatio: crop.aspectRatio };
  return (
    <section class="compare immersive" id="compare">
      <style nonce={selection.styleNonce}>{raw(formatCropStyle(crop))}</style>
      <div class="compare-layout container">
        <header class="section-heading">
          <p class="overline">Then and now</p>
          <h2>{describeInterval(before, after)}</h2>
          <p class="secondary needs-script">
            {crop.isLinedUp
              ? 'The two photos are lined up. Drag across them to see what has changed.'
              : 'Drag across the photos to see what has changed.'}
          </p>
        </header>
        <div class="wipe">
          {Object.entries({ after, before }).map(([side, { photo, takenAtLocal }]) => (
            <div class={`wipe-${side}`}>
              <Photo photo={photo} alt={`The tree on ${formatDay(takenAtLocal)}`} box={box} />
              <span class="photo-label">{formatDay(takenAtLocal, 'medium')}</span>
            </div>
          ))}
          <input
            class="needs-script"
            type="range"
            value="50"
            step="any"
            aria-label="Wipe position"
          />
          <span class="wipe-handle">
            <Icon name="wipe" />
          </span>
        </div>
        {options.length > 2 && (
          <form class="compare-form" action={`${path}#compare`}>
            <VisitSelect name="before" label="Then" options={options} selected={before} />
            <VisitSelect name="after" label="Now" options={options} selected={after} />
            <button class="button">Compare</button>
          </form>
        )}
      </div>
    </section>
  );
}
