import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';

import clsx from 'clsx';

import { formatDay } from '../format.ts';
import { Photo } from './Photo.tsx';
import { RingsMark } from './RingsMark.tsx';
import type { PageVisit } from './Timeline.tsx';

/** Longer names are set smaller, so that the actions stay near the top. */
const LONG_NAME_LENGTH = 24;
const PICTURE_BOX = { desktopWidthPx: 640, phoneWidthVw: 100, aspectRatio: 0.85 };

interface HeroProps {
  overline: Child;
  name: string;
  species: string | null;
  /** Without one, the rings stand in. */
  picture: Child;
  children: Child;
}

/** A tree's photo beside its name, at the top of a page. */
export function Hero({ overline, name, species, picture, children }: HeroProps): JSX.Element {
  return (
    <section class="hero container">
      <figure class="hero-picture">{picture ?? <RingsMark ringCount={9} />}</figure>
      <div class="hero-text stack">
        <header>
          <p class="overline">{overline}</p>
          <h1 class={clsx(name.length > LONG_NAME_LENGTH && 'is-long')}>{name}</h1>
          {species && <p class="hero-species italic">{species}</p>}
        </header>
        {children}
      </div>
    </section>
  );
}

/** Returns the hero's picture: the cover of the newest of `visits` that has one. */
export function renderCover(visits: PageVisit[], treeName: string): Child {
  const visit = visits.find(({ photos }) => photos.length > 0);
  const photo = visit?.photos[0];
  if (!visit || !photo) return null;
  return (
    <>
      <Photo photo={photo} alt={treeName} box={PICTURE_BOX} isEager />
      <figcaption class="photo-label">{formatDay(visit.takenAtLocal)}</figcaption>
    </>
  );
}

export function Figures({ figures }: { figures: [label: string, value: string][] }): JSX.Element {
  return (
    <dl class="figures">
      {figures.map(([label, value]) => (
        <div>
          <dt class="caption">{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
