import { randomUUID } from 'node:crypto';
import { credentialsSchema, type Credentials } from '@coach/core/account/sign-in';
import type { Inbox } from './inbox';

export interface Answer {
  status: number;
  body?: unknown;
}

interface CallOptions {
  body?: unknown;
  token?: string;
  headers?: Record<string, string>;
}

/** Calls a route, written as `POST /v1/live`. */
export async function call(url: string, route: string, options: CallOptions = {}): Promise<Answer> {
  const [method, path] = route.split(' ');
  const headers = new Headers(options.headers);
  if (options.token) headers.set('authorization', `Bearer ${options.token}`);
  if (options.body) headers.set('content-type', 'application/json');
  const response = await fetch(url + path, { method, headers, body: JSON.stringify(options.body) });
  const text = await response.text();
  return { status: response.status, body: text ? JSON.parse(text) : undefined };
}

export const newEmail = (): string => `${randomUUID()}@example.com`;

/** Signs in as she would, with the code from the mail. */
export async function signIn(
  { url, inbox }: { url: string; inbox: Inbox },
  email = newEmail(),
): Promise<Credentials> {
  const asked = await call(url, 'POST /v1/auth/code', { body: { email } });
  if (asked.status !== 204) throw new Error(`No code was sent: ${JSON.stringify(asked)}`);
  const code = await inbox.codeFor(email);
  return credentialsSchema.parse((await call(url, 'POST /v1/auth/verify', { body: { email, code } })).body);
}
