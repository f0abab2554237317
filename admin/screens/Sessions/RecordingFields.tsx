import {useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {isHttpsUrl} from '../../../src/domain/admin/link';
import {formatBytes} from '../../../src/domain/quantity';
import type {Session} from '../../../src/domain/session';
import {FieldError} from '../../components/Field';
import {FileButton} from '../../components/FileButton';
import {useConnection} from '../../hooks/useConnection';
import type {MediaUploadState} from '../../hooks/useMediaUpload';
import {MEDIA_EXTENSIONS, readFileMetadata} from '../../services/mediaMetadata';
import {DurationField} from './DurationField';
import {RecordingLinkFields} from './RecordingLinkFields';
import type {SessionFormValues} from './sessionFormSchema';

const USER_EDIT = {shouldDirty: true, shouldValidate: true};

interface RecordingFieldsProps {
  stored?: Session;
  startUpload: MediaUploadState['start'];
}

export function RecordingFields({stored, startUpload}: RecordingFieldsProps) {
  const {hasMediaStore} = useConnection();
  const {control, setValue} = useFormContext<SessionFormValues>();
  const [mediaUrl, upload] = useWatch({control, name: ['mediaUrl', 'upload']});
  const [fileError, setFileError] = useState<string>();

  const hasStoredFile =
    mediaUrl !== '' && mediaUrl === stored?.mediaUrl && !isHttpsUrl(mediaUrl);
  const currentFile =
    upload ??
    (hasStoredFile && {name: 'Saved recording', byteCount: stored.mediaBytes});

  async function uploadFile(file: File) {
    const {value: metadata, error} = await readFileMetadata(file);
    setFileError(error);
    if (metadata) {
      startUpload(file, uploadedFile => {
        setValue('upload', uploadedFile, USER_EDIT);
        setValue('mediaUrl', '', USER_EDIT);
        setValue('mediaType', metadata.mediaType, USER_EDIT);
        setValue('durationSec', metadata.durationSec, USER_EDIT);
      });
    }
  }

  function removeFile() {
    setValue('upload', null, USER_EDIT);
    setValue('mediaUrl', '', {shouldDirty: true});
  }

  return (
    <>
      <div className="stack">
        {currentFile && (
          <div role="status">
            <strong>{currentFile.name}</strong>
            <p className="secondary">
              Uploaded
              {currentFile.byteCount &&
                ` · ${formatBytes(currentFile.byteCount)}`}
            </p>
          </div>
        )}
        <div className="inline">
          {hasMediaStore ? (
            <FileButton
              label={currentFile ? 'Replace recording' : 'Upload a recording'}
              accept={MEDIA_EXTENSIONS}
              onChoose={uploadFile}
            />
          ) : (
            <p className="secondary">
              Uploading needs a media store, and none is set up. Paste a link to
              the file instead.
            </p>
          )}
          {currentFile && (
            <button type="button" className="button" onClick={removeFile}>
              Use a link instead
            </button>
          )}
        </div>
        <FieldError message={fileError} />
      </div>
      <div className="grid">
        {currentFile ? (
          <DurationField hint="Read from the file." readOnly />
        ) : (
          <RecordingLinkFields />
        )}
      </div>
    </>
  );
}
