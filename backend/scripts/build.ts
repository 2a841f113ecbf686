import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

await build({
  absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
  entryPoints: ['src/main.ts', 'src/admin.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // Our own workspaces are TypeScript, so they are compiled in. Libraries load from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@outgate/')),
  logLevel: 'info',
});
