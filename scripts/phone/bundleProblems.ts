/** Describes what is wrong with a production bundle, given its source map's files. */
export function findBundleProblems(sources: string[]): string[] {
  const problems = sources
    .filter(source => /^(dev|test)\//.test(source))
    .map(source => `${source} must not be in a production bundle`);
  if (!sources.includes('index.js')) {
    problems.push('The source map does not list index.js');
  }
  // Auth would register with one build while the app is created in the other, and fail at start-up.
  const firebaseAppBuilds = sources.filter(source =>
    source.includes('node_modules/@firebase/app/dist/'),
  );
  if (firebaseAppBuilds.length > 1) {
    problems.push(
      `@firebase/app is bundled more than once: ${firebaseAppBuilds.join(', ')}`,
    );
  }
  return problems;
}
