import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from '../package.json';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/staff.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // Workspace packages are TypeScript source, so only they are bundled.
  external: Object.keys(packageJson.dependencies).filter((name) => !name.startsWith('@penpal/')),
});
