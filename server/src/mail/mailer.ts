import { createTransport } from 'nodemailer';

import { getErrorCode } from '../db/errors.ts';
import { ApiError } from '../http/errors.ts';

const SMTP_TIMEOUT_MS = 10_000;

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Throws `mail_unavailable` when the SMTP server does not accept the message. */
  send(email: Email): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async send(email) {
      try {
        await transport.sendMail({ from, ...email });
      } catch (error) {
        // The error's message can quote the recipient, so only its code may reach the log.
        throw new ApiError('mail_unavailable', 'The email could not be sent. Retry later.', {
          cause: new Error(`SMTP delivery failed with code ${getErrorCode(error)}`),
        });
      }
    },
  };
}
