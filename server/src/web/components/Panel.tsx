import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';

import { Icon } from './Icon.tsx';

interface PanelProps {
  title: string;
  lead?: Child;
  back?: { url: string; label: string };
  children: Child;
}

/** The narrow column of a page with one task. */
export function Panel({ title, lead, back, children }: PanelProps): JSX.Element {
  return (
    <section class="panel container stack">
      {back && (
        <a class="text-link" href={back.url}>
          <Icon name="back" />
          {back.label}
        </a>
      )}
      <h1>{title}</h1>
      {lead && <p class="secondary">{lead}</p>}
      {children}
    </section>
  );
}
