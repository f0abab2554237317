import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import {useForm} from 'react-hook-form';
import {describeAuthError} from '../../../src/constants/authErrors';
import {
  passwordResetSchema,
  signInSchema,
  type SignInValues,
} from '../../../src/domain/credentials';
import {FieldError, TextField} from '../../components/Field';
import {Notice} from '../../components/Notice';
import {useConnection} from '../../hooks/useConnection';

export function SignInForm() {
  const {auth} = useConnection();
  const form = useForm<SignInValues>({resolver: zodResolver(signInSchema)});
  const {errors, isSubmitting} = form.formState;

  function showAuthError(error: unknown) {
    const {field, message} = describeAuthError(error);
    form.setError(field, {message});
  }

  const passwordReset = useMutation({
    mutationFn: (email: string) => sendPasswordResetEmail(auth, email),
    onError: showAuthError,
  });

  function signIn({email, password}: SignInValues) {
    return signInWithEmailAndPassword(auth, email, password).catch(
      showAuthError,
    );
  }

  async function requestPasswordReset() {
    form.clearErrors();
    if (await form.trigger('email', {shouldFocus: true})) {
      passwordReset.mutate(passwordResetSchema.parse(form.getValues()).email);
    }
  }

  return (
    <form className="stack" noValidate onSubmit={form.handleSubmit(signIn)}>
      <TextField
        label="Email"
        type="email"
        autoComplete="username"
        error={errors.email}
        {...form.register('email')}
      />
      <TextField
        label="Password"
        type="password"
        autoComplete="current-password"
        error={errors.password}
        {...form.register('password')}
      />
      <FieldError message={errors.root?.message} />
      {passwordReset.isSuccess && (
        <Notice
          title="Check your email"
          description={`If ${passwordReset.variables} has an account, a link to choose a new password is on its way.`}
        />
      )}
      <button type="submit" className="button primary" disabled={isSubmitting}>
        {isSubmitting ? 'Signing in…' : 'Sign in'}
      </button>
      <button
        type="button"
        className="text-button"
        disabled={passwordReset.isPending}
        onClick={requestPasswordReset}>
        Forgot password
      </button>
    </form>
  );
}
