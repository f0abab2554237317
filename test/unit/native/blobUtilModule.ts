import {Buffer} from 'node:buffer';
import path from 'node:path';

export const DOCUMENT_DIRECTORY = '/app/documents';

/** The native module of react-native-blob-util, with each platform's differences. */
export function createBlobUtilModule(platform) {
  const files = new Map<string, string>();
  const directories = new Set<string>();
  const requests = [];
  return {
    files,
    directories,
    requests,
    addListener() {},
    removeListeners() {},
    enableProgressReport() {},
    fetchBlobForm() {},
    cancelRequest: jest.fn(),
    getConstants: () => ({DocumentDir: DOCUMENT_DIRECTORY}),
    excludeFromBackupKey: jest.fn(async () => {}),
    readFile: async filePath => files.get(filePath),
    mkdir: jest.fn(async directory => {
      if (directories.has(directory)) {
        throw new Error(`${directory} already exists`);
      }
      directories.add(directory);
    }),
    exists(filePath, callback) {
      callback(
        files.has(filePath) || directories.has(filePath),
        directories.has(filePath),
      );
    },
    async ls(directory) {
      if (!directories.has(directory)) {
        throw new Error(`No such file ${directory}`);
      }
      return [...files.keys()].map(filePath => path.basename(filePath));
    },
    stat(filePath, callback) {
      if (files.has(filePath)) {
        callback(null, {size: String(Buffer.byteLength(files.get(filePath)))});
      } else {
        callback(`failed to stat ${filePath}`);
      }
    },
    df(callback) {
      callback(
        null,
        platform === 'ios'
          ? {free: 5e9}
          : {internal_free: '5000000000', external_free: '-1'},
      );
    },
    async writeFile(filePath, encoding, data, _transform, append) {
      const content = encoding === 'uri' ? files.get(data) : data;
      files.set(filePath, (append ? files.get(filePath) : '') + content);
    },
    unlink(filePath, callback) {
      const wasDeleted = files.delete(filePath);
      callback(wasDeleted || platform === 'ios' ? null : 'Failed to delete');
    },
    mv(source, target, callback) {
      if (platform === 'ios' && files.has(target)) {
        callback('An item with the same name already exists');
        return;
      }
      files.set(target, files.get(source));
      files.delete(source);
      callback(null);
    },
    fetchBlob(options, taskId, _method, url, headers, _body, callback) {
      function emit(eventName, fields) {
        const event = {taskId, ...fields};
        require('react-native').DeviceEventEmitter.emit(
          eventName,
          platform === 'ios' ? JSON.stringify(event) : event,
        );
      }
      requests.push({
        taskId,
        url,
        headers,
        fail: message => callback(message),
        reportProgress: written =>
          emit('ReactNativeBlobUtilProgress', {written, total: 100}),
        respond({body, ...response}) {
          emit('ReactNativeBlobUtilState', response);
          const keptContent = options.overwrite ? '' : files.get(options.path);
          files.set(options.path, keptContent + body);
          callback(null, 'path', options.path, {status: response.status});
        },
      });
    },
  };
}
