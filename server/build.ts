import { rm } from 'node:fs/promises';

import { build } from 'esbuild';

import manifest from './package.json';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/worker.ts', 'src/**/commands/*.ts'],
  // Every bundle is written directly into dist/, where the relative paths of src/paths.ts still hold.
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // Workspace packages are TypeScript source, so they are bundled; the rest load from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@tickover/')),
  logOverride: { 'empty-glob': 'silent' },
});
