import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {build, type BuildOptions, type Metafile} from 'esbuild';
import firebaseConfig from '../firebase.json';
import rootManifest from '../package.json';

const PROJECT_ROOT = path.resolve(__dirname, '..');

export interface FunctionsBuild {
  /** Relative to the project root. */
  entryPoint: string;
  outputDirectory: string;
  define?: Record<string, string>;
}

export function createBuildOptions({
  entryPoint,
  outputDirectory,
  define,
}: FunctionsBuild) {
  return {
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
  const {metafile} = await build(createBuildOptions(options));
  const manifest = {
    private: true,
    main: 'index.js',
    dependencies: selectDependencies(metafile),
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
  buildFunctions({entryPoint: 'functions/index.ts', outputDirectory}).then(() =>
    console.log(`Built the functions in ${outputDirectory}`),
  );
}
