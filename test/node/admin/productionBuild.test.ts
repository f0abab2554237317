import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buildFunctions} from '../../../scripts/buildFunctions';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'functions-build-'));

afterAll(() => rmSync(outputDirectory, {recursive: true}));

test.each([
  [
    'dev/functions/localMediaStore.ts',
    'dev/functions/index.ts',
    'admin/entries',
  ],
  ['dev/admin/emulatorAuth.ts', 'functions/index.ts', 'dev/admin/entries'],
])(
  'a production build that includes %s fails',
  async (devFile, entryPoint, entryDirectory) => {
    await expect(
      buildFunctions({entryPoint, pages: {entryDirectory}, outputDirectory}),
    ).rejects.toThrow(devFile);
  },
);
