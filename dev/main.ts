import { createDatabaseIfMissing } from './database';
import { devSettings, launch } from './launch';

const settings = await devSettings();

await createDatabaseIfMissing(settings.DATABASE_URL).catch(({ message, code }: NodeJS.ErrnoException) => {
  console.log(
    `No database (${message || code}), so all but Live works. For Live, start PostgreSQL or set DATABASE_URL.`,
  );
});
await launch('apps/mobile', settings);
