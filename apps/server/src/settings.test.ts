import { expect, test } from 'vitest';
import { readSettings } from './settings';

const NEEDED = {
  DATABASE_URL: 'postgres://localhost/coach',
  SMTP_URL: 'smtps://user:password@mail.example.com',
  MAIL_FROM: 'Coach <coach@example.com>',
  AUTH_SECRET: 'x'.repeat(32),
};

test('every missing setting is named at once', () => {
  expect(() => readSettings({}, { AI_BASE_URL: 'http://localhost:8080/v1', AUTH_SECRET: '' })).toThrow(
    /DATABASE_URL is missing.*SMTP_URL is missing.*MAIL_FROM is missing.*AUTH_SECRET is missing.*AI_MODEL is missing/s,
  );
});

test.each([
  ['AUTH_SECRET', 'hunter2'],
  ['DATABASE_URL', 'mysql://root:hunter2@localhost/coach'],
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'coach.example.com'],
  ['TRUST_PROXY', 'true'],
  ['MEDIA_DIR', 'no/such/folder'],
  ['IOS_APP_IDS', 'org.example.app'],
])('a wrong %s is named, and its value is not', (name, value) => {
  const read = () => readSettings(NEEDED, { [name]: value });
  expect(read).toThrow(`${name} is not valid`);
  expect(read).not.toThrow(value);
});

test('stray spaces, Windows line ends, empty values and a closing slash make no difference', () => {
  const typed = {
    PORT: '8080\r',
    PUBLIC_URL: ' https://coach.example/ ',
    TRUST_PROXY: 'loopback, 10.0.0.0/8,',
  };
  expect(readSettings(NEEDED, { ...typed, AI_BASE_URL: '' })).toMatchObject({
    PORT: 8080,
    PUBLIC_URL: 'https://coach.example',
    TRUST_PROXY: ['loopback', '10.0.0.0/8'],
  });
});

test.each([
  'postgresql:///coach',
  'postgres:///coach?host=/var/run/postgresql',
  'postgres://u:p@[::1]:5433/coach',
])('%s is a database address', (DATABASE_URL) => {
  expect(readSettings(NEEDED, { DATABASE_URL }).DATABASE_URL).toBe(DATABASE_URL);
});
