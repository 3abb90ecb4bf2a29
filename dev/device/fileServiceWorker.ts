import { findFile, isFileUri } from './fileStorage';

// TypeScript's `webworker` library cannot be loaded together with `dom`.
interface FetchEvent {
  request: Request;
  respondWith(response: Promise<Response>): void;
}

declare const self: {
  clients: { claim(): Promise<void> };
  skipWaiting(): Promise<void>;
  addEventListener(type: 'install' | 'message', listener: () => void): void;
  addEventListener(type: 'fetch', listener: (event: FetchEvent) => void): void;
};

async function serveFile(uri: string): Promise<Response> {
  const file = await findFile(uri);
  const headers = { 'Cache-Control': 'no-store' };
  return new Response(file, { status: file === undefined ? 404 : 200, headers });
}

self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('message', () => void self.clients.claim());
self.addEventListener('fetch', (event) => {
  if (isFileUri(event.request.url)) {
    event.respondWith(serveFile(event.request.url));
  }
});
