import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { afterAll, expect, it } from 'vitest';

import { createTestServer } from '../testServer.ts';
import { connectWithSettings } from './connectWithSettings.ts';
import { startTcpProxy } from './tcpProxy.ts';

const REFUSED_ADDRESS = 'refused@example.com';

const server = await createTestServer();

const messages: string[] = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, respond) =>
    respond(address === REFUSED_ADDRESS ? new Error(`No mailbox ${address}`) : null),
  async onData(stream, _session, respond) {
    messages.push(await text(stream));
    respond();
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
const smtpUrl = `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`;
afterAll(() => smtpServer.close());

function requestCode(url: string, email: string) {
  return connectWithSettings(server, { SMTP_URL: url }).request('POST', '/auth/code', {
    json: { email },
  });
}

it('delivers a code that signs the user in', async () => {
  await requestCode(smtpUrl, 'jo@example.com');
  const code = /^Subject: (\d{6}) /m.exec(messages.at(-1) ?? '')?.[1];

  const response = await server.request('POST', '/auth/session', {
    json: { email: 'jo@example.com', code },
  });

  expect(response.status).toBe(200);
});

it('answers mail_unavailable while the SMTP server is down', async () => {
  const proxy = await startTcpProxy(smtpUrl);
  proxy.cut();

  const response = await requestCode(proxy.url, 'jo@example.com');

  expect([response.status, await response.json()]).toMatchObject([
    503,
    { code: 'mail_unavailable' },
  ]);
});

it('logs a refused recipient without the address', async () => {
  await requestCode(smtpUrl, REFUSED_ADDRESS);

  expect(server.logLines.join('')).toContain('SMTP delivery failed with code EENVELOPE');
  expect(server.logLines.join('')).not.toContain(REFUSED_ADDRESS);
});
