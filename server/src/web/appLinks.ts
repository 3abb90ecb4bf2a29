import { Hono } from 'hono';

import type { AppEnv } from '../http/router.ts';

// These three match the app's app.config.ts.
const BUNDLE_ID = 'app.leafback.diary';
const APP_SCHEME = 'leafback';
const APP_LINK_PATHS = ['/s/*', '/join/*'];

/** Browsers keep a link to the current site for themselves, so buttons use the app's scheme. */
export function formatAppUrl(path: string): string {
  return `${APP_SCHEME}:/${path}`;
}

export const appLinkRoutes = new Hono<AppEnv>();

appLinkRoutes.get('/.well-known/apple-app-site-association', (c) => {
  const teamId = c.var.dependencies.config.APPLE_TEAM_ID;
  if (teamId === undefined) return c.notFound();
  const components = APP_LINK_PATHS.map((path) => ({ '/': path }));
  return c.json({ applinks: { details: [{ appIDs: [`${teamId}.${BUNDLE_ID}`], components }] } });
});

appLinkRoutes.get('/.well-known/assetlinks.json', (c) => {
  const fingerprints = c.var.dependencies.config.ANDROID_CERT_FINGERPRINTS;
  if (fingerprints === undefined) return c.notFound();
  return c.json([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: BUNDLE_ID,
        sha256_cert_fingerprints: fingerprints,
      },
    },
  ]);
});
