import type { BuildOptions } from 'esbuild';
import packageJson from './package.json';

/** The server's dependencies are installed beside the build. core is TypeScript, so it is bundled. */
export const buildOptions: BuildOptions = {
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@domain-manager/core'),
};
