import type {
  FileStore,
  TransferRequest,
  TransferResponse,
} from '../device/fileStore';

const STALL_TIMEOUT_MS = 30_000;

/** Aborts a transfer that receives nothing for 30 s. Android's HTTP client has no read timeout. */
export async function transferWithTimeout(
  files: FileStore,
  request: TransferRequest,
): Promise<TransferResponse> {
  if (request.signal.aborted) {
    throw new Error(`Transfer to ${request.fileName} was aborted`);
  }
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  request.signal.addEventListener('abort', abortTransfer);
  try {
    return await files.transfer({
      ...request,
      signal: controller.signal,
      onProgress(receivedBytes) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
        request.onProgress(receivedBytes);
      },
    });
  } finally {
    clearTimeout(stallTimer);
    request.signal.removeEventListener('abort', abortTransfer);
  }
}
