import {useController, useFormContext} from 'react-hook-form';
import {MEDIA_TYPE_LABELS} from '../../../src/constants/labels';
import {TECHNIQUES} from '../../../src/domain/breathing/techniques';
import {
  MEDIA_TYPES,
  type MediaType,
  type Session,
} from '../../../src/domain/session';
import {TECHNIQUE_IDS} from '../../../src/domain/techniqueIds';
import {ChoiceGroup} from '../../components/ChoiceGroup';
import {SelectField} from '../../components/Field';
import type {MediaUploadState} from '../../hooks/useMediaUpload';
import {DurationField} from './DurationField';
import {RecordingFields} from './RecordingFields';
import type {SessionFormValues} from './sessionFormSchema';
import {UploadProgress} from './UploadProgress';

const DEFAULT_ANIMATED_DURATION_SEC = 60;

function TechniqueFields() {
  const {control} = useFormContext<SessionFormValues>();
  const {field, fieldState} = useController({control, name: 'techniqueId'});
  return (
    <div className="grid">
      <SelectField
        label="Technique"
        error={fieldState.error}
        ref={field.ref}
        value={field.value ?? ''}
        onChange={event => field.onChange(event.target.value || null)}>
        <option value="">Choose a technique</option>
        {TECHNIQUE_IDS.map(id => (
          <option key={id} value={id}>
            {TECHNIQUES[id].name}
          </option>
        ))}
      </SelectField>
      <DurationField hint="The circle runs for 1:00, 3:00 or 5:00, whichever is nearest." />
    </div>
  );
}

export function MediaFields({
  stored,
  upload,
}: {
  stored?: Session;
  upload: MediaUploadState;
}) {
  const {control, getValues, setValue} = useFormContext<SessionFormValues>();
  const {field: mediaType} = useController({control, name: 'mediaType'});

  function chooseMediaType(option: MediaType) {
    mediaType.onChange(option);
    if (option === 'animated' && !getValues('durationSec')) {
      setValue('durationSec', DEFAULT_ANIMATED_DURATION_SEC, {
        shouldValidate: true,
      });
    }
  }

  return (
    <section className="card stack-loose">
      <h2>What plays</h2>
      {upload.file ? (
        <UploadProgress {...upload} file={upload.file} />
      ) : (
        <>
          <ChoiceGroup
            label="Format"
            type="radio"
            options={MEDIA_TYPES}
            selected={[mediaType.value]}
            getLabel={option => MEDIA_TYPE_LABELS[option]}
            onChoose={chooseMediaType}
          />
          {mediaType.value === 'animated' ? (
            <TechniqueFields />
          ) : (
            <RecordingFields stored={stored} startUpload={upload.start} />
          )}
        </>
      )}
    </section>
  );
}
