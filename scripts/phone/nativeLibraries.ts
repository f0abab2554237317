import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {type PhonePlatform, PLATFORMS} from './project';

export interface NativeLibrary {
  name: string;
  /** Absent if the library runs through the New Architecture's interop layer. */
  codegenName?: string;
}

/** The part of `react-native config`'s output that says what autolinking found. */
export interface AutolinkingConfig {
  dependencies: Record<
    string,
    {platforms: Record<PhonePlatform, object | null>}
  >;
}

/** Those of `packageNames` that hold Android or iOS code. */
export function listNativeLibraries(
  modulesDirectory: string,
  packageNames: string[],
): NativeLibrary[] {
  return packageNames
    .filter(name => name !== 'react-native')
    .filter(name =>
      readdirSync(path.join(modulesDirectory, name)).some(
        entry => entry === 'android' || entry.endsWith('.podspec'),
      ),
    )
    .map(name => {
      const manifest: {codegenConfig?: {name: string}} = JSON.parse(
        readFileSync(path.join(modulesDirectory, name, 'package.json'), 'utf8'),
      );
      return {name, codegenName: manifest.codegenConfig?.name};
    });
}

export function findLinkingProblems(
  {name, codegenName}: NativeLibrary,
  config: AutolinkingConfig,
  generatedFiles: Record<PhonePlatform, string[]>,
): string[] {
  return PLATFORMS.flatMap(platform => {
    if (!config.dependencies[name]?.platforms[platform]) {
      return [`${name} is not autolinked on ${platform}`];
    }
    if (
      codegenName &&
      !generatedFiles[platform].some(file => file.includes(codegenName))
    ) {
      return [`Codegen wrote no ${codegenName} for ${name} on ${platform}`];
    }
    return [];
  });
}
