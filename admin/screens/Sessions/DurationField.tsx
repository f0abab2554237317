import {useState} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {parseClock} from '../../../src/domain/admin/clock';
import {formatClock} from '../../../src/domain/duration';
import {MAX_DURATION_SEC} from '../../../src/domain/session';
import {TextField} from '../../components/Field';
import type {SessionFormValues} from './sessionFormSchema';

const DURATION_ERROR = {
  message: `Enter minutes and seconds such as 12:30, up to ${formatClock(MAX_DURATION_SEC)}.`,
};

/** Returns 0, which the schema rejects, for text that is not a length. */
function parseDuration(text: string): number {
  return Math.round(parseClock(text)) || 0;
}

export function DurationField({
  hint,
  readOnly,
}: {
  hint: string;
  readOnly?: boolean;
}) {
  const {control} = useFormContext<SessionFormValues>();
  const {field, fieldState} = useController({control, name: 'durationSec'});
  const [typedText, setTypedText] = useState('');
  const isTypedValue = parseDuration(typedText) === field.value;

  return (
    <TextField
      label="Length"
      hint={hint}
      readOnly={readOnly}
      error={fieldState.error && DURATION_ERROR}
      ref={field.ref}
      value={isTypedValue ? typedText : formatClock(field.value)}
      onChange={({target}) => {
        setTypedText(target.value);
        field.onChange(parseDuration(target.value));
      }}
    />
  );
}
