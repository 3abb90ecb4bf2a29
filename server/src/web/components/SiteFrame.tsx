import type { JSX } from 'hono/jsx/jsx-runtime';

import type { UserRow } from '../../db/schema/users.ts';
import { toPerson } from '../../modules/users/schemas.ts';
import { formatSignInUrl } from '../session.ts';
import { Avatar } from './Avatar.tsx';
import { RingsMark } from './RingsMark.tsx';

interface SiteHeaderProps {
  viewer: UserRow | null;
  signInNextPath: string | null;
}

export function SiteHeader({ viewer, signInNextPath }: SiteHeaderProps): JSX.Element {
  return (
    <header class="site-header container">
      <a class="wordmark" href="/">
        <RingsMark ringCount={3} />
        Leafback
      </a>
      <nav aria-label="Account">
        {viewer?.displayName && (
          <>
            <a href="/diary">My diary</a>
            <a href="/diary/account" aria-label="Account">
              <Avatar person={toPerson(viewer)} />
            </a>
          </>
        )}
        {!viewer && signInNextPath !== null && (
          <a href={formatSignInUrl(signInNextPath)}>Sign in</a>
        )}
      </nav>
    </header>
  );
}

export function SiteFooter(): JSX.Element {
  return (
    <footer class="site-footer container">
      <p class="italic">Meet a tree. Keep coming back.</p>
      <nav aria-label="Legal">
        <a href="/privacy">Privacy</a>
        <a href="/terms">Terms</a>
      </nav>
    </footer>
  );
}
