import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';

import { Icon, type IconName } from './Icon.tsx';
import { RingsMark } from './RingsMark.tsx';

interface StateViewProps {
  icon: IconName;
  title: string;
  text: string;
  /** The view is the whole page, so its title is the main heading. */
  isPage?: boolean;
  /** The next step. */
  children?: Child;
}

/** An empty, finished or failed state. */
export function StateView({ icon, title, text, isPage, children }: StateViewProps): JSX.Element {
  const Heading = isPage ? 'h1' : 'h2';
  return (
    <section class="state container">
      <div class="state-mark">
        <RingsMark ringCount={5} />
        <Icon name={icon} />
      </div>
      <Heading>{title}</Heading>
      <p class="secondary">{text}</p>
      {children}
    </section>
  );
}
