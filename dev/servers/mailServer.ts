import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedEmail {
  id: string;
  recipients: string[];
  subject: string;
  text: string;
}

/** Accepts every message and delivers none. Returns the inbox, which it keeps newest first. */
export async function startMailServer(port: number): Promise<readonly ReceivedEmail[]> {
  const inbox: ReceivedEmail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, onStored) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        inbox.unshift({ id: crypto.randomUUID(), recipients, subject, text });
        console.log(`Email to ${recipients.join(', ')}: ${subject}`);
        onStored();
      }, onStored);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP server: ${error.message}`));
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
  return inbox;
}
