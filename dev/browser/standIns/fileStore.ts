import axios from 'axios';
import {createStore, del, entries, set} from 'idb-keyval';
import type {FileStore} from '../../../src/services/device/fileStore';

/** Stores files as Blobs in IndexedDB, and plays them through object URLs. */
async function openFileStore(): Promise<FileStore> {
  const database = createStore('medical-yoga-files', 'files');
  // Blobs are handles, so this reads no file content.
  const blobs = new Map(await entries<string, Blob>(database));
  const objectUrls = new Map<string, string>();

  function getBlob(fileName: string): Blob {
    const blob = blobs.get(fileName);
    if (!blob) {
      throw new Error(`File ${fileName} does not exist`);
    }
    return blob;
  }

  function revokeObjectUrl(fileName: string): void {
    URL.revokeObjectURL(objectUrls.get(fileName) ?? '');
    objectUrls.delete(fileName);
  }

  async function writeBlob(fileName: string, blob: Blob): Promise<void> {
    await set(fileName, blob, database);
    blobs.set(fileName, blob);
    revokeObjectUrl(fileName);
  }

  async function removeFile(fileName: string): Promise<void> {
    await del(fileName, database);
    blobs.delete(fileName);
    revokeObjectUrl(fileName);
  }

  return {
    removeFile,
    listFiles: async () => [...blobs.keys()],
    getSize: async fileName => blobs.get(fileName)?.size ?? null,
    readText: async fileName => getBlob(fileName).text(),
    writeText: (fileName, text) => writeBlob(fileName, new Blob([text])),

    async getFreeBytes() {
      const {quota = 0, usage = 0} = await navigator.storage.estimate();
      return quota - usage;
    },

    getUri(fileName) {
      // A missing file gives a URI that fails to load, as it does on a phone.
      const url =
        objectUrls.get(fileName) ??
        URL.createObjectURL(blobs.get(fileName) ?? new Blob());
      objectUrls.set(fileName, url);
      return url;
    },

    async appendFile(sourceName, targetName) {
      const target = getBlob(targetName);
      await writeBlob(
        targetName,
        new Blob([target, getBlob(sourceName)], {type: target.type}),
      );
    },

    async renameFile(sourceName, targetName) {
      await writeBlob(targetName, getBlob(sourceName));
      await removeFile(sourceName);
    },

    async transfer({url, headers, fileName, signal, onProgress}) {
      const response = await axios.get<Blob>(url, {
        headers,
        signal,
        responseType: 'blob',
        validateStatus: null,
        onDownloadProgress: event => onProgress(event.loaded),
      });
      await writeBlob(fileName, response.data);
      const headerEntries = Object.entries(response.headers).map(
        ([name, value]) => [name, String(value)],
      );
      return {
        status: response.status,
        headers: Object.fromEntries(headerEntries),
      };
    },
  };
}

export const pendingFileStore = openFileStore();
