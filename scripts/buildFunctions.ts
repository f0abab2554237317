import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {build, type BuildOptions, type Metafile} from 'esbuild';
import firebaseConfig from '../firebase.json';
import rootManifest from '../package.json';
import {
  createPageBuildOptions,
  type PagesBuild,
  PROJECT_ROOT,
} from './buildPages';

export interface FunctionsBuild {
  /** Relative to the project root. */
  entryPoint: string;
  outputDirectory: string;
  define?: Record<string, string>;
  pages: PagesBuild;
  /** Lets the bundles include files from dev/ and test/. */
  allowsDevCode?: boolean;
}

/** The options of the functions' bundle and of the web pages' bundles. */
export function createBuildOptions({
  entryPoint,
  outputDirectory,
  define,
  pages,
}: FunctionsBuild) {
  const functions = {
    absWorkingDir: PROJECT_ROOT,
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    metafile: true,
    define,
  } satisfies BuildOptions;
  return {functions, pages: createPageBuildOptions(pages, outputDirectory)};
}

function assertNoDevCode(metafiles: Metafile[]): void {
  const devFiles = metafiles
    .flatMap(metafile => Object.keys(metafile.inputs))
    .filter(inputPath => /^(dev|test)\//.test(inputPath));
  if (devFiles.length > 0) {
    throw new Error(
      `A production bundle must not include ${devFiles.join(', ')}`,
    );
  }
}

/** The root dependencies that the bundle imports, so that a deployment does not install React Native. */
function selectDependencies(metafile: Metafile): Record<string, string> {
  const specifiers = Object.values(metafile.outputs).flatMap(output =>
    output.imports.map(imported => imported.path),
  );
  return Object.fromEntries(
    Object.entries(rootManifest.dependencies).filter(([name]) =>
      specifiers.some(specifier => `${specifier}/`.startsWith(`${name}/`)),
    ),
  );
}

/** Writes a directory that the Firebase CLI can deploy or emulate. */
export async function buildFunctions(options: FunctionsBuild): Promise<void> {
  const buildOptions = createBuildOptions(options);
  const [functions, pages] = await Promise.all([
    build(buildOptions.functions),
    build(buildOptions.pages),
  ]);
  if (!options.allowsDevCode) {
    assertNoDevCode([functions.metafile, pages.metafile]);
  }
  const manifest = {
    private: true,
    main: 'index.js',
    dependencies: selectDependencies(functions.metafile),
  };
  await writeFile(
    path.join(options.outputDirectory, 'package.json'),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
}

if (require.main === module) {
  const outputDirectory = path.resolve(
    PROJECT_ROOT,
    process.argv[2] ?? firebaseConfig.functions.source,
  );
  buildFunctions({
    entryPoint: 'functions/index.ts',
    pages: {entryDirectory: 'admin/entries'},
    outputDirectory,
  }).then(() => console.log(`Built the functions in ${outputDirectory}`));
}
