import {Buffer} from 'node:buffer';

/** An in-memory FileStore. `respond` stands for the media server. */
export function createFakeFileStore() {
  const contents = new Map<string, Buffer>();
  const files = {
    contents,
    directory: '/downloads',
    respond: jest.fn(async _request => ({
      status: 404,
      headers: {},
      body: Buffer.from('Not found'),
    })),
    getFreeBytes: jest.fn(async () => 10 ** 10),
    listFiles: async () => [...contents.keys()],
    getSize: async fileName => contents.get(fileName)?.length ?? null,
    getUri: fileName => `file://${files.directory}/${fileName}`,
    readText: async fileName => contents.get(fileName).toString(),
    async writeText(fileName, text) {
      contents.set(fileName, Buffer.from(text));
    },
    async appendFile(sourceName, targetName) {
      contents.set(
        targetName,
        Buffer.concat([contents.get(targetName), contents.get(sourceName)]),
      );
    },
    async renameFile(sourceName, targetName) {
      contents.set(targetName, contents.get(sourceName));
      contents.delete(sourceName);
    },
    async removeFile(fileName) {
      contents.delete(fileName);
    },
    async transfer(request) {
      const aborted = new Promise((_resolve, reject) =>
        request.signal.addEventListener('abort', () =>
          reject(new Error('Aborted')),
        ),
      );
      const {status, headers, body} = await Promise.race([
        files.respond(request),
        aborted,
      ]);
      contents.set(request.fileName, body);
      request.onProgress(body.length);
      return {status, headers};
    },
  };
  return files;
}
