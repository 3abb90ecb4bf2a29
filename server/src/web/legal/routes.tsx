import { Hono } from 'hono';

import type { PageEnv } from '../context.ts';
import { renderPage } from '../renderPage.tsx';
import { PrivacyPage } from './PrivacyPage.tsx';
import { TermsPage } from './TermsPage.tsx';

export const legalRoutes = new Hono<PageEnv>();

legalRoutes.get('/privacy', (c) =>
  renderPage(c, { title: 'Privacy' }, <PrivacyPage config={c.var.dependencies.config} />),
);

legalRoutes.get('/terms', (c) =>
  renderPage(c, { title: 'Terms' }, <TermsPage config={c.var.dependencies.config} />),
);
