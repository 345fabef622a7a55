import { apiErrorSchema } from '@coach/core/api-error';
import { ServerError } from '@/services/server-error';

const TIMEOUT_MS = 15_000;

export interface Call {
  method?: 'GET' | 'POST' | 'DELETE';
  body?: object;
  token?: string;
  /** Ends the wait, in place of the usual time-out. */
  signal?: AbortSignal;
}

const unreachable = (): ServerError => new ServerError('unreachable', 'The server did not answer');

async function exchange(
  url: string,
  { method = 'GET', body, token, signal }: Call,
): Promise<{ ok: boolean; answer: unknown }> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
      signal: signal ?? timeout.signal,
    });
    return { ok: response.ok, answer: response.status === 204 ? undefined : await response.json() };
  } catch {
    throw unreachable();
  } finally {
    clearTimeout(timer);
  }
}

/** Resolves with our server's JSON answer, unchecked. Rejects with a ServerError. */
export async function callServer(url: string, call: Call = {}): Promise<unknown> {
  const { ok, answer } = await exchange(url, call);
  if (ok) return answer;
  const { data: refusal } = apiErrorSchema.safeParse(answer);
  throw refusal ? new ServerError(refusal.error, refusal.message) : unreachable();
}
