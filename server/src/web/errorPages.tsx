import { HTTPException } from 'hono/http-exception';

import { toApiError } from '../http/errors.ts';
import { StateView } from './components/StateView.tsx';
import type { PageContext } from './context.ts';
import { renderPage } from './renderPage.tsx';

const NOT_FOUND = {
  title: 'Not found',
  text: 'This page does not exist, or it is private. If someone sent you the link, ask them to check that the story is public.',
};

const CONTENT_BY_STATUS: Record<number, { title: string; text: string }> = {
  400: { title: 'That did not work', text: 'The link or form was incomplete. Go back and retry.' },
  403: {
    title: 'That was not allowed',
    text: 'Nothing was changed. Go back, reload the page and try again. A very old browser may need an update.',
  },
  404: NOT_FOUND,
  410: {
    title: 'This invite is no longer valid.',
    text: 'An invite lasts 14 days, and the tree’s owner can withdraw it sooner. Ask them for a new link.',
  },
  429: { title: 'One moment', text: 'That was a lot at once. Wait a minute, then try again.' },
};

const SERVER_ERROR = {
  title: 'Something went wrong',
  text: 'The fault is ours, and your diary is safe. Please try again in a few minutes.',
};

/** A private tree and an unknown one give the same page, so it holds nothing of the request. */
export function handlePageError(error: Error, c: PageContext): Response | Promise<Response> {
  if (error instanceof HTTPException && error.status === 303) return error.getResponse();

  const isCrossSite = error instanceof HTTPException && error.status === 403;
  const status = isCrossSite ? 403 : toApiError(error).status;
  if (status >= 500) c.var.dependencies.logger.error({ error }, 'request failed');

  const { title, text } = CONTENT_BY_STATUS[status] ?? SERVER_ERROR;
  return renderPage(
    c,
    { title, status },
    <StateView icon={status === 410 ? 'mail' : 'sprout'} title={title} text={text} isPage>
      <a class="button" href="/diary">
        Go to my diary
      </a>
    </StateView>,
  );
}
