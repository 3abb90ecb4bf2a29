import { html } from 'hono/html';

import type { Email } from '../../mail/mailer.ts';

export async function buildSignInEmail(
  to: string,
  code: string,
  ttlMinutes: number,
): Promise<Email> {
  const instruction = `Enter this code to sign in to Leafback. It works once, for ${ttlMinutes} minutes.`;
  const footnote =
    "If you didn't ask for it, you can ignore this email. Nobody can sign in without the code.";

  // Mail clients need tables and inline styles.
  const body = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Your Leafback sign-in code</title>
      </head>
      <body
        style="margin: 0; background: #f6f2e9; color: #22362b; font: 15px/21px -apple-system, 'Segoe UI', Roboto, sans-serif"
      >
        <table
          role="presentation"
          align="center"
          width="100%"
          style="max-width: 480px; padding: 32px 16px"
        >
          <tr>
            <td style="padding: 0 4px 16px; font: 26px/30px Georgia, serif">Leafback</td>
          </tr>
          <tr>
            <td
              style="padding: 24px; background: #fffcf6; border: 1px solid #e0d9c8; border-radius: 20px"
            >
              <h1 style="margin: 0 0 8px; font: 22px/26px Georgia, serif">Your sign-in code</h1>
              <p style="margin: 0 0 20px; color: #55665a">${instruction}</p>
              <p
                style="margin: 0; padding: 16px; background: #ece6d8; border-radius: 14px; font-size: 32px; font-weight: 600; line-height: 38px; letter-spacing: 6px; text-align: center"
              >
                ${code}
              </p>
            </td>
          </tr>
          <tr>
            <td style="padding: 16px 4px 0; color: #55665a; font-size: 13px; line-height: 18px">
              ${footnote}
            </td>
          </tr>
        </table>
      </body>
    </html>`;

  return {
    to,
    subject: `${code} is your Leafback sign-in code`,
    text: `${code}\n\n${instruction}\n\n${footnote}\n`,
    html: body.toString(),
  };
}
