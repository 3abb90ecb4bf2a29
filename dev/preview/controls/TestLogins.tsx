import { type ReactElement, type RefObject, useState } from 'react';

import type { TestUser } from '../../device/signInAsTestUser';

const TEST_USERS: TestUser[] = [
  { email: 'jo@example.com', displayName: 'Jo Whitlock' },
  { email: 'maya@example.com', displayName: 'Maya Whitlock' },
];

export interface TestLoginsProps {
  frameRef: RefObject<HTMLIFrameElement | null>;
}

export function TestLogins({ frameRef }: TestLoginsProps): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function signIn(user: TestUser): void {
    setErrorMessage(null);
    frameRef.current?.contentWindow?.device
      .signIn(user)
      .catch((error: Error) => setErrorMessage(error.message));
  }

  return (
    <section>
      <h2>Test logins</h2>
      {TEST_USERS.map((user) => (
        <button key={user.email} onClick={() => signIn(user)}>
          Sign in as {user.displayName}
        </button>
      ))}
      {errorMessage !== null && <p role="alert">{errorMessage}</p>}
    </section>
  );
}
