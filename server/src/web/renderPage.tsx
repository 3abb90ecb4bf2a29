import { raw } from 'hono/html';
import type { Child } from 'hono/jsx';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import { ASSET_URLS } from './assets.ts';
import { SiteFooter, SiteHeader } from './components/SiteFrame.tsx';
import type { PageContext } from './context.ts';

export interface LinkPreview {
  description: string;
  /** Relative to the site. */
  imageUrl: string | null;
}

interface PageOptions {
  title: string;
  status?: ContentfulStatusCode;
  linkPreview?: LinkPreview;
  /** Where the header's Sign in link returns to. Null hides the link. */
  signInNextPath?: string | null;
}

export function renderPage(
  c: PageContext,
  { title, status = 200, linkPreview, signInNextPath = '/diary' }: PageOptions,
  content: Child,
): Response | Promise<Response> {
  const publicUrl = c.var.dependencies.config.PUBLIC_URL;
  const imageUrl = linkPreview?.imageUrl;
  return c.html(
    <>
      {raw('<!doctype html>')}
      <html lang="en-GB">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="robots" content="noindex" />
          <meta name="color-scheme" content="light dark" />
          <title>{`${title} · Leafback`}</title>
          {linkPreview && (
            <>
              <meta name="description" content={linkPreview.description} />
              <meta property="og:type" content="website" />
              <meta property="og:site_name" content="Leafback" />
              <meta property="og:title" content={title} />
              <meta property="og:description" content={linkPreview.description} />
              <meta property="og:url" content={publicUrl + c.req.path} />
              {imageUrl && <meta property="og:image" content={publicUrl + imageUrl} />}
              <meta name="twitter:card" content={imageUrl ? 'summary_large_image' : 'summary'} />
            </>
          )}
          {ASSET_URLS.fonts.map((url) => (
            <link rel="preload" href={url} as="font" type="font/woff2" crossorigin="anonymous" />
          ))}
          <link rel="stylesheet" href={ASSET_URLS.stylesheet} />
          <link rel="icon" href={ASSET_URLS.icon} />
          <script type="module" src={ASSET_URLS.script} />
        </head>
        <body>
          <SiteHeader viewer={c.var.viewer ?? null} signInNextPath={signInNextPath} />
          <main>{content}</main>
          <SiteFooter />
        </body>
      </html>
    </>,
    status,
  );
}
