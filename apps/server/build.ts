import { build } from 'esbuild';
import { buildOptions } from './build-options';

await build({
  ...buildOptions,
  entryPoints: { main: 'src/main.ts', operator: 'src/operator/main.ts' },
  outdir: 'dist',
});
