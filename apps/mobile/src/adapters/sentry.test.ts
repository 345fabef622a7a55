import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';
import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';
import { crashReporter } from './crash-reporter';

const HERS = {
  name: 'Zuleika',
  email: 'zuleika@example.com',
  age: 47,
  limits: ['pregnant'],
  token: 'dGhlLXNpZ24taW4tdG9rZW4',
  link: 'https://coach.example.com/join/K7M25V',
};
const ANYTHING_OF_HERS =
  /zuleika|example\.com|"age|\D47 years|pregnant|dGhlLXNp|K7M25V|https?:|file:|\/private/i;

const BUNDLE = Platform.OS === 'ios' ? 'main.jsbundle' : 'index.android.bundle';
const BUNDLE_PATH = Platform.OS === 'ios' ? `/private/var/containers/5F2C/Coach.app/${BUNDLE}` : BUNDLE;

/** Thrown from the app's bundle, with her values in its name, its message, its cause and its frames. */
function errorAboutHer(): Error {
  const code = `(hers) => ({ [hers.limits[0]]() {
    const error = new Error(JSON.stringify(hers) + ', 47 years\\n    at Zuleika (' + hers.link + ':47:47)', { cause: hers });
    return Object.assign(error, hers);
  } })[hers.limits[0]]()`;
  return runInThisContext(code, { filename: `address at ${BUNDLE_PATH}` })(HERS);
}

const receiver = createServer(async (request, response) => {
  const body = await text(request);
  response.end('{}');
  receiver.emit('report', body);
});

async function reportOf(crash: () => void) {
  const arrival = once(receiver, 'report');
  crash();
  const [body] = await arrival;
  await Sentry.flush();
  const [header, , event, ...more] = body.split('\n').map((line: string) => JSON.parse(line));
  return { body, header, event, more };
}

test('without a DSN, Sentry is never started', async () => {
  crashReporter(undefined).report(errorAboutHer());
  crashReporter('').report(errorAboutHer());
  await import('./sentry');
  expect(Sentry.getClient()).toBeUndefined();
});

describe('with a DSN', () => {
  const phonesOwnHandler = jest.fn();
  let reporter: ReturnType<typeof crashReporter>;

  beforeAll(async () => {
    await once(receiver.listen(0, '127.0.0.1'), 'listening');
    ErrorUtils.setGlobalHandler(phonesOwnHandler);
    reporter = crashReporter(`http://key@127.0.0.1:${(receiver.address() as AddressInfo).port}/1`);
    // All that a library, or a later version of the SDK, might attach.
    Sentry.setUser({ username: HERS.name, email: HERS.email });
    Sentry.setContext('profile', HERS);
    Sentry.setExtras(HERS);
    Sentry.setTag('token', HERS.token);
    Sentry.addBreadcrumb({ category: 'navigation', data: { to: HERS.link } });
    Sentry.addEventProcessor((event) => ({ ...event, transaction: HERS.link, request: { url: HERS.link } }));
  });

  afterAll(() => {
    receiver.close();
    receiver.closeAllConnections();
  });

  test('a report says where the error happened, and nothing about her', async () => {
    const { body, header, event, more } = await reportOf(() => reporter.report(errorAboutHer()));

    expect(body).not.toMatch(ANYTHING_OF_HERS);
    expect(Object.keys(header)).toEqual(['event_id', 'sent_at', 'sdk']);
    expect(more).toEqual([]);
    expect(event).toEqual({
      event_id: expect.any(String),
      timestamp: expect.any(Number),
      platform: 'javascript',
      level: 'error',
      release: expect.stringMatching(/^coach@/),
      environment: 'development',
      contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
      exception: {
        values: [
          {
            type: 'Error',
            mechanism: { type: 'generic', handled: true },
            stacktrace: {
              frames: [4, 2].map((lineno) => ({
                filename: `app:///${BUNDLE}`,
                lineno,
                colno: expect.any(Number),
                in_app: true,
              })),
            },
          },
        ],
      },
      sdk: expect.objectContaining({ settings: { infer_ip: 'never' } }),
    });
  });

  test('an error that nothing caught is reported as bare, and still reaches the phone', async () => {
    const error = new SyntaxError(`Unexpected token in ${JSON.stringify(HERS)}`);
    const { body, event } = await reportOf(() => ErrorUtils.getGlobalHandler()(error, true));

    expect(body).not.toMatch(ANYTHING_OF_HERS);
    expect(event).toMatchObject({ level: 'fatal', exception: { values: [{ type: 'SyntaxError' }] } });
    expect(phonesOwnHandler).toHaveBeenCalledWith(error, true);
  });

  test('a record that is thrown in place of an error does not travel', async () => {
    const { body } = await reportOf(() => reporter.report(HERS));
    expect(body).not.toMatch(ANYTHING_OF_HERS);
  });
});
