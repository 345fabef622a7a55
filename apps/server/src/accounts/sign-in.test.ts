import { beforeEach, describe, expect, test } from 'vitest';
import { call, newEmail, signIn } from '../../test/client';
import { PATIENTLY, serverForFile, times } from '../../test/suite';
import { DAY_MS, MINUTE_MS } from '../clock';
import { purgeExpired } from '../db/purge';
import { BUDGETS, spend } from './budgets';

const server = await serverForFile({ TRUST_PROXY: 'loopback' });
const { url, inbox, clock, database } = server;

const from = (client: string) => ({ 'x-forwarded-for': client });
const askForCode = (email: string, client = '192.0.2.1') =>
  call(url, 'POST /v1/auth/code', { body: { email }, headers: from(client) });
const verify = (email: string, code: string, client = '192.0.2.1') =>
  call(url, 'POST /v1/auth/verify', { body: { email, code }, headers: from(client) });
const another = (code: string, step = 1) => String((Number(code) + step) % 1e6).padStart(6, '0');
const isSignedIn = async (token: string) => (await call(url, 'GET /v1/partners', { token })).status === 200;

async function mailedCode(email: string) {
  expect(await askForCode(email)).toEqual({ status: 204 });
  return inbox.codeFor(email);
}

const WRONG = { status: 400, body: { error: 'wrong_code', message: 'That code is wrong or has expired' } };
const UNAVAILABLE = { status: 503, body: { error: 'unavailable', message: 'Sign-in unavailable' } };

let email: string;
beforeEach(() => {
  email = newEmail();
});

describe('a code', () => {
  test('signs her in to the same account however she types', async () => {
    const first = await signIn(server, email);
    await askForCode(`  ${email.toUpperCase()} `);
    const code = await inbox.codeFor(email);
    const second = await verify(`${email}\n`, ` ${code.slice(0, 3)} ${code.slice(3)} `);
    expect(second).toMatchObject({ status: 200, body: { accountId: first.accountId } });
    expect(await isSignedIn(first.token)).toBe(true);
  });

  test('works once, even when sent 20 times at once', async () => {
    const code = await mailedCode(email);
    const answers = await times(20, () => verify(email, code));
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(await verify(email, code)).toEqual(WRONG);
  });

  test('lasts ten minutes', async () => {
    const late = newEmail();
    const [code, lateCode] = [await mailedCode(email), await mailedCode(late)];
    clock.advance(10 * MINUTE_MS - 1);
    expect((await verify(email, code)).status).toBe(200);
    clock.advance(1);
    expect(await verify(late, lateCode)).toEqual(WRONG);
  });

  test('still works at the fifth try', async () => {
    const code = await mailedCode(email);
    await times(4, () => verify(email, another(code)));
    expect((await verify(email, code)).status).toBe(200);
  });

  test('gets five tries of 50 parallel guesses, and a new code then works', async () => {
    const code = await mailedCode(email);
    await times(50, (index) => verify(email, another(code, index + 1)));
    expect(await database.query('select max(tries) from sign_in_codes')).toEqual([{ max: 5 }]);
    expect(await verify(email, code)).toEqual(WRONG);
    expect((await verify(email, await mailedCode(email))).status).toBe(200);
  });

  test('is for her address alone', async () => {
    const other = newEmail();
    const code = await mailedCode(email);
    await mailedCode(other);
    expect(await verify(other, code)).toEqual(WRONG);
  });

  test.each(['', 'her', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'is not sent to %j',
    async (typed) => {
      expect(await askForCode(typed)).toEqual({
        status: 400,
        body: { error: 'bad_request', message: 'email: Enter an e-mail address, like name@example.com' },
      });
    },
  );
});

test('no answer shows whether an address has an account', async () => {
  await signIn(server, email);
  for (const address of [email, newEmail()]) {
    expect(await verify(address, '123456')).toEqual(WRONG);
    expect(await verify(address, another(await mailedCode(address)))).toEqual(WRONG);
  }
});

test('the database holds no code, no token and no address but that of an account', async () => {
  const { token } = await signIn(server);
  const code = await mailedCode(email);
  const tables = ['accounts', 'tokens', 'sign_in_codes', 'budgets'];
  const stored = JSON.stringify(await Promise.all(tables.map((table) => database.query(`table ${table}`))));
  for (const secret of [token, `"${code}"`, email, '192.0.2.1']) expect(stored).not.toContain(secret);
});

describe('budgets', () => {
  test('an address gets five mails in half an hour, whoever asks', async () => {
    const answers = await times(12, (index) => askForCode(email, `198.51.100.${index}`));
    expect(answers.filter(({ status }) => status === 204)).toHaveLength(5);
    expect(inbox.unread.filter(({ to }) => to.includes(email))).toHaveLength(5);

    clock.advance(18 * MINUTE_MS);
    expect(await askForCode(email)).toEqual({
      status: 429,
      body: { error: 'too_many_tries', message: 'Too many tries. Try again in 12 minutes' },
    });
    clock.advance(12 * MINUTE_MS);
    expect(await askForCode(email)).toEqual({ status: 204 });
  });

  test('wrong guesses add up across new codes and clients', async () => {
    for (let sent = 0; sent < 4; sent++) {
      const code = await mailedCode(email);
      await times(5, () => verify(email, another(code), `198.51.100.${sent}`));
    }
    expect((await verify(email, await mailedCode(email))).status).toBe(429);
    clock.advance(DAY_MS);
    expect((await verify(email, await mailedCode(email))).status).toBe(200);
  });

  test("one stranger's guesses use up neither her day nor her next code", async () => {
    const guess = (code: string) => verify(email, another(code), '198.51.100.7');
    for (let sent = 0; sent < 4; sent++) {
      const code = await mailedCode(email);
      await times(5, () => guess(code));
    }
    const code = await mailedCode(email);
    for (const { status } of await times(5, () => guess(code))) expect(status).toBe(429);
    expect((await verify(email, code)).status).toBe(200);
  });

  test('tries of an expired code do not count against her', async () => {
    const code = await mailedCode(email);
    clock.advance(10 * MINUTE_MS);
    for (let tried = 0; tried < BUDGETS.wrongCodesByShare.limit; tried++) await verify(email, code);
    expect((await verify(email, await mailedCode(email))).status).toBe(200);
  });

  test('a client runs out alone, and an IPv6 network is one client', async () => {
    await times(BUDGETS.sendsByClient.limit - 1, () => spend(server, 'sendsByClient', '2001:db8::'));
    expect((await askForCode(newEmail(), '2001:db8::1')).status).toBe(204);
    expect((await askForCode(newEmail(), '2001:db8::2')).status).toBe(429);
    expect((await askForCode(newEmail(), '2001:db8:1::1')).status).toBe(204);
  });

  test('a client cannot spread its guesses over many addresses, and right codes cost it nothing', async () => {
    await times(BUDGETS.wrongCodesByClient.limit - 1, () => spend(server, 'wrongCodesByClient', '192.0.2.9'));
    expect((await verify(email, await mailedCode(email), '192.0.2.9')).status).toBe(200);
    expect(await verify(newEmail(), '123456', '192.0.2.9')).toEqual(WRONG);
    expect((await verify(newEmail(), '123456', '192.0.2.9')).status).toBe(429);
  });
});

describe('a token', () => {
  test('ends at logout, and her other phone stays signed in', async () => {
    const [phone, tablet] = [await signIn(server, email), await signIn(server, email)];
    expect(await call(url, 'POST /v1/auth/logout', phone)).toEqual({ status: 204 });
    expect([await isSignedIn(phone.token), await isSignedIn(tablet.token)]).toEqual([false, true]);
  });

  test('ends after 30 days', async () => {
    const { token } = await signIn(server);
    clock.advance(30 * DAY_MS - 1);
    expect(await isSignedIn(token)).toBe(true);
    clock.advance(1);
    expect(await isSignedIn(token)).toBe(false);
  });

  test('ends with the account, as does her address', async () => {
    const [phone, tablet] = [await signIn(server, email), await signIn(server, email)];
    expect(await call(url, 'DELETE /v1/account', phone)).toEqual({ status: 204 });
    expect(await isSignedIn(tablet.token)).toBe(false);
    expect(await database.query('select from accounts where email = $1', [email])).toEqual([]);
    expect((await signIn(server, email)).accountId).not.toBe(phone.accountId);
  });
});

test('expired rows are purged, and no others', async () => {
  await mailedCode(email);
  clock.advance(31 * DAY_MS);
  const { token } = await signIn(server);
  await purgeExpired(server);
  expect(await database.query('table sign_in_codes')).toEqual([]);
  expect(await database.query('table tokens')).toHaveLength(1);
  expect(await database.query('table budgets')).toHaveLength(5);
  expect(await isSignedIn(token)).toBe(true);
});

describe('sign-in is unavailable, and comes back,', () => {
  test('without the mail server, however often she tried meanwhile', async () => {
    server.toMail.cut();
    for (let tried = 0; tried < 6; tried++) expect(await askForCode(email)).toEqual(UNAVAILABLE);
    server.toMail.mend();
    expect(await isSignedIn((await signIn(server, email)).token)).toBe(true);
  });

  test('when the mail server answers the door and then says nothing', async () => {
    server.toMail.silence();
    expect(await askForCode(email)).toEqual(UNAVAILABLE);
    server.toMail.mend();
    expect(await askForCode(email)).toEqual({ status: 204 });
  });

  test('without the database, while the catalogue is still served', async () => {
    server.toDatabase.cut();
    expect(await askForCode(email)).toEqual(UNAVAILABLE);
    expect(await call(url, 'GET /health')).toEqual({
      status: 200,
      body: { database: false, catalogue: true },
    });
    expect((await call(url, 'GET /v1/catalogue')).status).toBe(200);
    server.toDatabase.mend();
    await expect.poll(() => call(url, 'GET /health'), PATIENTLY).toMatchObject({ body: { database: true } });
    expect(await askForCode(email)).toEqual({ status: 204 });
  });
});
