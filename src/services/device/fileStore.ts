export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** Overwritten with the response body, whatever the status. */
  fileName: string;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

export interface TransferResponse {
  status: number;
  /** Names are lower case. */
  headers: Record<string, string | undefined>;
}

/** One flat directory that is excluded from backups. Files are addressed by name. */
export interface FileStore {
  listFiles(): Promise<string[]>;
  /** Resolves to null if the file does not exist. */
  getSize(fileName: string): Promise<number | null>;
  getFreeBytes(): Promise<number>;
  /** A URI for `Video` or `Image`, valid only in this run of the app. */
  getUri(fileName: string): string;
  readText(fileName: string): Promise<string>;
  writeText(fileName: string, text: string): Promise<void>;
  /** Appends the content of `sourceName` to `targetName`, which must exist. */
  appendFile(sourceName: string, targetName: string): Promise<void>;
  /** Replaces `targetName` if it exists. */
  renameFile(sourceName: string, targetName: string): Promise<void>;
  /** Resolves even if the file does not exist. */
  removeFile(fileName: string): Promise<void>;
  /** Resolves on any HTTP status. Rejects on a network error or when `signal` aborts. */
  transfer(request: TransferRequest): Promise<TransferResponse>;
}
