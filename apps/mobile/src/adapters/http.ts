import { apiErrorSchema, type ApiErrorBody } from '@coach/core/api-error';
import { ServerError } from '@/services/server-error';
import { bodyUntil } from './response-body';

const TIMEOUT_MS = 15_000;

interface Call {
  method?: 'GET' | 'POST' | 'DELETE';
  body?: object;
  token?: string;
  /** Ends the wait, in place of the usual time-out. */
  signal?: AbortSignal;
}

async function exchange(
  url: string,
  { method = 'GET', body, token, signal }: Call,
): Promise<[Response, string]> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  const stop = signal ?? timeout.signal;
  try {
    const response = await fetch(url, {
      method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
      signal: stop,
    });
    return [response, await bodyUntil(stop, response.text())];
  } catch {
    throw new ServerError('unreachable', 'The server did not answer');
  } finally {
    clearTimeout(timer);
  }
}

/** Resolves with our server's JSON answer, unchecked. Rejects with a ServerError. */
export async function callServer(url: string, call: Call = {}): Promise<unknown> {
  const [response, text] = await exchange(url, call);
  if (response.status === 204) return undefined;

  let refusal: ApiErrorBody;
  try {
    const answer: unknown = JSON.parse(text);
    if (response.ok) return answer;
    refusal = apiErrorSchema.parse(answer);
  } catch {
    // An error page that is not ours comes from something between us and the server.
    throw new ServerError(response.ok ? 'malformed' : 'unreachable', 'The answer could not be read');
  }
  throw new ServerError(refusal.error, refusal.message);
}
