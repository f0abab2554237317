import {existsSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {APP_SOUNDS, encodeAppSound} from './audio/appSounds';
import type {AppSound} from './audio/appSounds';
import {buildSession, listSessionPaths} from './buildSession';
import {writeContactSheet} from './contactSheet';
import {writeAtomically} from './files';
import {SOUNDS_DIRECTORY} from './paths';
import type {Script} from './script';
import {SCRIPTS, VIDEO_SCRIPTS} from './scripts';
import {hasSourceChanged, saveSourceHash} from './sourceHashes';

interface Target {
  name: string;
  source: AppSound | Script;
  outputPaths: string[];
  build: () => Promise<void>;
}

function createSoundTarget(sound: AppSound): Target {
  const outputPath = path.join(SOUNDS_DIRECTORY, `${sound.name}.m4a`);
  return {
    name: sound.name,
    source: sound,
    outputPaths: [outputPath],
    build: () =>
      writeAtomically(outputPath, temporaryPath =>
        encodeAppSound(sound, temporaryPath),
      ),
  };
}

function createSessionTarget(script: Script): Target {
  return {
    name: script.slug,
    source: script,
    outputPaths: listSessionPaths(script),
    build: () => buildSession(script),
  };
}

const TARGETS = [
  ...APP_SOUNDS.map(createSoundTarget),
  ...SCRIPTS.map(createSessionTarget),
];

function getTarget(name: string): Target {
  const target = TARGETS.find(candidate => candidate.name === name);
  if (!target) {
    const knownNames = TARGETS.map(candidate => candidate.name).join(', ');
    throw new Error(`Unknown target "${name}"; expected one of ${knownNames}`);
  }
  return target;
}

async function buildTargets(targets: Target[], force: boolean): Promise<void> {
  for (const {name, source, outputPaths, build} of targets) {
    if (
      force ||
      hasSourceChanged(name, source) ||
      !outputPaths.every(existsSync)
    ) {
      console.log(`${name}: building`);
      await build();
      await saveSourceHash(name, source);
    } else {
      console.log(`${name}: up to date`);
    }
  }
}

async function main(): Promise<void> {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      force: {type: 'boolean', default: false},
      sheets: {type: 'boolean', default: false},
    },
  });
  if (values.sheets) {
    for (const script of VIDEO_SCRIPTS) {
      console.log(await writeContactSheet(script));
    }
    return;
  }
  await buildTargets(
    positionals.length > 0 ? positionals.map(getTarget) : TARGETS,
    values.force,
  );
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
