import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

// Core is TypeScript source, so it goes into the bundle. The libraries stay in node_modules.
await build({
  entryPoints: ['src/main.ts'],
  outfile: 'dist/main.js',
  bundle: true,
  sourcemap: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  mainFields: ['module', 'main'],
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@coach/core'),
});
