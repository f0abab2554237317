import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type {FileStore, TransferResponse} from '../services/device/fileStore';

const {fs} = BlobUtil;

async function createDirectory(directory: string): Promise<void> {
  if (!(await fs.exists(directory))) {
    await fs.mkdir(directory);
  }
  // On Android, the manifest disables backups for the whole app.
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(directory);
  }
}

function normalizeHeaders(
  headers: Record<string, string>,
): TransferResponse['headers'] {
  return Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
  );
}

export function createFileStore(): FileStore {
  // Not "Application Support": excludeFromBackupKey does not escape the space in its URL.
  const directory = `${fs.dirs.DocumentDir}/downloads`;
  let directoryCreation: Promise<void> | null = null;

  function getPath(fileName: string): string {
    return `${directory}/${fileName}`;
  }

  function ensureDirectory(): Promise<void> {
    directoryCreation ??= createDirectory(directory).catch(error => {
      directoryCreation = null;
      throw error;
    });
    return directoryCreation;
  }

  async function removeFile(fileName: string): Promise<void> {
    // Android's unlink rejects if the file does not exist.
    if (await fs.exists(getPath(fileName))) {
      await fs.unlink(getPath(fileName));
    }
  }

  return {
    removeFile,
    getUri: fileName => `file://${getPath(fileName)}`,
    readText: fileName => fs.readFile(getPath(fileName), 'utf8'),

    async listFiles() {
      await ensureDirectory();
      return fs.ls(directory);
    },

    async getSize(fileName) {
      const path = getPath(fileName);
      return (await fs.exists(path)) ? (await fs.stat(path)).size : null;
    },

    async getFreeBytes() {
      const space = await fs.df();
      return Number(Platform.OS === 'ios' ? space.free : space.internal_free);
    },

    async writeText(fileName, text) {
      await ensureDirectory();
      await fs.writeFile(getPath(fileName), text, 'utf8');
    },

    async appendFile(sourceName, targetName) {
      // The 'uri' encoding copies natively, so the bytes never enter JavaScript.
      await fs.appendFile(getPath(targetName), getPath(sourceName), 'uri');
    },

    async renameFile(sourceName, targetName) {
      // iOS's mv rejects if the target exists.
      await removeFile(targetName);
      await fs.mv(getPath(sourceName), getPath(targetName));
    },

    async transfer({url, headers, fileName, signal, onProgress}) {
      await ensureDirectory();
      if (signal.aborted) {
        throw new Error(`Transfer to ${fileName} was aborted`);
      }
      const task = BlobUtil.config({path: getPath(fileName), overwrite: true})
        .fetch('GET', url, headers)
        .progress(receivedBytes => {
          // Cancelling a task does not remove its progress listener.
          if (!signal.aborted) {
            onProgress(receivedBytes);
          }
        });
      const cancelTask = () => task.cancel();
      signal.addEventListener('abort', cancelTask);
      try {
        const response = (await task).info();
        return {
          status: response.status,
          headers: normalizeHeaders(response.headers),
        };
      } finally {
        signal.removeEventListener('abort', cancelTask);
      }
    },
  };
}
