import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { systemClock } from '../apps/server/src/clock';
import { openDatabase } from '../apps/server/src/db/database';
import { buildServer } from '../apps/server/src/server';
import { readSettings, type Settings } from '../apps/server/src/settings';
import { isPage } from '../apps/server/src/web/web-app';
import { DEV_DATABASE_URL } from './database';
import { freePort } from './ports';
import { printingMailer } from './printing-mailer';

const SERVER_PORT = 3000;
const EXPO_PORT = 8081;

export async function devSettings(): Promise<Settings> {
  return readSettings({
    DATABASE_URL: DEV_DATABASE_URL,
    PORT: String(await freePort(SERVER_PORT)),
    // Signs only codes and tickets, so a new one at each start signs nobody out.
    AUTH_SECRET: randomBytes(32).toString('hex'),
    // The printing mailer reads neither.
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'coach@localhost',
    LOG_LEVEL: 'error',
  });
}

function startExpo(projectDir: string, port: number, serverPort: number): ChildProcess {
  const cli = createRequire(join(projectDir, 'package.json')).resolve('expo/bin/cli');
  return spawn(process.execPath, [cli, 'start', '--port', String(port)], {
    cwd: projectDir,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      EXPO_PUBLIC_SERVER_PORT: String(serverPort),
    },
  });
}

function printAddresses(appPort: number, serverPort: number): void {
  const lan = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  console.log(`\nOpen the app:  http://localhost:${appPort}`);
  if (lan) console.log(`On a phone:    http://${lan.address}:${appPort}`);
  console.log(`The server:    http://localhost:${serverPort}\n`);
}

/** Runs the real server and Expo side by side, until Ctrl-C or until Expo ends. */
export async function launch(expoProject: string, settings: Settings): Promise<never> {
  const appPort = await freePort(EXPO_PORT);
  const app = await buildServer({
    db: openDatabase(settings.DATABASE_URL),
    mailer: printingMailer,
    clock: systemClock,
    config: { ...settings, WEB_DIR: undefined },
  });
  // Expo serves the pages here, and an invite link from a phone points at the server.
  app.get<{ Params: { '*': string } }>('/*', { schema: { hide: true } }, (request, reply) => {
    if (isPage(request.params['*'])) reply.redirect(`http://${request.hostname}:${appPort}${request.url}`);
    else reply.callNotFound();
  });
  const serverPort = settings.PORT;
  await app.listen({ host: settings.HOST, port: serverPort });

  printAddresses(appPort, serverPort);
  const expo = startExpo(join(import.meta.dirname, '..', expoProject), appPort, serverPort);
  for (const ending of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(ending, () => expo.kill());
  await once(expo, 'exit');
  process.exit(expo.exitCode ?? 0);
}
