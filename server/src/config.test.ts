import { describe, expect, it } from 'vitest';

import { parseConfig } from './config.ts';

const PRODUCTION_SETTINGS = {
  DATABASE_URL: 'postgres://leafback@database.example/leafback',
  PUBLIC_URL: 'https://leafback.example/',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'hello@leafback.example',
  AUTH_SECRET: 'k'.repeat(32),
  OPERATOR_NAME: 'Leafback Ltd',
  CONTACT_EMAIL: 'hello@leafback.example',
  TRUSTED_PROXY_COUNT: '1',
  PHOTO_DIRECTORY: '/var/lib/leafback',
};

describe('in development', () => {
  it('defaults to a local database and SMTP server', () => {
    expect(parseConfig({ NODE_ENV: 'development' })).toMatchObject({
      DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/leafback',
      SMTP_URL: 'smtp://127.0.0.1:2525',
    });
  });

  it('treats an empty variable as unset', () => {
    expect(parseConfig({ NODE_ENV: 'development', PORT: '' }).PORT).toBe(3000);
  });

  it('names the S3 settings that are missing', () => {
    expect(() => parseConfig({ NODE_ENV: 'development', S3_ACCESS_KEY_ID: 'id' })).toThrow(
      /S3_BUCKET_URL: required.*\n.*S3_SECRET_ACCESS_KEY: required/,
    );
  });
});

describe('in production', () => {
  it('applies when NODE_ENV is unset', () => {
    expect(parseConfig(PRODUCTION_SETTINGS).NODE_ENV).toBe('production');
  });

  it('reduces PUBLIC_URL to its origin', () => {
    expect(parseConfig(PRODUCTION_SETTINGS).PUBLIC_URL).toBe('https://leafback.example');
  });

  it.each(Object.keys(PRODUCTION_SETTINGS))('requires %s', (name) => {
    expect(() => parseConfig({ ...PRODUCTION_SETTINGS, [name]: undefined })).toThrow(
      `${name}: required`,
    );
  });

  it.each([
    ['AUTH_SECRET', 'k'.repeat(31)],
    ['AUTH_SECRET', 'development-secret-that-production-refuses'],
    ['PUBLIC_URL', 'http://leafback.example'],
    ['PUBLIC_URL', 'leafback.example'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => parseConfig({ ...PRODUCTION_SETTINGS, [name]: value })).toThrow(`- ${name}: `);
  });
});
