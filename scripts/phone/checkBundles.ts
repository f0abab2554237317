// Usage: npm run bundle
import path from 'node:path';
import {
  buildBundle,
  compileBytecode,
  HAS_HERMES_COMPILER,
  HOST_TYPE,
} from './buildBundle';
import {findBundleProblems} from './bundleProblems';
import {
  type PhonePlatform,
  PLATFORMS,
  PROJECT_ROOT,
  reportFailure,
} from './project';

async function checkBundle(platform: PhonePlatform): Promise<void> {
  const outputDirectory = path.join(PROJECT_ROOT, 'build/bundles', platform);
  const bundle = await buildBundle('index.js', platform, outputDirectory);
  const problems = findBundleProblems(bundle.sources);
  if (problems.length > 0) {
    throw new Error([`${platform}:`, ...problems].join('\n  '));
  }
  const bytecodeSummary = HAS_HERMES_COMPILER
    ? `${((await compileBytecode(bundle)) / 1e6).toFixed(2)} MB of Hermes bytecode`
    : `not compiled, because hermes-compiler has no binary for ${HOST_TYPE}`;
  console.log(
    `${platform}: ${bundle.sources.length} modules, ${bytecodeSummary}`,
  );
}

console.log(
  'Bundling with placeholder Firebase settings. The output is a check, not a release.',
);
for (const platform of PLATFORMS) {
  checkBundle(platform).catch(reportFailure);
}
