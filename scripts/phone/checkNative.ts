// Usage: npm run check:native
import {readdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../package.json';
import {
  type AutolinkingConfig,
  findLinkingProblems,
  listNativeLibraries,
} from './nativeLibraries';
import {
  type PhonePlatform,
  PROJECT_ROOT,
  reportFailure,
  runReactNativeCli,
} from './project';

/** Resolves to the paths of the generated files. */
async function runCodegen(platform: PhonePlatform): Promise<string[]> {
  const outputDirectory = path.join(PROJECT_ROOT, 'build/codegen', platform);
  rmSync(outputDirectory, {recursive: true, force: true});
  await runReactNativeCli([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  return readdirSync(outputDirectory, {recursive: true, encoding: 'utf8'});
}

async function checkNativeLibraries(): Promise<void> {
  const libraries = listNativeLibraries(
    path.join(PROJECT_ROOT, 'node_modules'),
    Object.keys(dependencies),
  );
  const config: AutolinkingConfig = JSON.parse(
    await runReactNativeCli(['config']),
  );
  const generatedFiles = {
    android: await runCodegen('android'),
    ios: await runCodegen('ios'),
  };
  const problems = libraries.flatMap(library =>
    findLinkingProblems(library, config, generatedFiles),
  );
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
  console.log(
    `${libraries.length} native libraries are linked on Android and iOS.`,
  );
}

checkNativeLibraries().catch(reportFailure);
