import {type ComponentProps, type ReactNode, useId} from 'react';

interface FieldProps {
  label: string;
  hint?: string;
  error?: {message?: string};
}

interface ControlAttributes {
  id: string;
  'aria-describedby': string;
  'aria-invalid': boolean;
}

export function FieldError({message}: {message?: string}) {
  return (
    message && (
      <p className="field-error" role="alert">
        {message}
      </p>
    )
  );
}

function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & {children(attributes: ControlAttributes): ReactNode}) {
  const id = useId();
  const descriptionId = useId();
  return (
    <div className="stack-tight">
      <label className="field-label" htmlFor={id}>
        {label}
      </label>
      {children({
        id,
        'aria-describedby': descriptionId,
        'aria-invalid': Boolean(error?.message),
      })}
      <div id={descriptionId}>
        <FieldError message={error?.message} />
        {hint && <p className="secondary">{hint}</p>}
      </div>
    </div>
  );
}

export function TextField({
  label,
  hint,
  error,
  ...inputProps
}: FieldProps & ComponentProps<'input'>) {
  return (
    <Field label={label} hint={hint} error={error}>
      {attributes => <input {...attributes} {...inputProps} />}
    </Field>
  );
}

export function TextAreaField({
  label,
  hint,
  error,
  ...textAreaProps
}: FieldProps & ComponentProps<'textarea'>) {
  return (
    <Field label={label} hint={hint} error={error}>
      {attributes => <textarea {...attributes} {...textAreaProps} />}
    </Field>
  );
}

export function SelectField({
  label,
  hint,
  error,
  ...selectProps
}: FieldProps & ComponentProps<'select'>) {
  return (
    <Field label={label} hint={hint} error={error}>
      {attributes => <select {...attributes} {...selectProps} />}
    </Field>
  );
}
