import {zodResolver} from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type {z} from 'zod/v3';
import {describeAuthError} from '../../constants/authErrors';

/** A validated form that shows Firebase's errors beside the field that they concern. */
export function useAuthForm<Values extends FieldValues>(
  schema: z.ZodType<Values, z.ZodObjectDef, Values>,
  defaultValues: DefaultValues<Values>,
  onSubmit: (values: Values) => Promise<void>,
) {
  const form = useForm<Values>({resolver: zodResolver(schema), defaultValues});
  const {errors, isSubmitting} = form.formState;

  const validateAndSubmit = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      const {field, message} = describeAuthError(error);
      form.setError(field in values ? (field as Path<Values>) : 'root', {
        message,
      });
    }
  });

  function submitForm() {
    // The keyboard's return key stays enabled while a request is in flight.
    if (!isSubmitting) {
      validateAndSubmit();
    }
  }

  return {form, submitForm, isSubmitting, formError: errors.root?.message};
}
