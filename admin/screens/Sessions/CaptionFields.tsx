import {useState} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {formatClock} from '../../../src/domain/duration';
import {formatCount} from '../../../src/domain/quantity';
import {FieldError} from '../../components/Field';
import {FileButton} from '../../components/FileButton';
import {readCaptionFile} from '../../services/captionFile';
import type {SessionFormValues} from './sessionFormSchema';

export function CaptionFields() {
  const {control} = useFormContext<SessionFormValues>();
  const {field, fieldState} = useController({control, name: 'captions'});
  const [fileError, setFileError] = useState<string>();
  const lastCaption = field.value.at(-1);

  async function loadFile(file: File) {
    const {value: captions, error} = await readCaptionFile(file);
    setFileError(error);
    if (captions) {
      field.onChange(captions);
    }
  }

  return (
    <section className="card stack">
      <h2>Captions</h2>
      <p className="secondary" role="status">
        {lastCaption
          ? `${formatCount(field.value.length, 'caption')}, ending at ${formatClock(lastCaption.endSec)}`
          : 'Optional. A WebVTT or SRT file.'}
      </p>
      <div className="inline">
        <FileButton
          label={lastCaption ? 'Replace captions' : 'Add captions'}
          accept=".vtt, .srt, .txt"
          ref={field.ref}
          onChoose={loadFile}
        />
        {lastCaption && (
          <button
            type="button"
            className="button"
            onClick={() => field.onChange([])}>
            Remove captions
          </button>
        )}
      </div>
      <FieldError message={fileError} />
      <FieldError message={fieldState.error?.message} />
    </section>
  );
}
