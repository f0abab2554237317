import {useMutation} from '@tanstack/react-query';
import {isCancel} from 'axios';
import {useEffect, useState} from 'react';
import {
  listUploadPieces,
  type MediaFile,
  type UploadPiece,
} from '../../src/domain/mediaFile';
import {isTransientError} from '../services/requestErrors';
import {useConnection} from './useConnection';

const PIECE_RETRY_COUNT = 3;
const PIECE_TIMEOUT_MS = 5 * 60_000;

interface UploadTask {
  blob: Blob;
  file: MediaFile;
  controller: AbortController;
  onComplete(file: MediaFile): void;
}

interface PieceRequest {
  task: UploadTask;
  piece: UploadPiece;
}

export type MediaUploadState = ReturnType<typeof useMediaUpload>;

/** Uploads one file at a time, in pieces. A piece that exhausts its retries pauses the upload. */
export function useMediaUpload() {
  const {sendRequest} = useConnection();
  const [activeTask, setActiveTask] = useState<UploadTask>();
  const [sentBytes, setSentBytes] = useState(0);

  useEffect(() => () => activeTask?.controller.abort(), [activeTask]);

  const pieceWrite = useMutation({
    mutationFn: ({task: {blob, file, controller}, piece}: PieceRequest) =>
      sendRequest({
        method: 'PUT',
        url: `/uploads/${file.id}/pieces/${piece.index}`,
        params: {name: file.name, byteCount: file.byteCount},
        headers: {'Content-Type': 'application/octet-stream'},
        data: blob.slice(piece.startByte, piece.endByte),
        timeout: PIECE_TIMEOUT_MS,
        signal: controller.signal,
        onUploadProgress: ({loaded}) => setSentBytes(piece.startByte + loaded),
      }),
    retry: (failureCount, error) =>
      failureCount < PIECE_RETRY_COUNT &&
      isTransientError(error) &&
      !isCancel(error),
  });

  function sendPiecesFrom(task: UploadTask, index: number): void {
    const piece = listUploadPieces(task.file.byteCount)[index];
    if (piece) {
      pieceWrite.mutate(
        {task, piece},
        {onSuccess: () => sendPiecesFrom(task, index + 1)},
      );
    } else {
      setActiveTask(undefined);
      task.onComplete(task.file);
    }
  }

  return {
    /** The file that is uploading or paused. */
    file: activeTask?.file,
    sentBytes,
    error: pieceWrite.error,

    start(blob: File, onComplete: UploadTask['onComplete']) {
      const file = {
        id: crypto.randomUUID(),
        name: blob.name,
        byteCount: blob.size,
      };
      const task = {blob, file, controller: new AbortController(), onComplete};
      setActiveTask(task);
      setSentBytes(0);
      sendPiecesFrom(task, 0);
    },

    resume() {
      if (pieceWrite.isError) {
        const {task, piece} = pieceWrite.variables;
        sendPiecesFrom(task, piece.index);
      }
    },

    cancel() {
      pieceWrite.reset();
      setActiveTask(undefined);
    },
  };
}
