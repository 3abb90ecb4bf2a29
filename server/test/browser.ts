import { SESSION_COOKIE_NAME } from '../src/modules/auth/middleware.ts';
import type { TestServer, TestUser } from './testServer.ts';

export interface Page {
  status: number;
  /** Of a redirect. */
  location: string | null;
  headers: Headers;
  html: string;
  /** The page without its tags. Entities stay as they are. */
  text: string;
}

type FormFields = Record<string, string | File>;

/** Requests pages as a browser without JavaScript does. It keeps cookies and follows no redirect. */
export class TestBrowser {
  readonly #cookies = new Map<string, string>();
  readonly #server: TestServer;

  constructor(server: TestServer, user?: TestUser) {
    this.#server = server;
    if (user) this.#cookies.set(SESSION_COOKIE_NAME, user.token);
  }

  get(url: string): Promise<Page> {
    return this.#send('GET', url);
  }

  post(
    url: string,
    fields: FormFields = {},
    headers: Record<string, string> = { 'Sec-Fetch-Site': 'same-origin', Origin: 'null' },
  ): Promise<Page> {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.append(name, value);
    return this.#send('POST', url, body, headers);
  }

  async #send(method: string, url: string, body?: FormData, headers = {}): Promise<Page> {
    const cookie = [...this.#cookies].map(([name, value]) => `${name}=${value}`).join('; ');
    const response = await this.#server.request(method, url, {
      body,
      headers: { Accept: 'text/html', Cookie: cookie, ...headers },
    });
    for (const header of response.headers.getSetCookie()) {
      const [, name = '', value] = /^([^=]+)=([^;]*)/.exec(header) ?? [];
      if (value) this.#cookies.set(name, value);
      else this.#cookies.delete(name);
    }

    const html = await response.text();
    return {
      status: response.status,
      location: response.headers.get('Location'),
      headers: response.headers,
      html,
      text: html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' '),
    };
  }
}
