import { randomUUID } from 'node:crypto';

import type { PermissionRow } from './fixture.ts';

const JPEG_HEADERS = { 'Content-Type': 'image/jpeg' };

export const ACCOUNT_ROWS: PermissionRow[] = [
  {
    route: 'GET /health',
    action: 'check health',
    send: (actor) => actor.request('GET', '/health'),
    expected: [200, 200, 200, 200, 200],
  },
  {
    route: 'POST /auth/code',
    action: 'request a code',
    send: (actor, { owner }) =>
      actor.request('POST', '/auth/code', { json: { email: owner.email } }),
    expected: [204, 204, 204, 204, 204],
  },
  {
    route: 'POST /auth/session',
    action: 'sign in as the owner without a code',
    send: (actor, { owner }) =>
      actor.request('POST', '/auth/session', { json: { email: owner.email, code: '123456' } }),
    expected: [400, 400, 400, 400, 400],
  },
  {
    route: 'DELETE /auth/session',
    action: 'sign out',
    send: (actor) => actor.request('DELETE', '/auth/session'),
    expected: [204, 204, 204, 204, 401],
  },
  {
    route: 'GET /me',
    action: 'read the own account',
    send: (actor) => actor.request('GET', '/me'),
    expected: [200, 200, 200, 200, 401],
  },
  {
    route: 'PATCH /me',
    action: 'rename the own account',
    send: (actor) => actor.request('PATCH', '/me', { json: { displayName: 'Al' } }),
    expected: [200, 200, 200, 200, 401],
  },
  {
    route: 'DELETE /me',
    action: 'delete the own account',
    send: (actor) => actor.request('DELETE', '/me'),
    expected: [204, 204, 204, 204, 401],
  },
  {
    route: 'PUT /me/avatar',
    action: 'set the own avatar',
    send: (actor, { file }) =>
      actor.request('PUT', '/me/avatar', { body: file, headers: JPEG_HEADERS }),
    expected: [200, 200, 200, 200, 401],
  },
  {
    route: 'DELETE /me/avatar',
    action: 'remove the own avatar',
    send: (actor) => actor.request('DELETE', '/me/avatar'),
    expected: [200, 200, 200, 200, 401],
  },
  {
    route: 'GET /avatars/{avatarId}',
    action: 'download an avatar without knowing its id',
    send: (actor) => actor.request('GET', `/avatars/${randomUUID()}`),
    expected: [404, 404, 404, 404, 404],
  },
];
