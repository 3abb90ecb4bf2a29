import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';

import { build } from 'esbuild';
import { createProxyServer } from 'http-proxy-3';

import {
  API_PATH,
  EMAILS_PATH,
  ERASE_PATH,
  FRAMELESS_COOKIE,
  OFFLINE_COOKIE,
  SAMPLE_PHOTO_PATH,
  SERVICE_WORKER_PATH,
} from '../constants';
import { getSamplePhoto } from '../samples/getSamplePhoto';
import type { ReceivedEmail } from './mailServer';

export interface PreviewServerOptions {
  previewPort: number;
  metroPort: number;
  serverPort: number;
  bundlePath: string;
  inbox: readonly ReceivedEmail[];
}

interface Resource {
  type: string;
  load: (url: URL) => Promise<string | Uint8Array>;
}

const FONT_PATH = 'node_modules/@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

function defineFile(type: string, path: string): Resource {
  return { type, load: () => readFile(path) };
}

function defineScript(entryPoint: string): Resource {
  async function bundleScript(): Promise<string> {
    const result = await build({
      entryPoints: [entryPoint],
      bundle: true,
      write: false,
      jsx: 'automatic',
    });
    return result.outputFiles.map((file) => file.text).join('');
  }
  return { type: 'text/javascript', load: bundleScript };
}

function hasCookie(request: IncomingMessage, name: string): boolean {
  return request.headers.cookie?.split('; ').includes(`${name}=1`) ?? false;
}

/** Any route opens the controls, whose iframe then requests the same route and gets the app. */
function findPage(request: IncomingMessage, bundlePath: string): Resource | undefined {
  if (!request.headers.accept?.includes('text/html')) {
    return undefined;
  }
  const isApp =
    request.headers['sec-fetch-dest'] === 'iframe' || hasCookie(request, FRAMELESS_COOKIE);
  const path = isApp ? 'dev/preview/app.html' : 'dev/preview/controls.html';
  return {
    type: 'text/html',
    load: async () => (await readFile(path, 'utf8')).replace('%BUNDLE_PATH%', bundlePath),
  };
}

async function sendResource(response: ServerResponse, resource: Resource, url: URL): Promise<void> {
  try {
    const body = await resource.load(url);
    response.writeHead(200, { 'Content-Type': resource.type, 'Cache-Control': 'no-store' });
    response.end(body);
  } catch (error) {
    console.error(`Cannot serve ${url.pathname}:`, error);
    response.writeHead(500).end();
  }
}

/** Serves the preview's own files, forwards `API_PATH` to the server, and the rest to Metro. */
export async function startPreviewServer(options: PreviewServerOptions): Promise<void> {
  const resources: Record<string, Resource> = {
    '/preview/app.css': defineFile('text/css', 'dev/preview/app.css'),
    '/preview/controls.css': defineFile('text/css', 'dev/preview/controls.css'),
    '/preview/controls.js': defineScript('dev/preview/main.tsx'),
    '/preview/inter.woff2': defineFile('font/woff2', FONT_PATH),
    [SERVICE_WORKER_PATH]: defineScript('dev/device/fileServiceWorker.ts'),
    [EMAILS_PATH]: { type: 'application/json', load: async () => JSON.stringify(options.inbox) },
    [SAMPLE_PHOTO_PATH]: {
      type: 'image/jpeg',
      load: (url) => getSamplePhoto(JSON.parse(url.searchParams.get('request') ?? '')),
    },
  };
  const metroProxy = createProxyServer({
    target: `http://localhost:${options.metroPort}`,
    // On loopback, compressing the bundle takes longer than sending it.
    headers: { 'accept-encoding': 'identity' },
  });
  const apiProxy = createProxyServer({ target: `http://127.0.0.1:${options.serverPort}` });
  // The browser then sees what it would see without the proxy: a failed connection.
  metroProxy.on('error', (_error, request) => request.socket.destroy());
  apiProxy.on('error', (_error, request) => request.socket.destroy());

  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '/', 'http://localhost');
    const isApiRequest = url.pathname.startsWith(`${API_PATH}/`);
    const resource = resources[url.pathname] ?? findPage(request, options.bundlePath);
    if (isApiRequest && hasCookie(request, OFFLINE_COOKIE)) {
      request.socket.destroy();
    } else if (isApiRequest && request.headers['sec-fetch-mode'] === 'navigate') {
      // The server's pages link to its root, so they need their own origin.
      const path = url.pathname.slice(API_PATH.length) + url.search;
      response.writeHead(302, { Location: `http://localhost:${options.serverPort}${path}` }).end();
    } else if (isApiRequest) {
      request.url = request.url?.slice(API_PATH.length);
      apiProxy.web(request, response);
    } else if (url.pathname === ERASE_PATH) {
      response.writeHead(200, { 'Clear-Site-Data': '"storage"' }).end();
    } else if (resource !== undefined) {
      void sendResource(response, resource, url);
    } else {
      metroProxy.web(request, response);
    }
  });
  server.on('upgrade', (request, socket, head) => metroProxy.ws(request, socket, head));
  await once(server.listen(options.previewPort, '127.0.0.1'), 'listening');
}
