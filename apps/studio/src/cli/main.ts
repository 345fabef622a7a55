import { argv } from 'node:process';

interface Command {
  usage: string;
  /** Loaded on demand: the commands that draw the coach take seconds to start. */
  load: () => Promise<{ run: (args: string[]) => Promise<void> | void }>;
}

const COMMANDS: Record<string, Command> = {
  check: { usage: '[ids]', load: () => import('./check') },
  angles: { usage: '[ids]', load: () => import('./angles') },
  sheet: {
    usage: 'ids [--yaw 90] [--frames 7] [--size 260] [--out out/sheet.png]',
    load: () => import('./sheet'),
  },
  still: { usage: 'id[:pose[:yaw]]... [--size 700] [--out out/still.png]', load: () => import('./still') },
  render: { usage: '[ids] [--jobs 4] [--media media]', load: () => import('./render') },
  compose: { usage: '[--media media]', load: () => import('../compose/command') },
  'add-film': { usage: '--help', load: () => import('../films/command') },
  'check-catalogue': { usage: '[--media media]', load: () => import('../films/check-command') },
};

const [name = '--help', ...args] = argv.slice(2);

if (Object.hasOwn(COMMANDS, name)) {
  try {
    const { run } = await COMMANDS[name].load();
    await run(args);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
} else {
  const lines = Object.entries(COMMANDS).map(([command, { usage }]) => `  ${command} ${usage}`);
  console.log(['npm run studio -- <command>', ...lines].join('\n'));
  process.exitCode = name === '--help' ? 0 : 1;
}
