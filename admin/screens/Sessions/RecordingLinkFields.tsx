import {useMutation} from '@tanstack/react-query';
import {useController, useFormContext} from 'react-hook-form';
import {isHttpsUrl} from '../../../src/domain/admin/link';
import {TextField} from '../../components/Field';
import {readLinkDuration} from '../../services/mediaMetadata';
import {DurationField} from './DurationField';
import type {SessionFormValues} from './sessionFormSchema';

export function RecordingLinkFields() {
  const {control, getValues, setValue} = useFormContext<SessionFormValues>();
  const {field, fieldState} = useController({control, name: 'mediaUrl'});
  const durationRead = useMutation({mutationFn: readLinkDuration});

  function changeLink(link: string) {
    // The previous length belongs to other media, and must not be saved with this link.
    setValue('durationSec', 0);
    durationRead.reset();
    field.onChange(link);
  }

  function fillDuration(durationSec: number | null) {
    if (durationSec) {
      setValue('durationSec', durationSec, {shouldValidate: true});
    }
  }

  function readDuration() {
    if (isHttpsUrl(field.value) && !getValues('durationSec')) {
      durationRead.mutate(field.value, {onSuccess: fillDuration});
    }
  }

  return (
    <>
      <TextField
        label="Recording link"
        hint="An https link straight to the audio or video file."
        type="url"
        error={fieldState.error}
        ref={field.ref}
        value={field.value}
        onChange={event => changeLink(event.target.value)}
        onBlur={readDuration}
      />
      <DurationField
        hint={
          durationRead.data === null
            ? "This link didn't play here. Check it, or type the length."
            : 'Filled in from the recording, or type it.'
        }
      />
    </>
  );
}
