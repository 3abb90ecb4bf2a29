import { Hono } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import type { Child } from 'hono/jsx';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import { getClientAddress } from '../../http/getClientAddress.ts';
import { emailSchema, signInCodeSchema } from '../../modules/auth/schemas.ts';
import { sendSignInCode, signIn } from '../../modules/auth/service.ts';
import { profileUpdateSchema } from '../../modules/users/schemas.ts';
import { updateProfile } from '../../modules/users/service.ts';
import type { PageContext, PageEnv } from '../context.ts';
import { describeFormError, readForm } from '../forms.ts';
import { renderPage } from '../renderPage.tsx';
import {
  endSession,
  formatSignInUrl,
  getCookieOptions,
  getNextPath,
  startSession,
} from '../session.ts';
import { CodeStep, EmailStep, NameStep } from './SignInPages.tsx';

/** Carries the address to the code step, so that it stays out of URLs and a reload sends no email. */
const EMAIL_COOKIE_NAME = 'leafback_sign_in_email';
const EMAIL_COOKIE_TTL_SECONDS = 3600;

const EMAIL_ERRORS = {
  rate_limited: 'Too many codes were requested. Wait 15 minutes, then try again.',
  mail_unavailable:
    'We could not send the email. Check the address, or try again in a few minutes.',
};

const CODE_ERRORS = {
  invalid_code: 'That code is not right. Use the one in the newest email.',
  code_expired: 'That code has expired or was tried too often. Send a new one.',
  rate_limited: 'Too many attempts. Try again in an hour.',
};

function renderStep(
  c: PageContext,
  step: Child,
  status: ContentfulStatusCode = 200,
): Response | Promise<Response> {
  return renderPage(c, { title: 'Sign in', status, signInNextPath: null }, step);
}

export const signInRoutes = new Hono<PageEnv>();

signInRoutes.get('/sign-in', (c) => {
  const nextPath = getNextPath(c);
  return c.var.viewer ? c.redirect(nextPath) : renderStep(c, <EmailStep nextPath={nextPath} />);
});

signInRoutes.post('/sign-in', async (c) => {
  const nextPath = getNextPath(c);
  const value = (await readForm(c)).getText('email');
  const { data: email } = emailSchema.safeParse(value);
  if (email === undefined) {
    const error = 'Enter an email address, such as jo@example.com.';
    return renderStep(c, <EmailStep nextPath={nextPath} value={value} error={error} />, 400);
  }

  try {
    await sendSignInCode(c.var.dependencies, { email, clientAddress: getClientAddress(c) });
  } catch (error) {
    const { message, status } = describeFormError(c, error, EMAIL_ERRORS);
    return renderStep(c, <EmailStep nextPath={nextPath} value={value} error={message} />, status);
  }
  const maxAge = EMAIL_COOKIE_TTL_SECONDS;
  setCookie(c, EMAIL_COOKIE_NAME, email, { ...getCookieOptions(c), maxAge });
  return c.redirect(formatSignInUrl(nextPath, '/code'), 303);
});

signInRoutes.get('/sign-in/code', (c) => {
  const nextPath = getNextPath(c);
  const email = getCookie(c, EMAIL_COOKIE_NAME);
  if (email === undefined) return c.redirect(formatSignInUrl(nextPath));
  return renderStep(c, <CodeStep nextPath={nextPath} email={email} />);
});

signInRoutes.post('/sign-in/code', async (c) => {
  const nextPath = getNextPath(c);
  const form = await readForm(c);
  const { data: email } = emailSchema.safeParse(form.getText('email'));
  if (email === undefined) return c.redirect(formatSignInUrl(nextPath), 303);

  const props = { nextPath, email, value: form.getText('code') };
  const { data: code } = signInCodeSchema.safeParse(props.value);
  if (code === undefined) {
    return renderStep(c, <CodeStep {...props} error="Enter the 6 digits from the email." />, 400);
  }

  try {
    const clientAddress = getClientAddress(c);
    const { token, user } = await signIn(c.var.dependencies, { email, code, clientAddress });
    startSession(c, token);
    deleteCookie(c, EMAIL_COOKIE_NAME, getCookieOptions(c));
    return c.redirect(user.displayName ? nextPath : formatSignInUrl(nextPath, '/name'), 303);
  } catch (error) {
    const { message, status } = describeFormError(c, error, CODE_ERRORS);
    return renderStep(c, <CodeStep {...props} error={message} />, status);
  }
});

signInRoutes.on(['GET', 'POST'], '/sign-in/name', async (c) => {
  const { dependencies, viewer } = c.var;
  const nextPath = getNextPath(c);
  if (!viewer || viewer.displayName) return c.redirect(formatSignInUrl(nextPath), 303);
  if (c.req.method !== 'POST') return renderStep(c, <NameStep nextPath={nextPath} />);

  const value = (await readForm(c)).getText('displayName');
  const { data: profile } = profileUpdateSchema.safeParse({ displayName: value });
  if (profile === undefined) {
    const error = 'Enter a name of up to 80 characters.';
    return renderStep(c, <NameStep nextPath={nextPath} value={value} error={error} />, 400);
  }
  await updateProfile(dependencies, viewer.id, profile);
  return c.redirect(nextPath, 303);
});

signInRoutes.post('/sign-out', async (c) => {
  await endSession(c);
  return c.redirect('/sign-in', 303);
});
