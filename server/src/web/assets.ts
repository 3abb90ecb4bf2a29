import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { Hono } from 'hono';
import { getMimeType } from 'hono/utils/mime';

import { hashToken } from '../tokens.ts';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../public', import.meta.url));
const FONT_PACKAGE = '@fontsource/newsreader';
const FONT_STYLESHEETS = ['500.css', '400-italic.css'];
const FINGERPRINT_LENGTH = 10;

const require = createRequire(import.meta.url);
const filesByName = new Map<string, Uint8Array<ArrayBuffer>>();

/** Returns the file's URL, which changes with its content, so that browsers can keep it for good. */
function registerAsset(name: string, content: Buffer): string {
  const fingerprint = hashToken(content.toString('base64')).slice(0, FINGERPRINT_LENGTH);
  filesByName.set(`${fingerprint}-${name}`, new Uint8Array(content));
  return `/assets/${fingerprint}-${name}`;
}

function registerFile(filePath: string): string {
  return registerAsset(path.basename(filePath), readFileSync(filePath));
}

function registerFont(fileName: string): string {
  return registerFile(require.resolve(`${FONT_PACKAGE}/files/${fileName}`));
}

function readFontFaces(stylesheetName: string): string {
  return readFileSync(require.resolve(`${FONT_PACKAGE}/${stylesheetName}`), 'utf8').replace(
    /\.\/files\/([\w.-]+)/g,
    (_match, fileName: string) => registerFont(fileName),
  );
}

/** Joins the font faces and the files of public/styles, in the order of their names. */
function buildStylesheet(): Buffer {
  const directory = path.join(PUBLIC_DIRECTORY, 'styles');
  const styles = readdirSync(directory)
    .sort()
    .map((name) => readFileSync(path.join(directory, name), 'utf8'));
  return Buffer.from([...FONT_STYLESHEETS.map(readFontFaces), ...styles].join('\n'));
}

export const ASSET_URLS = {
  stylesheet: registerAsset('leafback.css', buildStylesheet()),
  script: registerFile(path.join(PUBLIC_DIRECTORY, 'leafback.js')),
  icon: registerFile(path.join(PUBLIC_DIRECTORY, 'icon.png')),
  fonts: ['newsreader-latin-500-normal.woff2', 'newsreader-latin-400-italic.woff2'].map(
    registerFont,
  ),
};

export const assetRoutes = new Hono();

assetRoutes.get('/assets/:name', (c) => {
  const name = c.req.param('name');
  const file = filesByName.get(name);
  if (!file) return c.notFound();
  return c.body(file, 200, {
    'Content-Type': getMimeType(name) ?? 'application/octet-stream',
    'Cache-Control': 'public, max-age=31536000, immutable',
  });
});
