import clsx from 'clsx';
import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';

import { formatSignInUrl } from '../session.ts';

interface ToggleProps {
  action: string;
  isOn: boolean;
  /** Set for an anonymous viewer, who gets a link to sign-in instead. */
  signInNextPath: string | null;
  isPrimary?: boolean;
  children: Child;
}

/** Posts the new state, not a flip, so that a repeated request changes nothing. */
export function Toggle(props: ToggleProps): JSX.Element {
  const { action, isOn, signInNextPath, isPrimary, children } = props;
  const className = clsx('button', isOn ? 'is-on' : isPrimary && 'button-primary');
  if (signInNextPath !== null) {
    return (
      <a class={className} href={formatSignInUrl(signInNextPath)}>
        {children}
      </a>
    );
  }
  return (
    <form method="post" action={action}>
      <input type="hidden" name="state" value={isOn ? 'off' : 'on'} />
      <button class={className}>{children}</button>
    </form>
  );
}
