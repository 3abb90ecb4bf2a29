import { Hono } from 'hono';
import { csrf } from 'hono/csrf';
import { NONCE, secureHeaders } from 'hono/secure-headers';

import { ApiError } from '../http/errors.ts';
import { appLinkRoutes } from './appLinks.ts';
import { assetRoutes } from './assets.ts';
import type { PageEnv } from './context.ts';
import { accountRoutes } from './diary/accountRoutes.tsx';
import { addVisitRoutes } from './diary/addVisitRoutes.tsx';
import { ownVisitRoutes } from './diary/ownVisitRoutes.tsx';
import { diaryRoutes } from './diary/routes.tsx';
import { handlePageError } from './errorPages.tsx';
import { joinRoutes } from './join/routes.tsx';
import { legalRoutes } from './legal/routes.tsx';
import { readSession } from './session.ts';
import { signInRoutes } from './signIn/routes.tsx';
import { reportRoutes } from './story/reportRoutes.tsx';
import { storyRoutes } from './story/routes.tsx';

/** The HTML pages and their files. Mount it after the API, which its middleware then never sees. */
export const webRoutes = new Hono<PageEnv>();

webRoutes.route('/', assetRoutes);
webRoutes.route('/', appLinkRoutes);

webRoutes.use(
  secureHeaders({
    referrerPolicy: 'no-referrer',
    xFrameOptions: 'DENY',
    strictTransportSecurity: 'max-age=31536000',
    contentSecurityPolicy: {
      defaultSrc: ["'none'"],
      scriptSrc: ["'self'"],
      // The nonce admits the positions of Compare's photos.
      styleSrc: ["'self'", NONCE],
      // A photo is previewed from a blob URL before its upload.
      imgSrc: ["'self'", 'blob:'],
      fontSrc: ["'self'"],
      formAction: ["'self'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  }),
);
webRoutes.post('*', csrf());
webRoutes.use(readSession);

webRoutes.get('/', (c) => c.redirect('/diary'));
webRoutes.route('/', signInRoutes);
webRoutes.route('/', storyRoutes);
webRoutes.route('/', reportRoutes);
webRoutes.route('/', joinRoutes);
webRoutes.route('/', diaryRoutes);
webRoutes.route('/', addVisitRoutes);
webRoutes.route('/', ownVisitRoutes);
webRoutes.route('/', accountRoutes);
webRoutes.route('/', legalRoutes);

// Other clients fall through to the API's JSON error.
webRoutes.get('*', (c, next) => {
  if (c.req.header('Accept')?.includes('text/html'))
    throw new ApiError('not_found', 'No such page.');
  return next();
});

webRoutes.onError(handlePageError);
