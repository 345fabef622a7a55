import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { call, newEmail } from '../test/client';
import { newAccount } from '../test/live';
import { serverForFile } from '../test/suite';

const PAGE = '<!doctype html><title>Coach</title>';
const SCRIPT = 'console.log("coach");'.repeat(200);
const BUNDLE = `js/index-${'a1'.repeat(16)}.js`;
const FINGERPRINT = Array(32).fill('AB').join(':');

const webDir = await mkdtemp(join(tmpdir(), 'coach-web-'));
afterAll(() => rm(webDir, { recursive: true }));
await mkdir(join(webDir, 'js'));
await writeFile(join(webDir, 'index.html'), PAGE);
await writeFile(join(webDir, BUNDLE), SCRIPT);

const server = await serverForFile({
  WEB_DIR: webDir,
  IOS_APP_IDS: 'ABCDE12345.com.example.coach',
  ANDROID_PACKAGE: 'com.example.coach',
  ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
  PLANS_PER_MINUTE: '2',
});
const { url } = server;

describe('the web app', () => {
  test.each(['/', '/plan', '/join/K7M25V', '/video/v101?from=a.b'])(
    '%s is the page, never stale',
    async (path) => {
      const response = await fetch(url + path);
      expect(await response.text()).toBe(PAGE);
      expect(response.headers.get('cache-control')).toBe('public, no-cache');
    },
  );

  test('a bundle is compressed and cached for good', async () => {
    const response = await fetch(`${url}/${BUNDLE}`, { headers: { 'accept-encoding': 'gzip' } });
    expect(await response.text()).toBe(SCRIPT);
    expect(response.headers.get('content-encoding')).toBe('gzip');
    expect(response.headers.get('cache-control')).toContain('immutable');
  });

  test('no header asks a plain-HTTP origin for HTTPS', async () => {
    const { headers } = await fetch(url);
    expect(headers.has('strict-transport-security')).toBe(false);
    expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
    expect(headers.get('content-security-policy')).toMatch(/media-src [^;]*blob:/);
  });

  test.each([
    '/js/gone.js',
    '/v1/nothing',
    '/media/clips/nothing.mp4',
    '/media/films/',
    '/.well-known/other',
  ])('%s is a 404, not the page', async (path) => {
    expect(await call(url, `GET ${path}`)).toEqual({
      status: 404,
      body: { error: 'not_found', message: 'Not found' },
    });
  });
});

test('the app-link files come from the settings', async () => {
  expect((await call(url, 'GET /.well-known/apple-app-site-association')).body).toEqual({
    applinks: { details: [{ appIDs: ['ABCDE12345.com.example.coach'], components: [{ '/': '/join/*' }] }] },
  });
  expect((await call(url, 'GET /.well-known/assetlinks.json')).body).toMatchObject([
    { target: { package_name: 'com.example.coach', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});

test('an app on another origin may delete an account', async () => {
  const { headers } = await fetch(`${url}/v1/account`, {
    method: 'OPTIONS',
    headers: {
      origin: 'http://192.168.1.20:8081',
      'access-control-request-method': 'DELETE',
      'access-control-request-headers': 'authorization',
    },
  });
  expect(headers.get('access-control-allow-methods')).toContain('DELETE');
  expect(headers.get('access-control-allow-headers')).toBe('authorization');
});

test.each([
  ['{"email":', 'application/json', 400, 'bad_request'],
  ['', 'application/json', 400, 'bad_request'],
  ['email=a', 'application/x-www-form-urlencoded', 415, 'bad_request'],
  [' '.repeat(20_000), 'application/json', 413, 'too_large'],
])('a body that cannot be read gets the usual form of error (%#)', async (body, type, status, error) => {
  const response = await fetch(`${url}/v1/auth/code`, {
    method: 'POST',
    body,
    headers: { 'content-type': type },
  });
  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({ error, message: expect.any(String) as string });
});

test('a logout may be labelled as JSON', async () => {
  const { token } = await newAccount(server);
  const headers = { 'content-type': 'application/json' };
  expect(await call(url, 'POST /v1/auth/logout', { token, headers })).toEqual({ status: 204 });
});

describe('a forwarding header from an untrusted client earns no new allowance', () => {
  const posingAs = (client: number) => ({ 'x-forwarded-for': `192.0.2.${client}` });

  test('of plans', async () => {
    const ask = (client: number) => call(url, 'POST /v1/plans', { body: {}, headers: posingAs(client) });
    await Promise.all([ask(1), ask(2)]);
    expect(await ask(3)).toEqual({
      status: 429,
      body: { error: 'too_many_tries', message: 'Too many tries. Try again in 1 minute' },
    });
  });

  test('of codes', async () => {
    for (const client of [1, 2, 3]) {
      await call(url, 'POST /v1/auth/code', { body: { email: newEmail() }, headers: posingAs(client) });
    }
    expect(await server.database.query('select max(spent) from budgets')).toEqual([{ max: 3 }]);
  });
});

test('the interface is published as OpenAPI', async () => {
  const { body } = await call(url, 'GET /v1/openapi.json');
  const json = (schema: object) => ({ content: { 'application/json': { schema } } });
  expect(body).toMatchObject({
    paths: {
      '/v1/plans': { post: { responses: { 200: json({ required: ['plan', 'days'] }) } } },
      '/v1/auth/verify': { post: { requestBody: json({ required: ['email', 'code'] }) } },
      '/v1/live/join': { post: { security: [{ token: [] }] } },
    },
  });
});
