/**
 * Waits for a response's body no longer than `signal` allows. On Android, Expo's fetch never settles a body
 * whose connection was cut or aborted after the headers.
 */
export function bodyUntil<Body>(signal: AbortSignal, reading: Promise<Body>): Promise<Body> {
  return new Promise((resolve, reject) => {
    const giveUp = (): void => reject(new Error('The answer stopped halfway'));
    if (signal.aborted) giveUp();
    signal.addEventListener('abort', giveUp);
    void reading.then(resolve, reject).finally(() => signal.removeEventListener('abort', giveUp));
  });
}
