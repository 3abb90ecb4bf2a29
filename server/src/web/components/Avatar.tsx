import type { JSX } from 'hono/jsx/jsx-runtime';

import type { Person } from '../../modules/users/schemas.ts';
import { formatPersonName } from '../format.ts';

const graphemeSegmenter = new Intl.Segmenter();

/** Decorative: the name always stands beside it. */
export function Avatar({ person }: { person: Person }): JSX.Element {
  if (person.avatarUrl) return <img class="avatar" src={person.avatarUrl} alt="" loading="lazy" />;
  const [initial] = graphemeSegmenter.segment(formatPersonName(person));
  return (
    <span class="avatar" aria-hidden="true">
      {initial?.segment.toUpperCase()}
    </span>
  );
}
