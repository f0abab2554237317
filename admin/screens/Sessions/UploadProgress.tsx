import type {MediaFile} from '../../../src/domain/mediaFile';
import {formatBytes} from '../../../src/domain/quantity';
import {ErrorNotice} from '../../components/Notice';
import type {MediaUploadState} from '../../hooks/useMediaUpload';

export function UploadProgress({
  file,
  sentBytes,
  error,
  resume,
  cancel,
}: MediaUploadState & {file: MediaFile}) {
  return (
    <div className="stack">
      <strong>{file.name}</strong>
      <progress aria-label="Upload" value={sentBytes} max={file.byteCount} />
      <p className="secondary">
        {formatBytes(sentBytes)} of {formatBytes(file.byteCount)} uploaded. Keep
        this page open.
      </p>
      <ErrorNotice title="The upload has paused" error={error} />
      <div className="inline">
        {error && (
          <button type="button" className="button primary" onClick={resume}>
            Resume upload
          </button>
        )}
        <button type="button" className="button" onClick={cancel}>
          Cancel upload
        </button>
      </div>
    </div>
  );
}
