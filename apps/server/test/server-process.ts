import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { MEDIA_DIR } from '@coach/core/test/media';
import type { Settings } from '../src/settings';

export type GivenSettings = Partial<Record<keyof Settings, string>>;

export const TEST_SETTINGS = {
  HOST: '127.0.0.1',
  PORT: '0',
  MAIL_FROM: 'Coach <coach@example.com>',
  AUTH_SECRET: 'a secret that only the tests ever use',
  MEDIA_DIR,
  PLANS_PER_MINUTE: '100000',
} satisfies GivenSettings;

/** Node's arguments for the source, and for what `npm run build` makes of it. */
const SOURCE = ['--import', 'tsx', 'src/main.ts'];
export const BUILT = ['dist/main.js'];

export interface ServerProcess {
  url: string;
  pid: number;
  /** Every line that it has printed. */
  log: string[];
  /** Gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** The real server in a process of its own, on a free port, with these settings and none of the shell's. */
export async function startServerProcess(settings: GivenSettings, nodeArgs = SOURCE): Promise<ServerProcess> {
  const inherited = Object.entries(process.env).filter(([name]) => /^(PG|PATH$|HOME$|TMPDIR$)/.test(name));
  const child = spawn(process.execPath, nodeArgs, {
    cwd: join(import.meta.dirname, '..'),
    env: { ...Object.fromEntries(inherited), ...TEST_SETTINGS, ...settings },
  });
  const kill = (): boolean => child.kill('SIGKILL');
  process.once('exit', kill);
  const ended = once(child, 'close').finally(() => process.off('exit', kill));

  const log: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        log.push(line);
        const address = /listening at (http:[^"]+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
    }
    ended.then(() => reject(new Error(`The server did not start:\n${log.join('\n')}`)), reject);
  });

  return {
    url,
    pid: Number(child.pid),
    log,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await ended;
      return child.exitCode;
    },
  };
}
