import { type ReactElement, useEffect, useState } from 'react';

import { EMAILS_PATH } from '../../constants';
import type { ReceivedEmail } from '../../servers/mailServer';

const POLL_INTERVAL_MS = 1_000;

export function Inbox(): ReactElement {
  const [emails, setEmails] = useState<ReceivedEmail[]>([]);

  useEffect(() => {
    const timer = setInterval(async () => {
      const response = await fetch(EMAILS_PATH);
      setEmails(await response.json());
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Received emails ({emails.length})</h2>
      {emails.length === 0 && <p>Sign in with any address. Its code arrives here.</p>}
      <ul>
        {emails.map(({ id, recipients, subject, text }) => (
          <li key={id}>
            <div>
              <strong>{subject}</strong>
              <p>To {recipients.join(', ')}</p>
              <p>{text}</p>
            </div>
          </li>
        ))}
      </ul>
    </section>
  );
}
