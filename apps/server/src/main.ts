import { smtpMailer } from './accounts/mailer';
import { systemClock } from './clock';
import { openDatabase } from './db/database';
import { buildServer } from './server';
import { readSettings, SettingsError } from './settings';

/** A video may stream for an hour, so a shutdown waits this long for requests and no longer. */
const GRACE_MS = 10_000;

async function serve(): Promise<void> {
  const config = readSettings();
  const db = openDatabase(config.DATABASE_URL);
  const mailer = smtpMailer(config.SMTP_URL, config.MAIL_FROM);
  const app = await buildServer({ db, mailer, clock: systemClock, config });

  async function shutDown(): Promise<void> {
    app.log.info('Shutting down');
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    await app.close();
    await db.close();
  }
  // Under npm, Ctrl-C arrives twice: from the terminal, and passed on.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (stopping ??= shutDown()));

  await db.migrated().catch((err: unknown) => {
    app.log.error({ err }, 'The database is not ready. Sign-in and Live will start when it is');
  });
  await app.listen({ host: config.HOST, port: config.PORT });
}

try {
  await serve();
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
