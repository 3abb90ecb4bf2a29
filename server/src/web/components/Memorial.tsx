import type { JSX } from 'hono/jsx/jsx-runtime';

import type { Story } from '../../modules/stories/schemas.ts';
import { formatDay, getYear } from '../format.ts';
import { RingsMark } from './RingsMark.tsx';

type MemorialFields = NonNullable<Story['memorial']>;

function formatYearOrDay(date: string): string {
  return date === getYear(date) ? date : formatDay(date);
}

function formatLifespan({ bornDate, diedDate }: MemorialFields): string | null {
  if (bornDate && diedDate) return `${formatYearOrDay(bornDate)} – ${formatYearOrDay(diedDate)}`;
  if (bornDate) return `Born ${formatYearOrDay(bornDate)}`;
  return diedDate && `Died ${formatYearOrDay(diedDate)}`;
}

export function Memorial({ memorial }: { memorial: MemorialFields }): JSX.Element {
  const lifespan = formatLifespan(memorial);
  return (
    <section class="container">
      <div class="memorial">
        <RingsMark ringCount={14} />
        <p class="overline">In memory of</p>
        <h2>{memorial.personName}</h2>
        {lifespan && <p class="secondary">{lifespan}</p>}
        {memorial.dedication && <blockquote class="italic prose">{memorial.dedication}</blockquote>}
      </div>
    </section>
  );
}
