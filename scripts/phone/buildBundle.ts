import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import {
  type PhonePlatform,
  PROJECT_ROOT,
  runProgram,
  runReactNativeCli,
} from './project';

/** No Firebase project accepts these, so the bundle is good only for inspection. */
const PLACEHOLDER_SETTINGS = {
  FIREBASE_PROJECT_ID: 'demo-placeholder',
  FIREBASE_API_KEY: 'placeholder',
  FIREBASE_FUNCTIONS_REGION: 'us-central1',
};

/** The binaries that the hermes-compiler package ships, by host. */
const HERMES_COMPILERS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

export const HOST_TYPE = `${process.platform}-${process.arch}`;
export const HAS_HERMES_COMPILER = HOST_TYPE in HERMES_COMPILERS;

export interface Bundle {
  scriptPath: string;
  assetDirectory: string;
  /** The source map's files, relative to the project root, with forward slashes. */
  sources: string[];
}

/** Bundles `entryFile` with the Metro options that Gradle and Xcode use for a release. */
export async function buildBundle(
  entryFile: string,
  platform: PhonePlatform,
  outputDirectory: string,
): Promise<Bundle> {
  const scriptPath = path.join(outputDirectory, 'bundle.js');
  const sourceMapPath = `${scriptPath}.map`;
  const assetDirectory = path.join(outputDirectory, 'assets');
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(assetDirectory, {recursive: true});
  await runReactNativeCli(
    [
      'bundle',
      `--entry-file=${entryFile}`,
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${scriptPath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${assetDirectory}`,
      // Two bundles are built at a time.
      `--max-workers=${Math.ceil(availableParallelism() / 2)}`,
    ],
    PLACEHOLDER_SETTINGS,
  );
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const sources = sourceMap.sources.map(source =>
    path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'),
  );
  return {scriptPath, assetDirectory, sources};
}

/** Compiles the bundle to Hermes bytecode, and resolves to the bytecode's size in bytes. */
export async function compileBytecode({scriptPath}: Bundle): Promise<number> {
  if (!HAS_HERMES_COMPILER) {
    throw new Error(`hermes-compiler has no binary for ${HOST_TYPE}`);
  }
  const bytecodePath = `${scriptPath}.hbc`;
  await runProgram(
    require.resolve(`hermes-compiler/hermesc/${HERMES_COMPILERS[HOST_TYPE]}`),
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      scriptPath,
    ],
  );
  return statSync(bytecodePath).size;
}
