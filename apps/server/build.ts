import { build } from 'esbuild';
import packageJson from './package.json';

// The server's dependencies are installed beside the build. core is TypeScript, so it is bundled.
await build({
  entryPoints: { main: 'src/main.ts', operator: 'src/operator/main.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@domain-manager/core'),
});
