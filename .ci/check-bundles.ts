/** Exports the iOS, Android and web bundles, and fails if one of them, or the server's, holds dev or test code. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const DEV_OR_TEST = /(^|\/)(dev|test|e2e|bench)\/|\.test\.tsx?$/;

function sourcesIn(folder: string): string[] {
  return readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap(
      (file) => (JSON.parse(readFileSync(join(folder, file), 'utf8')) as { sources: string[] }).sources,
    )
    .filter((source) => !source.includes('node_modules/'));
}

function check(bundle: string, folder: string): void {
  const sources = sourcesIn(folder);
  const strays = sources.filter((source) => DEV_OR_TEST.test(source));
  if (sources.length === 0) throw new Error(`The ${bundle} bundle has no source map`);
  if (strays.length > 0) process.exitCode = 1;
  console.log(
    `${bundle}: ${sources.length} of our files. From dev/ or the tests: ${strays.join(', ') || 'none'}`,
  );
}

const exported = mkdtempSync(join(tmpdir(), 'coach-bundles-'));
try {
  const exportAll = ['expo', 'export', '--platform', 'all', '--source-maps', '--output-dir', exported];
  // Hermes ships its compiler for x64 Linux only.
  if (process.arch !== 'x64') exportAll.push('--no-bytecode');
  execFileSync('npx', exportAll, { cwd: 'apps/mobile', stdio: 'inherit' });
  execFileSync('npm', ['run', 'build', '--workspace', '@coach/server'], { stdio: 'inherit' });

  for (const platform of ['ios', 'android', 'web'])
    check(platform, join(exported, '_expo/static/js', platform));
  check('server', 'apps/server/dist');
} finally {
  rmSync(exported, { recursive: true });
}
