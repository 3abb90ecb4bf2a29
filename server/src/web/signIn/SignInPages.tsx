import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';

import { Field } from '../components/Field.tsx';
import { RingsMark } from '../components/RingsMark.tsx';
import type { FieldState } from '../forms.ts';
import { formatSignInUrl } from '../session.ts';

const PURPOSES_BY_SECTION: Record<string, string> = {
  s: 'Sign in to like and follow this tree.',
  report: 'Sign in to report this story.',
  join: 'Sign in to join this tree.',
  diary: 'Use the same address as in the app to see the trees that you have backed up.',
};

interface StepProps extends FieldState {
  nextPath: string;
}

function Step({
  title,
  lead,
  children,
}: {
  title: string;
  lead: Child;
  children: Child;
}): JSX.Element {
  return (
    <section class="sign-in container">
      <RingsMark ringCount={14} />
      <div class="card stack">
        <h1>{title}</h1>
        <p class="secondary">{lead}</p>
        {children}
      </div>
    </section>
  );
}

export function EmailStep({ nextPath, ...field }: StepProps): JSX.Element {
  return (
    <Step title="Sign in" lead={PURPOSES_BY_SECTION[nextPath.split('/')[1] ?? '']}>
      <form class="stack" method="post" action={formatSignInUrl(nextPath)}>
        <Field
          name="email"
          label="Email address"
          hint="We email you a 6-digit code. There is no password."
          control={{ type: 'email', autocomplete: 'email', required: true }}
          {...field}
        />
        <button class="button button-primary">Email me a code</button>
      </form>
      <p class="caption">
        A new address creates an account, under our <a href="/terms">terms</a> and{' '}
        <a href="/privacy">privacy notice</a>.
      </p>
    </Step>
  );
}

export function CodeStep({
  nextPath,
  email,
  ...field
}: StepProps & { email: string }): JSX.Element {
  return (
    <Step
      title="Check your email"
      lead={
        <>
          We sent a code to <strong>{email}</strong>. It works for 10 minutes.
        </>
      }
    >
      <form class="stack" method="post" action={formatSignInUrl(nextPath, '/code')}>
        <input type="hidden" name="email" value={email} />
        <Field
          name="code"
          label="6-digit code"
          control={{
            class: 'code-input',
            inputmode: 'numeric',
            autocomplete: 'one-time-code',
            required: true,
            autofocus: true,
          }}
          {...field}
        />
        <button class="button button-primary">Sign in</button>
      </form>
      <form class="split" method="post" action={formatSignInUrl(nextPath)}>
        <input type="hidden" name="email" value={email} />
        <button class="text-link">Send a new code</button>
        <a class="text-link" href={formatSignInUrl(nextPath)}>
          Change address
        </a>
      </form>
    </Step>
  );
}

export function NameStep({ nextPath, ...field }: StepProps): JSX.Element {
  return (
    <Step title="What is your name?" lead="It shows beside your visits on shared and public trees.">
      <form class="stack" method="post" action={formatSignInUrl(nextPath, '/name')}>
        <Field
          name="displayName"
          label="Your name"
          control={{ autocomplete: 'name', required: true, autofocus: true }}
          {...field}
        />
        <button class="button button-primary">Continue</button>
      </form>
    </Step>
  );
}
