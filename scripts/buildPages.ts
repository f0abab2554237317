import path from 'node:path';
import type {BuildOptions} from 'esbuild';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

export interface PagesBuild {
  /** Holds one entry point for each page. Relative to the project root. */
  entryDirectory: string;
  define?: Record<string, string>;
}

/** Bundles each page into one script and one stylesheet, which the `admin` function inlines. */
export function createPageBuildOptions(
  {entryDirectory, define}: PagesBuild,
  functionsDirectory: string,
) {
  return {
    absWorkingDir: PROJECT_ROOT,
    entryPoints: [`${entryDirectory}/*.ts`],
    outdir: path.join(functionsDirectory, 'pages'),
    bundle: true,
    minify: true,
    target: 'es2022',
    jsx: 'automatic',
    loader: {'.ttf': 'dataurl'},
    metafile: true,
    define,
  } satisfies BuildOptions;
}
